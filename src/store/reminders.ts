import { type ItemReminder, listReminders } from '../domain/reminders';
import { selectUser } from './account';
import { selectEvents } from './events/eventSelectors';
import type { LocalValue } from './localValues';
import { memoizeLatest } from './memoizeLatest';
import { selectOpenTasks } from './tasks/taskSelectors';
import type { WorkspaceState } from './workspaceStore';

/** Stored because Android reports a permission that was never requested as denied. */
export const NOTIFICATION_PERMISSION: LocalValue<'unrequested' | 'granted' | 'denied'> = {
  key: 'notificationPermission',
  defaultValue: 'unrequested',
};

const listMemoizedReminders = memoizeLatest(listReminders);

/** Earliest first, including those that passed recently. */
export function selectReminders(state: WorkspaceState, today: string): ItemReminder[] {
  const { workdayStart } = selectUser(state);
  return listMemoizedReminders(selectEvents(state), selectOpenTasks(state), workdayStart, today);
}
