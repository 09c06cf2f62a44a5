import type { CaptureLanguage, DateFields } from './language';
import { WORD_END } from './patterns';

/** The hours that `resolveTime` would otherwise assign to the other half of the day. */
const HOUR_RANGES = [
  { dayPart: 'morning', minHour: 4, maxHour: 6 },
  { dayPart: 'evening', minHour: 7, maxHour: 11 },
] as const;

/** Adds the `dayPart` that the first words of `text` imply, unless `fields` already fix the hour. */
export function inferDayPart(
  fields: DateFields,
  text: string,
  activities: CaptureLanguage['activities'],
): DateFields {
  const { hour, dayPart, endDayPart, is24Hour } = fields;
  if (hour === undefined || (dayPart ?? endDayPart ?? is24Hour)) {
    return fields;
  }
  const range = HOUR_RANGES.find(({ minHour, maxHour }) => hour >= minHour && hour <= maxHour);
  return range && new RegExp(`^ ?(?:${activities[range.dayPart]})${WORD_END}`).test(text)
    ? { ...fields, dayPart: range.dayPart }
    : fields;
}
