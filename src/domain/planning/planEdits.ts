import {
  findFreeInterval,
  getDurationMin,
  type Interval,
  MINUTES_PER_DAY,
  type TimeRange,
  toInterval,
  toTimeRange,
} from '../../../server/src/domain/day-intervals';
import { MAX_PLAN_TASK_COUNT } from '../../../server/src/domain/planning';
import type { Schemas } from '../../api/types';
import { compareStrings } from '../collections';

export type PlanBlock = Schemas['PlanBlock'];
/** What a saved plan and a proposal have in common. */
export type Plan = Pick<Schemas['DailyPlan'], 'date' | 'blocks' | 'constraints'>;
export type PlanEdit = (plan: Plan) => Plan;

const LAST_MINUTE = MINUTES_PER_DAY - 1;

/** Shortens a block that would run past midnight. */
export function buildBlock(taskId: string, startMinute: number, durationMin: number): PlanBlock {
  const end = Math.min(startMinute + durationMin, LAST_MINUTE);
  return { taskId, ...toTimeRange({ start: Math.min(startMinute, end - 1), end }) };
}

/** The start of the first gap from `earliestMinute`, or undefined if the day has no such gap. */
export function findFreeStartMinute(
  { blocks, constraints }: Plan,
  busyIntervals: Interval[],
  earliestMinute: number,
  durationMin: number,
): number | undefined {
  const plannedIntervals = [...blocks, ...constraints.breaks].map(toInterval);
  const bounds = { start: earliestMinute, end: LAST_MINUTE };
  return findFreeInterval(bounds, [...busyIntervals, ...plannedIntervals], durationMin)?.start;
}

/** Adds or moves a block. The time also becomes a constraint, so that a later adjustment keeps it. */
export function setBlock(plan: Plan, block: PlanBlock): Plan {
  const { taskId, start } = block;
  return replaceTask(plan, [block], {
    taskId,
    notBefore: start,
    durationMin: getDurationMin(block),
    isSkipped: false,
  });
}

/** The task is marked as skipped, so that a later adjustment does not bring it back. */
export function removeBlock(plan: Plan, taskId: string): Plan {
  return replaceTask(plan, [], { taskId, notBefore: null, durationMin: null, isSkipped: true });
}

export function removeBreak(plan: Plan, { start, end }: TimeRange): Plan {
  const breaks = plan.constraints.breaks.filter(
    range => range.start !== start || range.end !== end,
  );
  return { ...plan, constraints: { ...plan.constraints, breaks } };
}

/** Adds each of `blocks` whose task has no block in `plan`, up to MAX_PLAN_TASK_COUNT. */
export function mergeBlocks(plan: Plan, blocks: PlanBlock[]): Plan {
  const addedBlocks = blocks.filter(
    ({ taskId }) => !plan.blocks.some(block => block.taskId === taskId),
  );
  return {
    ...plan,
    blocks: sortBlocks([...plan.blocks, ...addedBlocks].slice(0, MAX_PLAN_TASK_COUNT)),
  };
}

function sortBlocks(blocks: PlanBlock[]): PlanBlock[] {
  return [...blocks].sort((left, right) => compareStrings(left.start, right.start));
}

function replaceTask(
  plan: Plan,
  taskBlocks: PlanBlock[],
  constraint: Schemas['TaskConstraint'],
): Plan {
  const isOfOtherTask = ({ taskId }: { taskId: string }): boolean => taskId !== constraint.taskId;
  const blocks = [...plan.blocks.filter(isOfOtherTask), ...taskBlocks];
  const tasks = [...plan.constraints.tasks.filter(isOfOtherTask), constraint];
  return {
    ...plan,
    blocks: sortBlocks(blocks),
    constraints: { ...plan.constraints, tasks: tasks.slice(-MAX_PLAN_TASK_COUNT) },
  };
}
