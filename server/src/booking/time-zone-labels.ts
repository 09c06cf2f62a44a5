import { tzOffset } from '@date-fns/tz';
import type { Locale } from '../common/schemas.js';
import { findCityName, MAJOR_TIME_ZONES } from '../domain/time-zone-cities.js';
import { capitalizeText } from './booking-text.js';

export interface TimeZoneOption {
  timeZone: string;
  label: string;
}

/** "Madrid (GMT+1)", with the offset at `instant`. */
export function formatTimeZone(timeZone: string, instant: Date, locale: Locale): string {
  const name = findCityName(timeZone, locale) ?? findGenericName(timeZone, instant, locale);
  const offset = formatOffset(tzOffset(timeZone, instant));
  return name ? `${name} (${offset})` : offset;
}

/** The major zones and `selectedTimeZone`, ordered by their offset at `instant` and then by name. */
export function listTimeZoneOptions(
  selectedTimeZone: string,
  instant: Date,
  locale: Locale,
): TimeZoneOption[] {
  const collator = new Intl.Collator(locale);
  return [...new Set([...MAJOR_TIME_ZONES, selectedTimeZone])]
    .map(timeZone => ({
      timeZone,
      label: formatTimeZone(timeZone, instant, locale),
      offsetMin: tzOffset(timeZone, instant),
    }))
    .sort(
      (left, right) =>
        left.offsetMin - right.offsetMin || collator.compare(left.label, right.label),
    );
}

/** "Central European Time". Returns undefined for a zone that Intl names only by its offset. */
function findGenericName(timeZone: string, instant: Date, locale: Locale): string | undefined {
  const name = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts(instant)
    .find(part => part.type === 'timeZoneName')?.value;
  return name && !name.startsWith('GMT') ? capitalizeText(name) : undefined;
}

/** "GMT", "GMT−5" or "GMT+5:30". Intl would need a new formatter for each zone, which is slow. */
function formatOffset(offsetMin: number): string {
  if (offsetMin === 0) {
    return 'GMT';
  }
  const [hours, minutes] = [Math.floor(Math.abs(offsetMin) / 60), Math.abs(offsetMin) % 60];
  return `GMT${offsetMin > 0 ? '+' : '−'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}
