import { type ItemReminder, listReminders } from '../domain/reminders';
import { selectRole } from './access';
import { selectUser } from './account';
import { selectEvents } from './events/eventSelectors';
import type { LocalValue } from './localValues';
import { memoizeLatest } from './memoizeLatest';
import { selectOpenTasks, selectTask } from './tasks/taskSelectors';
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

/** Leaves out the tasks that the user can only view, whose reminders they could not turn off. */
export function selectRemindersToNotify(state: WorkspaceState, today: string): ItemReminder[] {
  return selectReminders(state, today).filter(({ id }) => {
    const task = selectTask(state, id);
    return !task || selectRole(state, task) !== 'viewer';
  });
}
