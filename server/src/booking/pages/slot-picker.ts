import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, getZonedInstant } from '../../common/zoned-time.js';
import { capitalizeText } from '../booking-text.js';
import { getLocale } from '../localization.js';
import { listTimeZoneOptions, type TimeZoneOption } from '../time-zone-labels.js';

/** Seven consecutive dates in the guest's zone. */
interface Week {
  firstDate: string;
  lastDate: string;
  requestedDate: string;
  /** The first dates of the adjacent weeks, or null outside the link's window. */
  previousDate: string | null;
  nextDate: string | null;
}

interface DayOption {
  date: string;
  weekday: string;
  dayOfMonth: string;
  label: string;
  hasSlots: boolean;
}

interface SlotOption {
  start: string;
  label: string;
}

export interface SlotPicker {
  timeZone: string;
  timeZoneOptions: TimeZoneOption[];
  week: Week;
  monthLabel: string;
  days: DayOption[];
  /** Null if the week has no free slot. */
  selectedDay: { date: string; label: string; slots: SlotOption[] } | null;
}

/** Weeks count from `minDate`, the first date with a free slot, so the page opens on a bookable day. */
export function selectWeek(minDate: string, maxDate: string, date = minDate): Week {
  const requestedDate = date >= minDate && date <= maxDate ? date : minDate;
  const dayOffset = differenceInCalendarDays(parseISO(requestedDate), parseISO(minDate));
  const firstDate = addDaysToDate(requestedDate, -(dayOffset % daysInWeek));
  const lastDate = addDaysToDate(firstDate, daysInWeek - 1);
  return {
    firstDate,
    lastDate,
    requestedDate,
    previousDate: firstDate > minDate ? addDaysToDate(firstDate, -daysInWeek) : null,
    nextDate: lastDate < maxDate ? addDaysToDate(lastDate, 1) : null,
  };
}

export function buildSlotPicker(
  week: Week,
  slots: Date[],
  timeZone: string,
  languageTag: string,
): SlotPicker {
  // `new Date('YYYY-MM-DD')` is midnight UTC, so calendar dates are formatted in UTC.
  const createDateFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  const monthFormat = createDateFormat({ month: 'long', year: 'numeric' });
  const weekdayFormat = createDateFormat({ weekday: 'short' });
  const longDateFormat = createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const shortDateFormat = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { timeZone, timeStyle: 'short' });

  const days = groupSlotsByDay(week, slots, timeZone);
  const openDays = days.filter(day => day.slots.length > 0);
  const selectedDay = openDays.find(day => day.date >= week.requestedDate) ?? openDays.at(-1);
  const selectedNoon = getZonedInstant(selectedDay?.date ?? week.requestedDate, '12:00', timeZone);
  return {
    timeZone,
    timeZoneOptions: listTimeZoneOptions(timeZone, selectedNoon, getLocale(languageTag)),
    week,
    monthLabel: capitalizeText(
      monthFormat.formatRange(new Date(week.firstDate), new Date(week.lastDate)),
    ),
    days: days.map(day => ({
      date: day.date,
      weekday: capitalizeText(weekdayFormat.format(new Date(day.date))),
      dayOfMonth: String(new Date(day.date).getUTCDate()),
      label: longDateFormat.format(new Date(day.date)),
      hasSlots: day.slots.length > 0,
    })),
    selectedDay: selectedDay
      ? {
          date: selectedDay.date,
          label: shortDateFormat.format(new Date(selectedDay.date)),
          slots: selectedDay.slots.map(slot => ({
            start: slot.toISOString(),
            label: timeFormat.format(slot),
          })),
        }
      : null,
  };
}

function groupSlotsByDay(
  week: Week,
  slots: Date[],
  timeZone: string,
): { date: string; slots: Date[] }[] {
  return Array.from({ length: daysInWeek }, (_, dayIndex) => {
    const date = addDaysToDate(week.firstDate, dayIndex);
    const dayStart = getZonedInstant(date, '00:00', timeZone);
    const dayEnd = getZonedInstant(addDaysToDate(date, 1), '00:00', timeZone);
    return { date, slots: slots.filter(slot => slot >= dayStart && slot < dayEnd) };
  });
}
