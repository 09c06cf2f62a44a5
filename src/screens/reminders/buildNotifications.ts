import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { toDateString, toTimeString } from '../../domain/dates';
import { hasTime, type ItemReminder } from '../../domain/reminders';
import type { Formatters } from '../../i18n/createFormatters';
import type { Reminder } from '../../services/PushService';

/** iOS keeps only the earliest 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;
/** Android can deliver an inexact alarm this late, so a reminder is not cancelled before then. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;

/** Indexed by the number of days from the notification to its item. */
const RELATIVE_DAY_KEYS = ['dates.today', 'dates.tomorrow'] as const;

/** The notifications that the device should hold at `now`. `reminders` are ordered earliest first. */
export function buildNotifications(
  reminders: ItemReminder[],
  now: Date,
  t: TFunction,
  formatters: Formatters,
): Reminder[] {
  const nowMs = now.getTime();
  const dueReminders = reminders.filter(
    ({ triggerAtMs }) => triggerAtMs <= nowMs && triggerAtMs > nowMs - MAX_DELIVERY_DELAY_MS,
  );
  const futureReminders = reminders.filter(({ triggerAtMs }) => triggerAtMs > nowMs);
  return [...dueReminders, ...futureReminders.slice(0, MAX_SCHEDULED_COUNT)].map(reminder => ({
    id: reminder.id,
    entityType: reminder.entityType,
    title: reminder.title || t('common.untitled'),
    body: formatBody(reminder, t, formatters),
    triggerAtMs: reminder.triggerAtMs,
    channelName: t('reminders.title'),
  }));
}

function formatBody(
  { start, location, triggerAtMs }: ItemReminder,
  t: TFunction,
  { formatDayOfMonth, formatTime }: Formatters,
): string {
  const startInstant = parseISO(start);
  const relativeKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(startInstant, triggerAtMs)];
  const day = relativeKey ? t(relativeKey) : formatDayOfMonth(toDateString(startInstant));
  const dayAndTime = hasTime(start) ? `${day}, ${formatTime(toTimeString(startInstant))}` : day;
  return location ? `${dayAndTime} · ${location}` : dayAndTime;
}
