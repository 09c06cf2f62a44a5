import { truncateText } from '../common/text.js';
import { getDurationMin } from '../domain/day-intervals.js';
import { DEFAULT_ESTIMATE_MIN } from '../domain/planning.js';
import type { DailyPlanInput, DailyPlanResult, PromptTask } from './daily-plan.use-case.js';
import {
  MAX_BREAK_COUNT,
  type PlanBlock,
  type PlanConstraints,
  type TaskConstraint,
} from './daily-plans.dto.js';
import type { PlanCandidate } from './plan-tasks.repository.js';
import type { SchedulerTask } from './schedule-day.js';

// Converts records to the short references that the model sees, and its result back.

const MAX_PROMPT_TITLE_LENGTH = 120;
const CLEARED_NOT_BEFORE = '00:00';

/** The plan before the request, which is empty unless it is being adjusted or rebuilt. */
export interface PlanState {
  candidates: PlanCandidate[];
  /** A task whose owner has not consented has no reference: it is scheduled without reaching the model. */
  refsByTaskId: Map<string, string>;
  blocks: PlanBlock[];
  constraints: PlanConstraints;
}

const getBreakRef = (index: number): string => `b${index + 1}`;

function findByTask<Item extends { taskId: string }>(
  items: Item[],
  task: PlanCandidate,
): Item | undefined {
  return items.find(item => item.taskId === task.id);
}

function getTaskDurationMin(task: PlanCandidate, { blocks, constraints }: PlanState): number {
  const block = findByTask(blocks, task);
  return (
    findByTask(constraints.tasks, task)?.durationMin ??
    (block && getDurationMin(block)) ??
    task.estimateMin ??
    DEFAULT_ESTIMATE_MIN
  );
}

export function buildPromptBreaks({ constraints }: PlanState): DailyPlanInput['breaks'] {
  return constraints.breaks.map((range, index) => ({ ref: getBreakRef(index), ...range }));
}

export function buildPromptTasks(state: PlanState): PromptTask[] {
  return state.candidates.flatMap(task => {
    const ref = state.refsByTaskId.get(task.id);
    if (ref === undefined) {
      return [];
    }
    const constraint = findByTask(state.constraints.tasks, task);
    return {
      ref,
      title: truncateText(task.title, MAX_PROMPT_TITLE_LENGTH),
      priority: task.priority,
      durationMin: getTaskDurationMin(task, state),
      isRequired: task.isRequired,
      dueDate: task.dueDate ?? undefined,
      dueTime: task.dueTime ?? undefined,
      plannedStart: findByTask(state.blocks, task)?.start,
      notBefore: constraint?.notBefore,
      isSkipped: constraint?.isSkipped,
    };
  });
}

/** Applies the model's changes to the earlier constraints, and orders the tasks. Unknown references are ignored. */
export function resolveModelResult(
  result: DailyPlanResult,
  state: PlanState,
): { constraints: PlanConstraints; tasks: SchedulerTask[] } {
  const constraints = mergeConstraints(result, state);
  const chosenTasks = result.tasks.flatMap(
    ({ ref }) => state.candidates.find(task => state.refsByTaskId.get(task.id) === ref) ?? [],
  );
  const requiredTasks = state.candidates.filter(task => task.isRequired);
  const tasks = [...new Set([...chosenTasks, ...requiredTasks])]
    .filter(task => !findByTask(constraints.tasks, task)?.isSkipped)
    .map(task => ({
      taskId: task.id,
      durationMin: getTaskDurationMin(task, { ...state, constraints }),
      notBefore: findByTask(constraints.tasks, task)?.notBefore ?? null,
    }));
  return { constraints, tasks };
}

function mergeConstraints(
  result: DailyPlanResult,
  { candidates, refsByTaskId, constraints }: PlanState,
): PlanConstraints {
  const keptBreaks = constraints.breaks.filter(
    (_, index) => !result.removedBreakRefs.includes(getBreakRef(index)),
  );
  const breaksByRange = new Map(
    [...keptBreaks, ...result.addedBreaks].map(range => [range.start + range.end, range]),
  );
  const tasks = candidates.map((task): TaskConstraint => {
    const previous = findByTask(constraints.tasks, task);
    const change = result.tasks.find(({ ref }) => ref === refsByTaskId.get(task.id));
    const notBefore = change?.notBefore ?? previous?.notBefore ?? null;
    return {
      taskId: task.id,
      notBefore: notBefore === CLEARED_NOT_BEFORE ? null : notBefore,
      durationMin: change?.durationMin ?? previous?.durationMin ?? null,
      isSkipped: change?.isSkipped ?? previous?.isSkipped ?? false,
    };
  });
  return {
    dayStart: result.dayStart ?? constraints.dayStart,
    dayEnd: result.dayEnd ?? constraints.dayEnd,
    breaks: [...breaksByRange.values()].slice(0, MAX_BREAK_COUNT),
    tasks: tasks.filter(
      task => task.notBefore !== null || task.durationMin !== null || task.isSkipped,
    ),
  };
}
