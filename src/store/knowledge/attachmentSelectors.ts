import type { AttachmentTargetType } from '../../../server/src/domain/knowledge';
import type { KnowledgeBase, Project } from '../../api/types';
import { groupByKey } from '../../domain/collections';
import { type Agent, selectAgents } from '../agents/agentSelectors';
import { memoizeLatest } from '../memoizeLatest';
import { selectProjects } from '../projects/projectSelectors';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';
import { selectBases } from './knowledgeSelectors';

export interface AttachmentTarget {
  targetType: AttachmentTargetType;
  targetId: string;
}

interface NamedTarget extends AttachmentTarget {
  name: string;
}

const listTargets = memoizeLatest((projects: Project[], agents: Agent[], userId: string) => [
  ...projects
    .filter(project => project.ownerId === userId)
    .map(({ id, title }): NamedTarget => ({ targetType: 'project', targetId: id, name: title })),
  ...agents.map(({ id, name }): NamedTarget => ({ targetType: 'agent', targetId: id, name })),
]);

const groupAttachmentsByBaseId = memoizeLatest((attachments: Tables['knowledgeAttachment']) =>
  groupByKey(attachments.values(), attachment => attachment.baseId),
);

/** Everything that the user can attach a base to. A target keeps its identity while it is unchanged. */
export function selectAttachmentTargets(state: WorkspaceState): NamedTarget[] {
  return listTargets(selectProjects(state), selectAgents(state), state.userId);
}

export function selectBaseTargets(state: WorkspaceState, baseId: string): NamedTarget[] {
  return selectAttachmentTargets(state).filter(target => selectIsAttached(state, baseId, target));
}

export function selectAttachedBases(
  state: WorkspaceState,
  target: AttachmentTarget,
): KnowledgeBase[] {
  return selectBases(state).filter(base => selectIsAttached(state, base.id, target));
}

function selectIsAttached(
  { records }: WorkspaceState,
  baseId: string,
  { targetId }: AttachmentTarget,
): boolean {
  const attachments = groupAttachmentsByBaseId(records.knowledgeAttachment).get(baseId) ?? [];
  return attachments.some(
    attachment => attachment.targetId === targetId && attachment.deletedAt === null,
  );
}
