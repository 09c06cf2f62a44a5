import { v4 as createUuid } from 'uuid';
import { PROJECT_DEFAULTS } from '../../../server/src/domain/project-defaults';
import {
  buildCreate,
  buildUpdate,
  enqueueChanges,
  type Fields,
  type UpdateOptions,
} from '../mutations';
import { buildTaskCreates, type NewTask } from '../tasks/taskActions';
import type { WorkspaceStore } from '../workspaceStore';
import { selectNextProjectColor } from './projectSelectors';

/** Creates a project together with `tasks` and returns its id. */
export function createProject(
  store: WorkspaceStore,
  fields: Omit<Fields<'project'>, 'deletedAt'>,
  tasks: NewTask[] = [],
): string {
  const projectId = createUuid();
  enqueueChanges(store, [
    buildCreate('project', projectId, {
      ...PROJECT_DEFAULTS,
      color: selectNextProjectColor(store.getState()),
      ...fields,
    }),
    ...buildTaskCreates(tasks.map(task => ({ ...task, projectId }))),
  ]);
  return projectId;
}

export function updateProject(
  store: WorkspaceStore,
  projectId: string,
  fields: Fields<'project'>,
  options?: UpdateOptions<'project'>,
): void {
  enqueueChanges(store, [buildUpdate('project', projectId, fields, options)]);
}
