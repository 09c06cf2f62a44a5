import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../../common/api-error.js';
import type { Page } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { Transaction } from '../../database/transaction.js';
import { buildWrite, type RecordWrite } from '../../records/record-write.js';
import { COMPLETION_ORDER, DUE_ORDER } from '../../tasks/task-orders.js';
import type { Task, TaskFields } from '../../tasks/tasks.dto.js';
import { TasksRepository } from '../../tasks/tasks.repository.js';
import { TasksService } from '../../tasks/tasks.service.js';
import { defineTool, type McpTool } from '../define-tool.js';
import { fitPage, getTextPart } from './paging.js';
import {
  CREATE_TASK,
  type CreateTaskInput,
  LIST_TASKS,
  type ListTasksInput,
  type TaskItem,
  taskItemSchema,
  UPDATE_TASK,
  type UpdateTaskInput,
} from './task-tools.dto.js';

@Injectable()
export class TaskTools {
  constructor(
    private readonly database: Database,
    private readonly tasksService: TasksService,
    private readonly tasksRepository: TasksRepository,
  ) {}

  defineTools(): McpTool[] {
    return [
      defineTool(LIST_TASKS, (user, input) => this.listTasks(user.id, input)),
      defineTool(CREATE_TASK, (user, input) => this.createTask(user.id, input)),
      defineTool(UPDATE_TASK, (user, input) => this.updateTask(user.id, input)),
    ];
  }

  private async listTasks(
    userId: string,
    { id, textOffset, ...query }: ListTasksInput,
  ): Promise<Page<TaskItem>> {
    if (id) {
      const task = await this.tasksService.requireLiveTask(this.database, userId, id, 'viewer');
      return { items: [toTaskItem(task, textOffset)], nextCursor: null };
    }
    const order = query.status === 'done' ? COMPLETION_ORDER : DUE_ORDER;
    return fitPage(await this.tasksService.listTasks(userId, query, order), toTaskItem, order);
  }

  private createTask(userId: string, fields: CreateTaskInput): Promise<{ task: TaskItem }> {
    return this.database.runTransaction(transaction =>
      this.saveTask(transaction, userId, buildWrite(randomUUID(), fields)),
    );
  }

  private updateTask(
    userId: string,
    { id, completeSubtasks, ...fields }: UpdateTaskInput,
  ): Promise<{ task: TaskItem }> {
    if (Object.keys(fields).length === 0) {
      throw new ApiError(
        'validation_failed',
        'At least one field to change is required, such as status',
      );
    }
    return this.database.runTransaction(async transaction => {
      // The lock prevents a subtask from being added between the check and the write.
      await this.tasksRepository.lockById(transaction, id);
      const task = await this.tasksService.requireLiveTask(transaction, userId, id, 'editor');
      if (fields.status === 'done' && task.status !== 'done' && !completeSubtasks) {
        await this.requireNoOpenSubtasks(transaction, id);
      }
      return this.saveTask(transaction, userId, buildWrite(id, fields, { isUpdate: true }));
    });
  }

  private async requireNoOpenSubtasks(transaction: Transaction, taskId: string): Promise<void> {
    const subtasks = await this.tasksRepository.findLiveSubtasks(transaction, taskId);
    const openCount = subtasks.filter(subtask => subtask.status !== 'done').length;
    if (openCount > 0) {
      throw new ApiError(
        'invalid_state',
        `The task has ${openCount} open subtask(s). If the user wants them completed too, repeat the call with completeSubtasks: true`,
      );
    }
  }

  private async saveTask(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<TaskFields>,
  ): Promise<{ task: TaskItem }> {
    const task = await this.tasksService.upsertTask(transaction, userId, write);
    // The service overrides the projectId of a subtask, which a model would report as a successful move.
    if (write.fields.projectId !== undefined && write.fields.projectId !== task.projectId) {
      throw new ApiError(
        'validation_failed',
        "A subtask stays in its parent's project. Omit projectId, or set parentTaskId to null",
      );
    }
    return { task: toTaskItem(task) };
  }
}

function toTaskItem(task: Task, textOffset?: number): TaskItem {
  const { text, nextTextOffset } = getTextPart(task.notes ?? '', textOffset);
  return taskItemSchema.parse({ ...task, notes: task.notes && text, nextTextOffset });
}
