import { shallow } from 'zustand/shallow';
import type { PushService, Reminder } from '../../services/PushService';

interface ReconcileOptions {
  /** Also schedules the reminders that the device already lists. */
  isForced?: boolean;
  signal?: AbortSignal;
}

/** Makes the device's scheduled reminders equal `reminders`. A past one is kept but never scheduled. */
export async function reconcileReminders(
  pushService: PushService,
  reminders: Reminder[],
  { isForced = false, signal }: ReconcileOptions = {},
): Promise<void> {
  const scheduledReminders = await pushService.listScheduled();
  for (const scheduled of scheduledReminders) {
    if (!reminders.some(reminder => shallow(reminder, scheduled))) {
      await pushService.cancel(scheduled.id);
    }
  }
  for (const reminder of reminders) {
    const isScheduled = scheduledReminders.some(scheduled => shallow(reminder, scheduled));
    if ((isForced || !isScheduled) && reminder.triggerAtMs > Date.now() && !signal?.aborted) {
      await pushService.schedule(reminder);
    }
  }
}
