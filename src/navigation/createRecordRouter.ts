import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { WorkspaceRoutes } from './routes';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<WorkspaceRoutes>,
  Action
>;

/**
 * Navigating to a record that is already in the stack returns to its screen. The default router
 * would move that screen to the top, and Back would no longer retrace the user's path.
 */
export function createRecordRouter<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const { name = '' }: { name?: string } = action.payload ?? {};
      const opensRecord = action.type === 'NAVIGATE' && options.routeGetIdList[name] !== undefined;
      return router.getStateForAction(
        state,
        opensRecord ? { ...action, payload: { ...action.payload, pop: true } } : action,
        options,
      );
    },
  };
}
