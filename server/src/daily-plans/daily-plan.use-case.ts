import { z } from 'zod';
import type { AiUseCase } from '../ai/ai-use-case.js';
import { timeSchema } from '../common/schemas.js';
import type { TimeRange } from '../domain/day-intervals.js';
import {
  type PlanConstraints,
  type TaskConstraint,
  taskConstraintSchema,
  timeRangeSchema,
} from './daily-plans.dto.js';

export interface DailyPlanInput extends Pick<PlanConstraints, 'dayStart' | 'dayEnd'> {
  date: string;
  workingHours: TimeRange;
  instruction?: string;
  breaks: (TimeRange & { ref: string })[];
  /** Sent as optional context, so that a long list is cut to fit. */
  tasks?: PromptTask[];
}

export interface PromptTask extends Partial<Pick<TaskConstraint, 'notBefore' | 'isSkipped'>> {
  ref: string;
  title: string;
  priority: number;
  durationMin: number;
  isRequired: boolean;
  dueDate?: string;
  dueTime?: string;
  plannedStart?: string;
}

/** Null always means "as before", so that a model cannot lose a constraint by omitting it. */
const resultSchema = z.object({
  dayStart: timeSchema.nullable(),
  dayEnd: timeSchema.nullable(),
  addedBreaks: z.array(timeRangeSchema),
  removedBreakRefs: z.array(z.string()),
  tasks: z.array(
    z.object({
      ref: z.string(),
      notBefore: taskConstraintSchema.shape.notBefore,
      durationMin: taskConstraintSchema.shape.durationMin,
      isSkipped: z.boolean().nullable(),
    }),
  ),
});
export type DailyPlanResult = z.infer<typeof resultSchema>;

export const dailyPlanUseCase: AiUseCase<DailyPlanInput, DailyPlanResult> = {
  name: 'daily_plan',
  instructions: [
    'Order `tasks` for one day, and convert `instruction` into constraints. A scheduler assigns the times and avoids `events`.',
    'tasks: the refs in the order in which to do them. List every task with isRequired; on a light day add up to 3 others.',
    'Put overdue, high-priority (3 is highest) and soon-due tasks early. Keep the order of the tasks that have plannedStart, and add no task without isRequired to them, unless `instruction` says otherwise.',
    'Set a constraint only if `instruction` asks for it. null keeps its current value. Times are 24-hour HH:mm.',
    'dayStart, dayEnd: when the user starts and leaves. addedBreaks: times to keep free; lunch is 13:00 to 14:00 unless stated. removedBreakRefs: `breaks` that are to be removed.',
    'notBefore: the earliest start of a task, or 00:00 to lift it. durationMin: the time to spend on it. isSkipped: true leaves it out, false brings it back.',
  ].join('\n'),
  resultSchema,
  sampleInput: {
    date: '2027-03-15',
    workingHours: { start: '09:00', end: '18:00' },
    instruction: 'writing first, I leave at four',
    dayStart: null,
    dayEnd: null,
    breaks: [],
    tasks: [
      { ref: 't1', title: 'Send the deposit', priority: 3, durationMin: 15, isRequired: true },
      {
        ref: 't2',
        title: 'Write the pricing page',
        priority: 2,
        durationMin: 90,
        isRequired: true,
      },
    ],
  },
};
