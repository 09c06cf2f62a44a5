import { PROJECT_COLORS } from '../../../server/src/domain/project-defaults';
import type { Project } from '../../api/types';
import { compareStrings } from '../../domain/collections';
import { selectRole } from '../access';
import { memoizeLatest } from '../memoizeLatest';
import type { Tables } from '../records';
import type { WorkspaceState } from '../workspaceStore';

const listProjects = memoizeLatest((projects: Tables['project']) =>
  [...projects.values()]
    .filter(project => project.deletedAt === null)
    .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

/** Newest first, including archived and shared projects. */
export function selectProjects(state: WorkspaceState): Project[] {
  return listProjects(state.records.project);
}

export function selectProject(
  state: WorkspaceState,
  projectId: string | null | undefined,
): Project | undefined {
  const project = state.records.project.get(projectId ?? '');
  return project?.deletedAt === null ? project : undefined;
}

/** The active projects to which the user can add records. */
export function selectWritableProjects(state: WorkspaceState): Project[] {
  return selectProjects(state).filter(
    project => project.status === 'active' && selectRole(state, project) !== 'viewer',
  );
}

/** Null if the project was deleted, archived or unshared since it was chosen for a new record. */
export function selectWritableProjectId(
  state: WorkspaceState,
  projectId: string | null,
): string | null {
  return selectWritableProjects(state).some(({ id }) => id === projectId) ? projectId : null;
}

/** Also null for another user's project, because a share never covers events or recordings. */
export function selectOwnProjectId(state: WorkspaceState, projectId: string | null): string | null {
  const isOwner = selectProject(state, projectId)?.ownerId === state.userId;
  return isOwner ? selectWritableProjectId(state, projectId) : null;
}

export function selectNextProjectColor(state: WorkspaceState): Project['color'] {
  return PROJECT_COLORS[selectProjects(state).length % PROJECT_COLORS.length] ?? 'blue';
}
