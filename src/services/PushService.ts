import type { ReminderTarget } from '../domain/reminders';

/** A local notification. Its `id` is that of its event or task. */
export interface Reminder extends ReminderTarget {
  title: string;
  body: string;
  triggerAtMs: number;
  /** Names the notification channel in Android's settings. */
  channelName: string;
}

export interface PushService {
  /** Asks for permission to show notifications and returns whether it was granted. */
  register(): Promise<boolean>;
  /** Never asks. */
  hasPermission(): Promise<boolean>;
  /** Replaces a scheduled reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The reminders that have not been shown yet, including those from before a restart. */
  listScheduled(): Promise<Reminder[]>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses(listener: (target: ReminderTarget) => void): () => void;
  openSettings(): Promise<void>;
}
