import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { TFunction } from 'i18next';
import { parseRepeatRule, type Weekday, WEEKDAYS } from '../../server/src/domain/repeats';
import { MB_PER_GB } from '../../server/src/domain/tiers';
import type { Locale } from '../api/types';
import { addDaysToDate, toDateString, toTimeString } from '../domain/dates';
import { WORKDAYS_RULE } from '../domain/tasks/schedule';

export interface RegionalSettings {
  locale: Locale;
  country: string;
  uses24HourClock: boolean;
}

/** Dates are YYYY-MM-DD and times are HH:mm. */
export interface Formatters extends RegionalSettings {
  weekStartsOn: 0 | 1;
  orderedWeekdays: readonly Weekday[];
  /** "Today", "Tomorrow", "Yesterday" or "Fri 22 Jan". */
  formatDay: (date: string) => string;
  /** "Tomorrow 09:00", "Tomorrow" or "No date". */
  formatDue: (due: { dueDate?: string | null; dueTime?: string | null }) => string;
  /** "Today 09:00", for an ISO instant in the device's time zone. */
  formatInstant: (instant: string) => string;
  /** "22 Jan". */
  formatShortDate: (date: string) => string;
  /** "22 January". */
  formatDayOfMonth: (date: string) => string;
  /** "Friday, 22 January". */
  formatLongDate: (date: string) => string;
  /** "January 2027". */
  formatMonth: (date: string) => string;
  /** "January". */
  formatMonthName: (date: string) => string;
  /** "Fri". */
  formatWeekday: (weekday: Weekday) => string;
  formatTime: (time: string) => string;
  /** "09:00" or "9 AM". */
  formatHour: (hour: number) => string;
  formatDuration: (minutes: number) => string;
  formatRepeatRule: (repeatRule: string) => string;
  formatStorage: (megabytes: number) => string;
}

const DATE_LOCALES = { en: enUS, ru, es };
const SUNDAY_FIRST_COUNTRIES =
  'US CA MX BR CO PE VE GT HN NI PA SV DO PR PY JP KR TW HK IL IN PH ZA'.split(' ');
const REFERENCE_MONDAY = '2025-01-13';

const DAY_FIRST_PATTERNS = {
  short: 'd MMM',
  withYear: 'd MMM yyyy',
  long: 'd MMMM',
  withWeekday: 'EEE d MMM',
  weekday: 'EEE',
};
const MONTH_FIRST_PATTERNS = {
  short: 'MMM d',
  withYear: 'MMM d, yyyy',
  long: 'MMMM d',
  withWeekday: 'EEE, MMM d',
  weekday: 'EEE',
};
const PATTERNS_BY_LOCALE = {
  en: DAY_FIRST_PATTERNS,
  ru: { ...DAY_FIRST_PATTERNS, withWeekday: 'EEEEEE, d MMM', weekday: 'EEEEEE' },
  es: { ...DAY_FIRST_PATTERNS, long: "d 'de' MMMM" },
};

/** Indexed by the number of days from today, plus one. */
const RELATIVE_DAY_KEYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const;

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function createFormatters(
  settings: RegionalSettings,
  t: TFunction,
  today: string,
): Formatters {
  const { locale, country, uses24HourClock } = settings;
  const patterns =
    locale === 'en' && country === 'US' ? MONTH_FIRST_PATTERNS : PATTERNS_BY_LOCALE[locale];
  const isSundayFirst = SUNDAY_FIRST_COUNTRIES.includes(country);

  const formatDate = (date: string, pattern: string): string =>
    format(parseISO(date), pattern, { locale: DATE_LOCALES[locale] });
  const formatWithYearIfOther = (date: string, pattern: string): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : patterns.withYear);
  const formatWeekday = (weekday: Weekday): string =>
    capitalizeText(
      formatDate(addDaysToDate(REFERENCE_MONDAY, WEEKDAYS.indexOf(weekday)), patterns.weekday),
    );
  const formatDay = (date: string): string => {
    const relativeKey =
      RELATIVE_DAY_KEYS[differenceInCalendarDays(parseISO(date), parseISO(today)) + 1];
    return relativeKey
      ? t(relativeKey)
      : capitalizeText(formatWithYearIfOther(date, patterns.withWeekday));
  };
  const formatTime = (time: string): string =>
    uses24HourClock ? time : format(parseISO(`${REFERENCE_MONDAY}T${time}`), 'h:mm\u00a0a');

  return {
    ...settings,
    weekStartsOn: isSundayFirst ? 0 : 1,
    orderedWeekdays: isSundayFirst ? ['SU', ...WEEKDAYS.slice(0, -1)] : WEEKDAYS,
    formatDay,
    formatDue: ({ dueDate, dueTime }) =>
      dueDate ? formatDay(dueDate) + (dueTime ? ` ${formatTime(dueTime)}` : '') : t('dates.noDate'),
    formatInstant: instant =>
      `${formatDay(toDateString(parseISO(instant)))} ${formatTime(toTimeString(parseISO(instant)))}`,
    formatShortDate: date => formatWithYearIfOther(date, patterns.short),
    formatDayOfMonth: date => formatDate(date, patterns.long),
    formatLongDate: date => formatDate(date, `EEEE, ${patterns.long}`),
    formatMonth: date => capitalizeText(formatDate(date, 'LLLL yyyy')),
    formatMonthName: date => capitalizeText(formatDate(date, 'LLLL')),
    formatWeekday,
    formatTime,
    formatHour: hour =>
      format(setHours(parseISO(REFERENCE_MONDAY), hour), uses24HourClock ? 'HH:mm' : 'h\u00a0a'),
    formatDuration: minutes => formatDuration(minutes, t),
    formatRepeatRule: repeatRule => formatRepeatRule(repeatRule, t, formatWeekday),
    formatStorage: megabytes =>
      megabytes < MB_PER_GB
        ? t('common.megabytes', { size: megabytes })
        : t('common.gigabytes', { size: Math.round((megabytes / MB_PER_GB) * 10) / 10 }),
  };
}

function formatDuration(totalMinutes: number, t: TFunction): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) {
    return t('dates.minutes', { minutes });
  }
  return minutes === 0
    ? t('dates.hours', { hours })
    : `${t('dates.hours', { hours })}\u00a0${t('dates.minutes', { minutes })}`;
}

function formatRepeatRule(
  repeatRule: string,
  t: TFunction,
  formatWeekday: (weekday: Weekday) => string,
): string {
  const repeat = parseRepeatRule(repeatRule);
  if (repeat.frequency === 'daily') {
    return t('dates.daily');
  }
  if (repeat.frequency === 'monthly') {
    return t('dates.monthlyOnDay', { day: repeat.dayOfMonth });
  }
  const [firstWeekday, ...otherWeekdays] = repeat.weekdays;
  if (firstWeekday && otherWeekdays.length === 0) {
    return t(`dates.everyWeekday.${firstWeekday}`);
  }
  return repeatRule === WORKDAYS_RULE
    ? t('dates.workdays')
    : repeat.weekdays.map(formatWeekday).join(', ');
}
