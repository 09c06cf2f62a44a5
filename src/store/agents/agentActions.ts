import { v4 as createUuid } from 'uuid';
import { setBaseAttached } from '../knowledge/knowledgeActions';
import { buildCreate, buildUpdate, enqueueChanges } from '../mutations';
import type { WorkspaceStore } from '../workspaceStore';

export interface AgentDraft {
  name: string;
  instructions: string;
  baseIds: string[];
}

export function createAgent(store: WorkspaceStore, { baseIds, ...fields }: AgentDraft): string {
  const agentId = createUuid();
  enqueueChanges(store, [buildCreate('agent', agentId, fields)]);
  updateAttachments(store, agentId, baseIds, []);
  return agentId;
}

/** Writes only what differs from `initialDraft`, so that another device's edits of the rest survive. */
export function updateAgent(
  store: WorkspaceStore,
  agentId: string,
  { name, instructions, baseIds }: AgentDraft,
  initialDraft: AgentDraft,
): void {
  enqueueChanges(store, [
    buildUpdate('agent', agentId, {
      ...(name !== initialDraft.name && { name }),
      ...(instructions !== initialDraft.instructions && { instructions }),
    }),
  ]);
  updateAttachments(store, agentId, baseIds, initialDraft.baseIds);
}

function updateAttachments(
  store: WorkspaceStore,
  targetId: string,
  baseIds: string[],
  initialBaseIds: string[],
): void {
  for (const baseId of [...baseIds, ...initialBaseIds]) {
    const isAttached = baseIds.includes(baseId);
    if (isAttached !== initialBaseIds.includes(baseId)) {
      setBaseAttached(store, baseId, { targetType: 'agent', targetId }, isAttached);
    }
  }
}
