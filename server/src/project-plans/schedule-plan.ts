import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate } from '../common/zoned-time.js';
import type { ProjectPlanResult } from './project-plan.use-case.js';
import type { ProjectPlan } from './project-plans.dto.js';

/** Converts the model's day offsets to dates, and compresses a plan that would overrun its deadline. */
export function schedulePlan(
  { title, deadline, tasks }: ProjectPlanResult,
  today: string,
): ProjectPlan {
  const plannedDayCount = Math.max(...tasks.map(task => task.dayOffset));
  const availableDayCount =
    deadline !== null && deadline >= today
      ? differenceInCalendarDays(parseISO(deadline), parseISO(today))
      : Infinity;
  const scale = plannedDayCount > availableDayCount ? availableDayCount / plannedDayCount : 1;
  return {
    title,
    tasks: tasks.map(({ dayOffset, ...task }) => ({
      ...task,
      dueDate: addDaysToDate(today, Math.round(dayOffset * scale)),
    })),
  };
}
