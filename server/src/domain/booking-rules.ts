export const MIN_BOOKING_DURATION_MIN = 5;
export const MAX_BOOKING_DURATION_MIN = 480;
export const DEFAULT_BOOKING_DURATION_MIN = 30;
export const DEFAULT_BOOKING_WINDOW_DAYS = 30;

/** Dates are YYYY-MM-DD, and both are inclusive. */
export function isDateWindowValid(link: { fromDate: string; toDate: string }): boolean {
  return link.fromDate <= link.toDate;
}

/** Times are HH:mm. */
export function canFitSlot(link: {
  dayStart: string;
  dayEnd: string;
  durationMin: number;
}): boolean {
  return getMinuteOfDay(link.dayEnd) - getMinuteOfDay(link.dayStart) >= link.durationMin;
}

function getMinuteOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * 60 + minutes;
}
