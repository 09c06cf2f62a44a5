import {
  type DateFields,
  DAY_PARTS,
  type DayPart,
  type TimeSpan,
  type Vocabulary,
} from './language';

type Groups = Record<string, string | undefined>;

const matchesWhole = (pattern: string, text: string): boolean =>
  new RegExp(`^(?:${pattern})$`).test(text);

/** Converts the named groups of a rule's match. The result has only the fields that were stated. */
export function readDateFields(groups: Groups, vocabulary: Vocabulary): DateFields {
  const readGroup = (name: string): number | undefined => readNumber(groups[name], vocabulary);
  const year = readGroup('year');
  const upcomingHour = readGroup('upcomingHour');
  const fields: DateFields = {
    year: year !== undefined && year < 100 ? 2000 + year : year,
    month: findPosition(groups.month, vocabulary.months) ?? readGroup('month'),
    day: readGroup('day'),
    weekday: findPosition(groups.weekday, vocabulary.weekdays),
    weekdayOrdinal: readGroup('weekdayOrdinal'),
    dayOffset: readGroup('dayOffset'),
    weekOffset: readGroup('weekOffset'),
    monthOffset: readGroup('monthOffset'),
    offset: groups.offset ? readTimeSpan(groups, vocabulary) : undefined,
    // Russian names the hour in progress: "половина третьего" is 2:30.
    hour: upcomingHour ? upcomingHour - 1 || 12 : readGroup('hour'),
    minute: readMinute(groups, vocabulary),
    is24Hour: groups.hour?.startsWith('0') || undefined,
    dayPart: readDayPart(groups.dayPart, vocabulary),
    endHour: readGroup('endHour'),
    endMinute: readGroup('endMinute'),
    endDayPart: readDayPart(groups.endDayPart, vocabulary),
    repeatWeekdays: groups.repeatWeekdays
      ?.split(/[ ,/]+/)
      .flatMap(word => findPosition(word, vocabulary.weekdays) ?? []),
    durationMin: groups.duration ? Math.round(readTimeSpan(groups, vocabulary).minutes) : undefined,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function readNumber(text: string | undefined, { values }: Vocabulary): number | undefined {
  if (text === undefined) {
    return undefined;
  }
  const [numerator = '', denominator = '1'] = text.replace(',', '.').split('/');
  const wordValue = values.find(([pattern]) => matchesWhole(pattern, text))?.[1];
  return wordValue ?? parseFloat(numerator) / Number(denominator);
}

/** Returns the 1-based position of the pattern that matches `text`. */
function findPosition(text: string | undefined, patterns: string[]): number | undefined {
  const index = text ? patterns.findIndex(pattern => matchesWhole(pattern, text)) : -1;
  return index === -1 ? undefined : index + 1;
}

function readDayPart(text: string | undefined, { dayParts }: Vocabulary): DayPart | undefined {
  return text ? DAY_PARTS.find(dayPart => matchesWhole(dayParts[dayPart], text)) : undefined;
}

function readMinute({ minute, minutesBefore }: Groups, vocabulary: Vocabulary): number | undefined {
  const value = readNumber(minutesBefore ?? minute, vocabulary);
  if (value === undefined) {
    return undefined;
  }
  // "Half" and "quarter" are fractions of an hour.
  const minuteCount = value < 1 ? value * 60 : value;
  return minutesBefore ? -minuteCount : minuteCount;
}

function readTimeSpan(groups: Groups, vocabulary: Vocabulary): TimeSpan {
  const half = (groups.halfBeforeUnit ?? groups.halfAfterUnit) ? 0.5 : 0;
  const terms = [
    { unit: groups.unit, amount: (readNumber(groups.amount, vocabulary) ?? 1) + half },
    { unit: groups.secondUnit, amount: readNumber(groups.secondAmount, vocabulary) ?? 0 },
  ];
  const span = { months: 0, days: 0, minutes: 0 };
  for (const { unit = '', amount } of terms) {
    const length = vocabulary.units.find(([pattern]) => matchesWhole(pattern, unit))?.[1];
    span.months += amount * (length?.months ?? 0);
    span.days += amount * (length?.days ?? 0);
    span.minutes += amount * (length?.minutes ?? 0);
  }
  return span;
}
