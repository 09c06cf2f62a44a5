import type { ReminderTarget } from '../../domain/reminders';
import { useWorkspaceNavigation } from '../../navigation/routes';

/** Returns a function that opens an event or a task. */
export function useOpenTarget(): (target: ReminderTarget) => void {
  const navigation = useWorkspaceNavigation();
  return ({ entityType, id }) =>
    entityType === 'event'
      ? navigation.navigate('Event', { eventId: id })
      : navigation.navigate('Task', { taskId: id });
}
