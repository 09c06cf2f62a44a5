export const MINUTES_PER_DAY = 1440;

const START_STEP_MIN = 5;

/** The end is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

/** Wall-clock times (HH:mm) of one day. */
export interface TimeRange {
  start: string;
  end: string;
}

export function hasOverlap(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function toInterval({ start, end }: TimeRange): Interval {
  return { start: parseMinuteOfDay(start), end: parseMinuteOfDay(end) };
}

export function toTimeRange({ start, end }: Interval): TimeRange {
  return { start: formatMinuteOfDay(start), end: formatMinuteOfDay(end) };
}

export function getDurationMin({ start, end }: TimeRange): number {
  return parseMinuteOfDay(end) - parseMinuteOfDay(start);
}

/** The earliest interval of `durationMin` inside `bounds` that overlaps nothing and starts on a multiple of five minutes. */
export function findFreeInterval(
  bounds: Interval,
  busyIntervals: Interval[],
  durationMin: number,
): Interval | undefined {
  return [bounds.start, ...busyIntervals.map(busy => busy.end)]
    .filter(minute => minute >= bounds.start)
    .sort((left, right) => left - right)
    .map(minute => Math.ceil(minute / START_STEP_MIN) * START_STEP_MIN)
    .map(start => ({ start, end: start + durationMin }))
    .find(
      interval =>
        interval.end <= bounds.end && !busyIntervals.some(busy => hasOverlap(busy, interval)),
    );
}
