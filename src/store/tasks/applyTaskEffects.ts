import { buildSuccessorTasks, getSuccessorId } from '../../../server/src/domain/repeats';
import type { Task } from '../../api/types';
import type { TablesDraft } from '../records';

/** Mirrors what the server derives from a task write. These effects are shown but never queued. */
export function applyTaskEffects(
  draft: TablesDraft,
  taskId: string,
  previousTask: Task | undefined,
): void {
  const writtenTask = draft.tables.task.get(taskId);
  if (!writtenTask) {
    return;
  }
  const task = {
    ...writtenTask,
    ownerId: draft.tables.project.get(writtenTask.projectId ?? '')?.ownerId ?? writtenTask.ownerId,
    completedAt:
      writtenTask.status === 'done' ? (previousTask?.completedAt ?? writtenTask.updatedAt) : null,
  };
  draft.setRecord('task', taskId, task);

  if (previousTask && task.projectId !== previousTask.projectId) {
    for (const subtask of findSubtasks(draft, taskId)) {
      draft.setRecord('task', subtask.id, {
        ...subtask,
        projectId: task.projectId,
        ownerId: task.ownerId,
      });
    }
  }
  if (task.status === 'done' && previousTask?.status !== 'done') {
    addSuccessor(draft, task);
  }
  if (task.status !== 'done' && previousTask?.status === 'done') {
    removeUneditedSuccessor(draft, task);
  }
}

function findSubtasks(draft: TablesDraft, parentTaskId: string): Task[] {
  return [...draft.tables.task.values()].filter(task => task.parentTaskId === parentTaskId);
}

function addSuccessor(draft: TablesDraft, task: Task): void {
  if (task.repeatRule === null || draft.tables.task.has(getSuccessorId(task.id))) {
    return;
  }
  for (const copy of buildSuccessorTasks(task, findSubtasks(draft, task.id), task.updatedAt)) {
    draft.setRecord('task', copy.id, copy);
  }
}

function removeUneditedSuccessor(draft: TablesDraft, task: Task): void {
  const successor = draft.tables.task.get(getSuccessorId(task.id));
  if (!successor) {
    return;
  }
  const copies = [successor, ...findSubtasks(draft, successor.id)];
  if (copies.every(copy => copy.updatedAt === successor.createdAt)) {
    copies.forEach(copy => draft.setRecord('task', copy.id, null));
  }
}
