import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ProjectPlanResult } from './project-plan.use-case.js';
import type { ProjectPlan } from './project-plans.dto.js';

/** Converts the model's day offsets to dates, and compresses a plan that would overrun its deadline. */
export function schedulePlan(
  { title, deadline, tasks }: ProjectPlanResult,
  today: string,
): ProjectPlan {
  const startDate = parseISO(today);
  const plannedDayCount = Math.max(...tasks.map(task => task.dayOffset));
  const availableDayCount =
    deadline !== null && deadline >= today
      ? differenceInCalendarDays(parseISO(deadline), startDate)
      : Infinity;
  const scale = plannedDayCount > availableDayCount ? availableDayCount / plannedDayCount : 1;
  return {
    title,
    tasks: tasks.map(({ dayOffset, ...task }) => ({
      ...task,
      dueDate: formatISO(addDays(startDate, Math.round(dayOffset * scale)), {
        representation: 'date',
      }),
    })),
  };
}
