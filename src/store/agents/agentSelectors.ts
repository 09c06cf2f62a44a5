import type { Schemas } from '../../api/types';
import { compareStrings } from '../../domain/collections';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

export type Agent = Schemas['Agent'];

const listAgents = memoizeLatest((agents: Tables['agent']) =>
  [...agents.values()]
    .filter(agent => agent.deletedAt === null)
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt)),
);

/** Oldest first. */
export function selectAgents(state: WorkspaceState): Agent[] {
  return listAgents(state.records.agent);
}

/** Undefined for a deleted agent and for another user's. */
export function selectAgent(
  state: WorkspaceState,
  agentId: string | null | undefined,
): Agent | undefined {
  const agent = state.records.agent.get(agentId ?? '');
  return agent?.deletedAt === null ? agent : undefined;
}
