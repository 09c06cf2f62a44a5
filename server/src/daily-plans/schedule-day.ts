import {
  findFreeInterval,
  type Interval,
  parseMinuteOfDay,
  toInterval,
  toTimeRange,
} from '../domain/day-intervals.js';
import type { PlanBlock, PlanConstraints, PlanProposal } from './daily-plans.dto.js';
import type { DayAvailability } from './day-availability.js';

/** The least time from the start of one block to the next, which leaves a gap after a very short task. */
const MIN_START_DISTANCE_MIN = 20;

export interface SchedulerTask {
  taskId: string;
  durationMin: number;
  notBefore: string | null;
}

/** Schedules `tasks` in their order. Constraints can only narrow `availability`, never widen it. */
export function scheduleDay(
  tasks: SchedulerTask[],
  { dayStart, dayEnd, breaks }: PlanConstraints,
  availability: DayAvailability,
): Pick<PlanProposal, 'blocks' | 'unscheduledTaskIds'> {
  const start = Math.max(availability.bounds.start, parseMinuteOfDay(dayStart ?? '00:00'));
  const end = Math.min(availability.bounds.end, parseMinuteOfDay(dayEnd ?? '24:00'));
  const busyIntervals = [...availability.busyIntervals, ...breaks.map(toInterval)];
  const blocks: PlanBlock[] = [];

  const scheduleTask = (task: SchedulerTask, earliestMinute: number): Interval | undefined => {
    const bounds = { start: Math.max(start, earliestMinute), end };
    const interval = findFreeInterval(bounds, busyIntervals, task.durationMin);
    if (interval) {
      blocks.push({ ...toTimeRange(interval), taskId: task.taskId });
      busyIntervals.push({
        start: interval.start,
        end: Math.max(interval.end, interval.start + MIN_START_DISTANCE_MIN),
      });
    }
    return interval;
  };

  // Tasks with a requested time go first, so that no other task takes it.
  for (const task of tasks) {
    if (task.notBefore !== null) {
      scheduleTask(task, parseMinuteOfDay(task.notBefore));
    }
  }
  let previousEnd = start;
  for (const task of tasks.filter(({ notBefore }) => notBefore === null)) {
    // An earlier gap breaks the order, so it is used only if nothing later fits.
    const interval = scheduleTask(task, previousEnd) ?? scheduleTask(task, start);
    previousEnd = Math.max(previousEnd, interval?.end ?? 0);
  }

  return {
    blocks: blocks.toSorted((left, right) => left.start.localeCompare(right.start)),
    unscheduledTaskIds: tasks
      .map(task => task.taskId)
      .filter(taskId => !blocks.some(block => block.taskId === taskId)),
  };
}
