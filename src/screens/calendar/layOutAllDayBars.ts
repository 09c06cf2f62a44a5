import { assignLanes, type Interval } from '../../domain/events/assignLanes';
import type { CalendarDay, CalendarEntry } from './calendarDay';

const MAX_LANE_COUNT = 3;

/** The interval is in day indexes. */
type AllDayBar = Interval & Pick<CalendarEntry, 'title' | 'hue' | 'icon'>;

/** One bar for each entry and for each day's tasks. A further lane counts the bars that do not fit. */
export function layOutAllDayBars(days: CalendarDay[]): (AllDayBar & { laneIndex: number })[] {
  const bars = assignLanes([...buildEntryBars(days), ...days.flatMap(buildTaskBars)]);
  const hiddenBars = bars.filter(bar => bar.laneIndex >= MAX_LANE_COUNT);
  const overflowBars = days.flatMap((_, start) => {
    const count = hiddenBars.filter(bar => bar.start <= start && start < bar.end).length;
    const bar: AllDayBar = { title: `+${count}`, hue: 'gray', start, end: start + 1 };
    return count > 0 ? [{ ...bar, laneIndex: MAX_LANE_COUNT }] : [];
  });
  return [...bars.filter(bar => bar.laneIndex < MAX_LANE_COUNT), ...overflowBars];
}

/** Joins the consecutive days of an entry. */
function buildEntryBars(days: CalendarDay[]): AllDayBar[] {
  const bars: (AllDayBar & { key: string })[] = [];
  days.forEach(({ allDayEntries }, dayIndex) => {
    for (const { key, title, hue } of allDayEntries) {
      const previousBar = bars.find(bar => bar.key === key && bar.end === dayIndex);
      if (previousBar) {
        previousBar.end++;
      } else {
        bars.push({ key, title, hue, start: dayIndex, end: dayIndex + 1 });
      }
    }
  });
  return bars;
}

function buildTaskBars({ taskEntries }: CalendarDay, dayIndex: number): AllDayBar[] {
  const title = String(taskEntries.length);
  return taskEntries.length > 0
    ? [{ title, hue: 'gray', icon: 'check-circle-outline', start: dayIndex, end: dayIndex + 1 }]
    : [];
}
