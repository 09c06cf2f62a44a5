import type { ReminderTarget } from '../../src/domain/reminders';
import type { PushService, Reminder } from '../../src/services/PushService';

/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Logs its calls and delivers each reminder on a timer. */
export class FakePushService implements PushService {
  /** The user's answer to the permission request. */
  isPermissionGranted = true;
  /** For example `register` or `cancel <id>`. */
  readonly calls: string[] = [];
  onDeliver?: (reminder: Reminder) => void;

  private readonly scheduledById = new Map<
    string,
    { reminder: Reminder; timer: ReturnType<typeof setTimeout> }
  >();
  private readonly pressListeners = new Set<(target: ReminderTarget) => void>();

  async register(): Promise<boolean> {
    this.calls.push('register');
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async schedule(reminder: Reminder): Promise<void> {
    this.calls.push(`schedule ${reminder.id}`);
    this.removeReminder(reminder.id);
    const delayMs = Math.min(reminder.triggerAtMs - Date.now(), MAX_TIMEOUT_MS);
    const timer = setTimeout(() => this.deliverReminder(reminder), delayMs);
    this.scheduledById.set(reminder.id, { reminder, timer });
  }

  async cancel(id: string): Promise<void> {
    this.calls.push(`cancel ${id}`);
    this.removeReminder(id);
  }

  async listScheduled(): Promise<Reminder[]> {
    return [...this.scheduledById.values()].map(({ reminder }) => reminder);
  }

  subscribeToPresses(listener: (target: ReminderTarget) => void): () => void {
    this.pressListeners.add(listener);
    return () => this.pressListeners.delete(listener);
  }

  async openSettings(): Promise<void> {
    this.calls.push('openSettings');
  }

  /** Simulates a tap on a notification. */
  pressReminder(target: ReminderTarget): void {
    this.pressListeners.forEach(listener => listener(target));
  }

  private deliverReminder(reminder: Reminder): void {
    this.removeReminder(reminder.id);
    this.onDeliver?.(reminder);
  }

  private removeReminder(id: string): void {
    clearTimeout(this.scheduledById.get(id)?.timer);
    this.scheduledById.delete(id);
  }
}
