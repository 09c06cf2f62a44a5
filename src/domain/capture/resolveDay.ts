import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { setISODay } from 'date-fns/setISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { DateFields } from './language';

/** Reaches the next 29 February. */
const SEARCHED_MONTH_COUNT = 49;

/** Returns the day that `fields` name, undefined if they name none, or null if it does not exist. */
export function resolveDay(fields: DateFields, today: Date): Date | null | undefined {
  const { day, weekday, weekdayOrdinal, dayOffset, weekOffset, monthOffset } = fields;
  if (dayOffset !== undefined) {
    return addDays(today, dayOffset);
  }
  if ((day ?? weekdayOrdinal ?? monthOffset) !== undefined) {
    return resolveDayOfMonth(fields, today) ?? null;
  }
  if (weekOffset !== undefined) {
    return setISODay(addWeeks(today, weekOffset), weekday ?? 1);
  }
  if (weekday !== undefined) {
    const dayCount = (weekday - getISODay(today) + 7) % 7;
    return addDays(today, dayCount === 0 && !fields.includesToday ? 7 : dayCount);
  }
  return fields.isTodayByDefault ? today : undefined;
}

function resolveDayOfMonth(fields: DateFields, today: Date): Date | undefined {
  const { year, month, monthOffset, weekday } = fields;
  if (year !== undefined && month !== undefined) {
    const isSupported = year >= 1900 && month >= 1 && month <= 12;
    return isSupported ? findDayInMonth(fields, new Date(year, month - 1)) : undefined;
  }
  if (monthOffset !== undefined) {
    return findDayInMonth(fields, addMonths(startOfMonth(today), monthOffset));
  }
  for (let index = 0; index < SEARCHED_MONTH_COUNT; index++) {
    const monthStart = addMonths(startOfMonth(today), index);
    const isCandidate = month === undefined || monthStart.getMonth() + 1 === month;
    const date = isCandidate ? findDayInMonth(fields, monthStart) : undefined;
    // Without a month, the weekday selects it: "Friday the 13th".
    if (date && date >= today && (month || !weekday || getISODay(date) === weekday)) {
      return date;
    }
  }
  return undefined;
}

function findDayInMonth(
  { day, weekday, weekdayOrdinal }: DateFields,
  monthStart: Date,
): Date | undefined {
  const days = eachDayOfInterval({ start: monthStart, end: endOfMonth(monthStart) });
  const candidates = day || !weekday ? days : days.filter(date => getISODay(date) === weekday);
  const ordinal = day ?? weekdayOrdinal ?? 1;
  return candidates.at(ordinal > 0 ? ordinal - 1 : ordinal);
}
