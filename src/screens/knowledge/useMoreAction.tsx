import type { Action } from '../../components/IconButton';
import { useMenuAction } from '../../hooks/useMenuAction';
import { useWorkspaceNavigation } from '../../navigation/routes';

/** The header menu of a base or an item. It ends with `deleteAction`, which also leaves the screen. */
export function useMoreAction(title: string, actions: Action[], deleteAction: Action): Action {
  const navigation = useWorkspaceNavigation();
  const leaveAndDelete = (): void => {
    navigation.goBack();
    deleteAction.onPress();
  };
  return useMenuAction(title, [...actions, { ...deleteAction, onPress: leaveAndDelete }]);
}
