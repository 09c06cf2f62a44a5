import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AgentEditorScreen } from '../screens/agents/AgentEditorScreen';
import { AgentScreen } from '../screens/agents/AgentScreen';
import { AgentsScreen } from '../screens/agents/AgentsScreen';
import { BookingLinkEditorScreen } from '../screens/booking/BookingLinkEditorScreen';
import { BookingLinkScreen } from '../screens/booking/BookingLinkScreen';
import { BookingLinksScreen } from '../screens/booking/BookingLinksScreen';
import { HolidayCountryScreen } from '../screens/calendar/HolidayCountryScreen';
import { CaptureReviewScreen } from '../screens/capture/CaptureReviewScreen';
import { DailyPlanReviewScreen } from '../screens/daily-plan/DailyPlanReviewScreen';
import { EventScreen } from '../screens/events/EventScreen';
import { NewEventScreen } from '../screens/events/NewEventScreen';
import { KnowledgeBaseScreen } from '../screens/knowledge/KnowledgeBaseScreen';
import { KnowledgeItemScreen } from '../screens/knowledge/KnowledgeItemScreen';
import { McpTokensScreen } from '../screens/mcp/McpTokensScreen';
import { NewMcpTokenScreen } from '../screens/mcp/NewMcpTokenScreen';
import { ImageScreen } from '../screens/media/ImageScreen';
import { NoteScreen } from '../screens/notes/NoteScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ProjectPlanScreen } from '../screens/project-plan/ProjectPlanScreen';
import { NewProjectScreen } from '../screens/projects/NewProjectScreen';
import { ProjectScreen } from '../screens/projects/ProjectScreen';
import { RecentlyDeletedScreen } from '../screens/recently-deleted/RecentlyDeletedScreen';
import { RecorderScreen } from '../screens/recordings/RecorderScreen';
import { RecordingIndicator } from '../screens/recordings/RecordingIndicator';
import { RecordingScreen } from '../screens/recordings/RecordingScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AiConsentScreen } from '../screens/settings/AiConsentScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { RejectedChangesScreen } from '../screens/sync/RejectedChangesScreen';
import { CompletedScreen } from '../screens/task-lists/CompletedScreen';
import { InboxScreen } from '../screens/task-lists/InboxScreen';
import { ReorderTasksScreen } from '../screens/task-lists/ReorderTasksScreen';
import { UpcomingScreen } from '../screens/task-lists/UpcomingScreen';
import { TaskScreen } from '../screens/tasks/TaskScreen';
import { NavigationRoot, renderInErrorBoundary } from './NavigationRoot';
import type { WorkspaceRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { WorkspaceEffects } from './WorkspaceEffects';

const Stack = createNativeStackNavigator<WorkspaceRoutes>();

// On iOS, react-native-screens overrides <StatusBar>. On Android, this option would also apply to every other screen.
const DARK_SCREEN_OPTIONS = Platform.select({ ios: { statusBarStyle: 'light' as const } });

export function WorkspaceNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationRoot>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={renderInErrorBoundary}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Task" component={TaskScreen} getId={({ params }) => params.taskId} />
        <Stack.Screen
          name="Project"
          component={ProjectScreen}
          getId={({ params }) => params.projectId}
        />
        <Stack.Screen name="Inbox" component={InboxScreen} />
        <Stack.Screen name="Upcoming" component={UpcomingScreen} />
        <Stack.Screen name="Completed" component={CompletedScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="AiConsent" component={AiConsentScreen} />
        <Stack.Screen name="Note" component={NoteScreen} getId={({ params }) => params.noteId} />
        <Stack.Screen name="Event" component={EventScreen} getId={({ params }) => params.eventId} />
        <Stack.Screen name="HolidayCountry" component={HolidayCountryScreen} />
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          getId={({ params }) => params.baseId ?? 'workspace'}
        />
        <Stack.Screen
          name="KnowledgeBase"
          component={KnowledgeBaseScreen}
          getId={({ params }) => params.baseId}
        />
        <Stack.Screen
          name="KnowledgeItem"
          component={KnowledgeItemScreen}
          getId={({ params }) => params.itemId}
        />
        <Stack.Screen name="BookingLinks" component={BookingLinksScreen} />
        <Stack.Screen
          name="BookingLink"
          component={BookingLinkScreen}
          getId={({ params }) => params.linkId}
        />
        <Stack.Screen
          name="Recording"
          component={RecordingScreen}
          getId={({ params }) => params.recordingId}
        />
        <Stack.Screen name="Agents" component={AgentsScreen} />
        <Stack.Screen name="Agent" component={AgentScreen} getId={({ params }) => params.agentId} />
        <Stack.Screen name="McpTokens" component={McpTokensScreen} />
        {/* These only animate like modals: a native iOS modal would cover sheets and toasts. */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
            gestureEnabled: false,
          }}
        >
          <Stack.Screen name="NewProject" component={NewProjectScreen} />
          <Stack.Screen
            name="ProjectPlan"
            component={ProjectPlanScreen}
            getId={({ params }) => params.projectId ?? 'new'}
          />
          <Stack.Screen name="ReorderTasks" component={ReorderTasksScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="NewEvent" component={NewEventScreen} />
          <Stack.Screen name="BookingLinkEditor" component={BookingLinkEditorScreen} />
          <Stack.Screen
            name="CaptureReview"
            component={CaptureReviewScreen}
            getId={({ params }) => params.captureId}
          />
          <Stack.Screen name="Recorder" component={RecorderScreen} options={DARK_SCREEN_OPTIONS} />
          <Stack.Screen name="DailyPlanReview" component={DailyPlanReviewScreen} />
          <Stack.Screen
            name="AgentEditor"
            component={AgentEditorScreen}
            getId={({ params }) => params.agentId ?? 'new'}
          />
          <Stack.Screen name="NewMcpToken" component={NewMcpTokenScreen} />
          <Stack.Screen name="Image" component={ImageScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <RecordingIndicator />
      <WorkspaceEffects />
    </NavigationRoot>
  );
}
