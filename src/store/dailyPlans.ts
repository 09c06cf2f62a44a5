import { DAILY_PLAN_DEFAULTS, getDailyPlanId } from '../../server/src/domain/planning';
import type { Schemas } from '../api/types';
import { toTimeString } from '../domain/dates';
import {
  mergeBlocks,
  type Plan,
  type PlanBlock,
  type PlanEdit,
} from '../domain/planning/planEdits';
import { memoizeLatest } from './memoizeLatest';
import { buildCreate, enqueueChanges } from './mutations';
import type { Tables } from './records';
import { selectTask } from './tasks/taskSelectors';
import type { WorkspaceState, WorkspaceStore } from './workspaceStore';

const findPlan = memoizeLatest(
  (plans: Tables['dailyPlan'], date: string): Plan =>
    [...plans.values()].find(plan => plan.date === date) ?? { ...DAILY_PLAN_DEFAULTS, date },
);

/** A day without a record has an empty plan. A block may refer to a task that was deleted since. */
export function selectDailyPlan(state: WorkspaceState, date: string): Plan {
  return findPlan(state.records.dailyPlan, date);
}

export function editDailyPlan(store: WorkspaceStore, date: string, edit: PlanEdit): void {
  const state = store.getState();
  const { blocks, constraints } = edit(selectDailyPlan(state, date));
  // The server merges a create into an existing record with that id.
  enqueueChanges(store, [
    buildCreate('dailyPlan', getDailyPlanId(state.userId, date), { date, blocks, constraints }),
  ]);
}

/** Replaces the day's plan but for the past blocks of completed tasks. A proposal with an `emptyReason` only adds to it. */
export function saveProposal(
  store: WorkspaceStore,
  proposal: Schemas['DailyPlanProposal'],
  now: Date,
): void {
  const isKept = ({ taskId, end }: PlanBlock): boolean =>
    proposal.emptyReason !== null ||
    (end <= toTimeString(now) && selectTask(store.getState(), taskId)?.status === 'done');
  editDailyPlan(store, proposal.date, ({ blocks }) => mergeBlocks(proposal, blocks.filter(isKept)));
}
