import type { Parser } from 'chrono-node/en';

export const DAY_PARTS = ['morning', 'midday', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export interface TimeSpan {
  months: number;
  days: number;
  minutes: number;
}

/** What a phrase states. `resolveSchedule` supplies the rest. */
export interface DateFields {
  year?: number;
  /** 1 to 12. */
  month?: number;
  /** -1 is the last day of the month. */
  day?: number;
  /** 1 is Monday. */
  weekday?: number;
  /** Which such weekday of the month; -1 is the last. */
  weekdayOrdinal?: number;
  /** Whether `weekday` may be today, as in "this Friday". */
  includesToday?: boolean;
  /** Whether the day is today unless another is stated, as in "by end of day". */
  isTodayByDefault?: boolean;
  dayOffset?: number;
  weekOffset?: number;
  monthOffset?: number;
  /** Added to the stated day, or to now. */
  offset?: TimeSpan;
  /** Tells "a week from Friday" from "in a week, on Friday". */
  isOffsetAnchored?: boolean;
  /** Whether the days of `offset` skip Saturday and Sunday. */
  isBusinessDays?: boolean;
  hour?: number;
  /** Negative in "ten to five". */
  minute?: number;
  is24Hour?: boolean;
  /** "am" is the morning and "pm" the afternoon. */
  dayPart?: DayPart;
  endHour?: number;
  endMinute?: number;
  endDayPart?: DayPart;
  frequency?: 'daily' | 'weekly' | 'monthly';
  repeatWeekdays?: number[];
  durationMin?: number;
}

/** The fields of phrases that every language has. */
export const FIELDS = {
  daily: { frequency: 'daily' },
  weekly: { frequency: 'weekly' },
  monthly: { frequency: 'monthly' },
  everyWeekday: { frequency: 'weekly', repeatWeekdays: [1, 2, 3, 4, 5] },
  everyWeekend: { frequency: 'weekly', repeatWeekdays: [6, 7] },
  endOfWeek: { weekday: 5, includesToday: true },
  thisWeekend: { weekday: 6, includesToday: true },
  endOfYear: { month: 12, day: 31 },
  beforeMidnight: { hour: 23, minute: 59 },
} satisfies Record<string, DateFields>;

export interface DateRule {
  /** A regular expression over normalized text. `readDateFields` lists the named groups. */
  pattern: string;
  /** A rule without fields or named groups excludes its words from other rules, as in "Black Friday". */
  fields?: DateFields;
  /** Set for words with another common meaning: they count only alone or beside another match. */
  isAmbiguous?: boolean;
}

export interface NumberWords {
  cardinals: Map<string, number>;
  ordinals: Map<string, number>;
  /** The pattern of what follows the digits in "3rd". */
  ordinalSuffix: string;
  /** Matches the text between tens and units. */
  compoundSeparator: RegExp;
}

/** Every string is a regular expression over normalized text. */
export interface Vocabulary {
  /** January first. */
  months: string[];
  /** Monday first. */
  weekdays: string[];
  dayParts: Record<DayPart, string>;
  units: [pattern: string, length: Partial<TimeSpan>][];
  /** Words that stand for a number in some group: "half", "noon", "next". */
  values: [pattern: string, value: number][];
}

export interface CaptureLanguage {
  numberWords: NumberWords;
  vocabulary: Vocabulary;
  /** Of overlapping matches the leftmost wins, then the longest, then the first rule. */
  rules: DateRule[];
  /** chrono-node's parsers, which read numeric and ISO dates. */
  builtInParsers: Parser[];
  /** The pattern of words that leave the title with the date that follows them. */
  preposition: string;
  /** A lookahead that fails before a noun, which tells "at 5" from "at 5 options". */
  phraseEnd: string;
  /** Patterns of the words that start a text such as "Dinner at 8" and decide its half of the day. */
  activities: Record<'morning' | 'evening', string>;
  /** Indexed by priority minus one. */
  priorities: [low: string, medium: string, high: string];
}
