import { Injectable } from '@nestjs/common';
import { type Access, AccessService } from '../access/access.service.js';
import { ApiError, createNotFoundError } from '../common/api-error.js';
import { DomainEvents, OnDomainEvent } from '../common/domain-events.js';
import { buildPage, type Page } from '../common/pagination.js';
import { ID_ORDER, type SortOrder } from '../common/sort-order.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { TASK_FIELD_GROUPS } from '../domain/field-groups.js';
import type { Role } from '../domain/roles.js';
import { TASK_DEFAULTS } from '../domain/task-defaults.js';
import { ProjectsPurgingEvent } from '../projects/projects.events.js';
import { mergeFields, omitFieldStamps, type Stored } from '../records/merge-fields.js';
import { PurgeRequestedEvent } from '../records/purge-scope.js';
import {
  buildNewRecordMetadata,
  changesField,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { type PurgedRecord, recordPurge } from '../records/tombstones.js';
import { TaskWriter } from './task-writer.js';
import type { Task, TaskFields, TaskQuery } from './tasks.dto.js';
import { TasksPurgedEvent } from './tasks.events.js';
import { TasksRepository } from './tasks.repository.js';

@Injectable()
export class TasksService {
  constructor(
    private readonly database: Database,
    private readonly repository: TasksRepository,
    private readonly writer: TaskWriter,
    private readonly accessService: AccessService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async listTasks(
    userId: string,
    query: TaskQuery,
    order: SortOrder<Task> = ID_ORDER,
  ): Promise<Page<Task>> {
    const sharedProjectIds = await this.accessService.listSharedItemIds(
      this.database,
      userId,
      'project',
    );
    return buildPage(
      await this.repository.findPage(this.database, userId, sharedProjectIds, query, order),
      query.limit,
      order,
    );
  }

  /** Returns a task that is not deleted and on which `userId` has at least `minimumRole`. */
  async requireLiveTask(
    database: Queryable,
    userId: string,
    taskId: string,
    minimumRole: Role,
  ): Promise<Task> {
    const task = await this.repository.findLiveById(database, taskId);
    if (!task) {
      throw createNotFoundError();
    }
    await this.accessService.requireRole(database, userId, task, minimumRole);
    return task;
  }

  async upsertTask(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<TaskFields>,
  ): Promise<Task> {
    const previousTask = await lockWriteTarget(transaction, this.repository, write);
    const previousAccess =
      previousTask && (await this.authorizeUpdate(transaction, userId, previousTask, write));

    const task = mergeFields(previousTask ?? buildNewTask(write, userId), write, TASK_FIELD_GROUPS);
    validateSchedule(task);
    const isReparented =
      task.parentTaskId !== previousTask?.parentTaskId || task.projectId !== previousTask.projectId;
    if (task.parentTaskId !== null && isReparented) {
      task.projectId = (
        await this.lockParent(transaction, userId, task.id, task.parentTaskId)
      ).projectId;
    }
    const access =
      previousAccess && task.projectId === previousTask.projectId
        ? previousAccess
        : await this.authorizeMove(transaction, userId, task.projectId, previousAccess);
    task.ownerId = access.ownerId;
    task.completedAt = task.status === 'done' ? (task.completedAt ?? write.updatedAt) : null;

    await this.writer.saveWithEffects(
      {
        transaction,
        actorId: userId,
        previousMemberIds: previousAccess?.memberIds ?? [],
        memberIds: access.memberIds,
      },
      task,
      previousTask,
    );
    return omitFieldStamps(task);
  }

  @OnDomainEvent(PurgeRequestedEvent)
  async purgeTasks(transaction: Transaction, { scope }: PurgeRequestedEvent): Promise<void> {
    await this.recordTaskPurge(transaction, await this.repository.purgeDeleted(transaction, scope));
  }

  @OnDomainEvent(ProjectsPurgingEvent)
  async purgeProjectTasks(
    transaction: Transaction,
    { projectIds }: ProjectsPurgingEvent,
  ): Promise<void> {
    await this.recordTaskPurge(
      transaction,
      await this.repository.purgeByProjectIds(transaction, projectIds),
    );
  }

  private async recordTaskPurge(transaction: Transaction, tasks: PurgedRecord[]): Promise<void> {
    await recordPurge(transaction, 'task', tasks);
    await this.domainEvents.publishEvent(
      transaction,
      new TasksPurgedEvent(tasks.map(task => task.id)),
    );
  }

  private authorizeUpdate(
    transaction: Transaction,
    userId: string,
    task: Task,
    write: RecordWrite<TaskFields>,
  ): Promise<Access> {
    const minimumRole = changesField(write, task, ['deletedAt']) ? 'owner' : 'editor';
    return this.accessService.requireRole(transaction, userId, task, minimumRole);
  }

  /** `previousAccess` is undefined for a new task. */
  private authorizeMove(
    transaction: Transaction,
    userId: string,
    projectId: string | null,
    previousAccess?: Access,
  ): Promise<Access> {
    if (previousAccess && previousAccess.role !== 'owner') {
      throw new ApiError('forbidden', 'Only the owner can change projectId');
    }
    return this.accessService.requireDestination(transaction, userId, projectId);
  }

  private async lockParent(
    transaction: Transaction,
    userId: string,
    taskId: string,
    parentTaskId: string,
  ): Promise<Task> {
    await this.repository.lockById(transaction, parentTaskId);
    const parent = await this.requireLiveTask(transaction, userId, parentTaskId, 'editor');
    const subtasks = await this.repository.lockSubtasks(transaction, taskId);
    if (parent.id === taskId || parent.parentTaskId !== null || subtasks.length > 0) {
      throw new ApiError(
        'validation_failed',
        `parentTaskId ${parentTaskId} would nest subtasks deeper than one level`,
      );
    }
    return parent;
  }
}

function buildNewTask(write: RecordWrite<TaskFields>, userId: string): Stored<Task> {
  // The creation time as sortOrder appends the task to its list without reading the list.
  return {
    ...TASK_DEFAULTS,
    ...buildNewRecordMetadata(write, userId),
    completedAt: null,
    sortOrder: Date.parse(write.updatedAt),
  };
}

function validateSchedule({ dueDate, dueTime, repeatRule, parentTaskId }: Task): void {
  if (dueDate === null && (dueTime !== null || repeatRule !== null)) {
    throw new ApiError(
      'validation_failed',
      'dueTime and repeatRule must be null when dueDate is null',
    );
  }
  if (parentTaskId !== null && repeatRule !== null) {
    throw new ApiError(
      'validation_failed',
      'repeatRule must be null on a subtask, which repeats with its parent',
    );
  }
}
