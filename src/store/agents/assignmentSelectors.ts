import { CONSENT_CATEGORIES_BY_ITEM_TYPE } from '../../../server/src/domain/agents';
import type { ConsentCategory, Schemas, Task } from '../../api/types';
import { compareStrings, groupByKey } from '../../domain/collections';
import { selectAttachedBases } from '../knowledge/attachmentSelectors';
import { selectBaseItems } from '../knowledge/knowledgeSelectors';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import { selectTask } from '../tasks/taskSelectors';
import type { WorkspaceState } from '../workspaceStore';
import { selectAgent } from './agentSelectors';

export type AgentRun = Schemas['AgentRun'];

// Run ids sort by creation time, and a later entry of a Map replaces an earlier one.
const indexLatestRunsByTaskId = memoizeLatest(
  (runs: Tables['agentRun']) =>
    new Map(
      [...runs.values()]
        .sort((left, right) => compareStrings(left.id, right.id))
        .map(run => [run.taskId, run]),
    ),
);

const listPausedRuns = memoizeLatest((runs: Tables['agentRun']) =>
  [...indexLatestRunsByTaskId(runs).values()].filter(run => run.state === 'needs_input'),
);

const groupTasksByAgentId = memoizeLatest((tasks: Tables['task']) =>
  groupByKey(
    [...tasks.values()]
      .filter(task => task.assigneeAgentId !== null)
      .sort((left, right) => compareStrings(right.updatedAt, left.updatedAt)),
    task => task.assigneeAgentId,
  ),
);

/** True also for another member's agent, which is not on this device. A deleted agent has no tasks. */
export function selectHasAgent(state: WorkspaceState, { assigneeAgentId }: Task): boolean {
  return assigneeAgentId !== null && !state.records.agent.get(assigneeAgentId)?.deletedAt;
}

/** The run of the task's current assignment, or a result from before the user took the task back. */
export function selectTaskRun(state: WorkspaceState, task: Task): AgentRun | undefined {
  const run = indexLatestRunsByTaskId(state.records.agentRun).get(task.id);
  const isCurrent =
    task.assigneeAgentId === null
      ? run?.state === 'done'
      : run?.agentId === task.assigneeAgentId && run.failureReason !== 'reassigned';
  return isCurrent ? run : undefined;
}

/** Undefined unless one of the user's agents has the task. An assignment that has not synced is `queued`. */
export function selectRunState(state: WorkspaceState, task: Task): AgentRun['state'] | undefined {
  return (
    selectAgent(state, task.assigneeAgentId) && (selectTaskRun(state, task)?.state ?? 'queued')
  );
}

/** Most recently changed first, including completed tasks. */
export function selectAgentTasks(state: WorkspaceState, agentId: string): Task[] {
  const tasks = groupTasksByAgentId(state.records.task).get(agentId) ?? [];
  return tasks.filter(task => selectTask(state, task.id));
}

/** The open tasks whose run waits for a reply. */
export function selectTasksNeedingInput(state: WorkspaceState): Task[] {
  return listPausedRuns(state.records.agentRun).flatMap(run => {
    const task = selectTask(state, run.taskId);
    return task && task.status !== 'done' && selectRunState(state, task) === 'needs_input'
      ? task
      : [];
  });
}

/** The consent categories of the knowledge items that the agent can read for `task`. */
export function selectSourceCategories(
  state: WorkspaceState,
  agentId: string,
  { projectId }: Task,
): ConsentCategory[] {
  const bases = [
    ...selectAttachedBases(state, { targetType: 'agent', targetId: agentId }),
    ...(projectId
      ? selectAttachedBases(state, { targetType: 'project', targetId: projectId })
      : []),
  ];
  const items = bases.flatMap(base => selectBaseItems(state, base.id));
  return [...new Set(items.flatMap(item => CONSENT_CATEGORIES_BY_ITEM_TYPE[item.type]))];
}
