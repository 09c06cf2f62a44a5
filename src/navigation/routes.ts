import { CommonActions, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { LimitName } from '../../server/src/domain/tiers';

export type SignInRoutes = {
  Email: undefined;
  /** With `googleIdToken`, the code confirms the address of a Google account. */
  Code: { email: string; googleIdToken?: string };
};

export type TabRoutes = {
  Today: undefined;
  Projects: undefined;
  /** Without `date`, the calendar shows today. */
  Calendar: { date?: string } | undefined;
  Library: undefined;
};

/** Routes take ids, never records, so that a screen always shows the store's current state. */
export type WorkspaceRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Task: { taskId: string };
  Project: { projectId: string; highlightedTaskId?: string };
  NewProject: undefined;
  ProjectPlan: { projectId?: string };
  /** A null `projectId` is the Inbox. */
  ReorderTasks: { projectId: string | null } | { parentTaskId: string };
  Inbox: undefined;
  Upcoming: undefined;
  Completed: undefined;
  RecentlyDeleted: undefined;
  RejectedChanges: undefined;
  Settings: undefined;
  AiConsent: undefined;
  Plans: { reachedLimit?: LimitName };
  Note: { noteId: string; newNote?: { projectId: string | null } };
  Event: { eventId: string };
  NewEvent: { date: string; time?: string };
  HolidayCountry: undefined;
  Search: { baseId?: string };
  KnowledgeBase: { baseId: string };
  KnowledgeItem: { itemId: string; page?: number; startSec?: number };
  Image: { mediaId: string };
  BookingLinks: undefined;
  BookingLink: { linkId: string };
  BookingLinkEditor: { linkId?: string };
  CaptureReview: { captureId: string };
  Recorder: { projectId?: string };
  Recording: { recordingId: string; startSec?: number };
  DailyPlanReview: { instruction?: string };
  Agents: undefined;
  Agent: { agentId: string };
  AgentEditor: { agentId?: string; taskIdToAssign?: string };
  McpTokens: undefined;
  NewMcpToken: undefined;
};

export type ScreenProps<Name extends keyof WorkspaceRoutes> = NativeStackScreenProps<
  WorkspaceRoutes,
  Name
>;

type NavigateArguments<Name extends keyof WorkspaceRoutes> = undefined extends WorkspaceRoutes[Name]
  ? [params?: WorkspaceRoutes[Name], options?: { merge: boolean }]
  : [params: WorkspaceRoutes[Name], options?: { merge: boolean }];

/** Inside a sheet there is no enclosing screen, so only these methods are available everywhere. */
interface WorkspaceNavigation {
  navigate: <Name extends keyof WorkspaceRoutes>(
    name: Name,
    ...rest: NavigateArguments<Name>
  ) => void;
  goBack: () => void;
}

/**
 * `pop` returns to a screen that is already in the stack. Without it that screen would move to the
 * top, and Back would no longer retrace the user's path.
 */
export function buildNavigateAction(
  name: string,
  params?: object,
  options?: { merge: boolean },
): CommonActions.Action {
  return CommonActions.navigate(name, params, { ...options, pop: true });
}

export function useWorkspaceNavigation(): WorkspaceNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      navigate: (name, ...[params, options]) =>
        navigation.dispatch(buildNavigateAction(name, params, options)),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
