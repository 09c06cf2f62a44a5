import { Injectable } from '@nestjs/common';
import { DomainEvents } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { buildSuccessorTasks, getSuccessorId } from '../domain/repeats.js';
import { mergeFields, type Stored } from '../records/merge-fields.js';
import { hasTombstone } from '../records/tombstones.js';
import type { Task } from './tasks.dto.js';
import { TaskSavedEvent } from './tasks.events.js';
import { TasksRepository } from './tasks.repository.js';

/** An authorized write: who makes it, and who can read the task before and after it. */
interface TaskWriteContext {
  transaction: Transaction;
  actorId: string;
  previousMemberIds: string[];
  memberIds: string[];
}

/** Saves a validated task together with its effects on subtasks and on the next instance of a repeat. */
@Injectable()
export class TaskWriter {
  constructor(
    private readonly repository: TasksRepository,
    private readonly domainEvents: DomainEvents,
  ) {}

  async saveWithEffects(
    context: TaskWriteContext,
    task: Stored<Task>,
    previousTask?: Task,
  ): Promise<void> {
    await this.saveTask(context, task, previousTask);
    if (previousTask && task.projectId !== previousTask.projectId) {
      await this.moveSubtasks(context, task);
    }
    if (task.completedAt !== null && previousTask?.status !== 'done') {
      const subtasks = await this.repository.lockSubtasks(context.transaction, task.id);
      await this.completeSubtasks(context, subtasks, task.completedAt);
      await this.createSuccessor(context, task, subtasks, task.completedAt);
    }
    if (task.status !== 'done' && previousTask?.status === 'done') {
      await this.removeUneditedSuccessor(context, previousTask);
    }
  }

  private async saveTask(
    context: TaskWriteContext,
    task: Stored<Task>,
    previousTask?: Task,
  ): Promise<void> {
    const { transaction } = context;
    await this.repository.saveTask(transaction, task);
    if (previousTask) {
      transaction.recordRemoval('task', task.id, context.previousMemberIds);
    }
    transaction.recordChange('task', task.id, context.memberIds);
    await this.domainEvents.publishEvent(
      transaction,
      new TaskSavedEvent(task, previousTask, context.actorId),
    );
  }

  private async moveSubtasks(context: TaskWriteContext, parent: Task): Promise<void> {
    for (const subtask of await this.repository.lockSubtasks(context.transaction, parent.id)) {
      await this.saveTask(
        context,
        { ...subtask, projectId: parent.projectId, ownerId: parent.ownerId },
        subtask,
      );
    }
  }

  private async completeSubtasks(
    context: TaskWriteContext,
    subtasks: Stored<Task>[],
    completedAt: string,
  ): Promise<void> {
    for (const subtask of subtasks.filter(
      ({ status, deletedAt }) => status !== 'done' && deletedAt === null,
    )) {
      // A subtask that was added or reopened after the completion stays open.
      const merged = mergeFields(subtask, { fields: { status: 'done' }, updatedAt: completedAt });
      if (merged.status === 'done' && subtask.createdAt <= completedAt) {
        await this.saveTask(context, { ...merged, completedAt }, subtask);
      }
    }
  }

  private async createSuccessor(
    context: TaskWriteContext,
    task: Task,
    subtasks: Task[],
    completedAt: string,
  ): Promise<void> {
    const { transaction } = context;
    const successorId = getSuccessorId(task.id);
    if (
      task.repeatRule === null ||
      (await this.repository.lockById(transaction, successorId)) ||
      (await hasTombstone(transaction, successorId))
    ) {
      return;
    }
    for (const copy of buildSuccessorTasks(task, subtasks, completedAt)) {
      // A subtask that once had another parent may already have been copied under this id.
      if (!(await this.repository.lockById(transaction, copy.id))) {
        await this.saveTask(context, { ...copy, fieldUpdatedAt: {} });
      }
    }
  }

  private async removeUneditedSuccessor(context: TaskWriteContext, task: Task): Promise<void> {
    const { transaction } = context;
    const successor = await this.repository.lockById(transaction, getSuccessorId(task.id));
    // The actor's access to `task` covers the successor only while both are in the same project.
    if (successor?.ownerId !== task.ownerId || successor.projectId !== task.projectId) {
      return;
    }
    const copies = [successor, ...(await this.repository.lockSubtasks(transaction, successor.id))];
    if (copies.every(copy => Object.keys(copy.fieldUpdatedAt).length === 0)) {
      await this.repository.deleteById(transaction, successor.id);
      copies.forEach(copy => transaction.recordRemoval('task', copy.id, context.previousMemberIds));
    }
  }
}
