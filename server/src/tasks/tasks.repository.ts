import { Injectable } from '@nestjs/common';
import type { SortOrder } from '../common/sort-order.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { PurgedRecord } from '../records/tombstones.js';
import { SORTABLE_DUE_DATE } from './task-orders.js';
import type { Task, TaskQuery } from './tasks.dto.js';

const TASK_COLUMNS = `
  id, owner_id AS "ownerId", project_id AS "projectId", parent_task_id AS "parentTaskId", title, notes,
  status, priority, due_date AS "dueDate", due_time AS "dueTime", repeat_rule AS "repeatRule",
  estimate_min AS "estimateMin", reminder_min AS "reminderMin", sort_order AS "sortOrder",
  assignee_agent_id AS "assigneeAgentId", completed_at AS "completedAt",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

const STORED_TASK_COLUMNS = `${TASK_COLUMNS}, field_updated_at AS "fieldUpdatedAt"`;

/** SQL condition on `tasks`: neither the task, its parent nor its project is deleted. */
export const IS_TASK_LIVE = `(
  tasks.deleted_at IS NULL
  AND NOT EXISTS (SELECT FROM tasks AS parent WHERE parent.id = tasks.parent_task_id AND parent.deleted_at IS NOT NULL)
  AND NOT EXISTS (SELECT FROM projects WHERE projects.id = tasks.project_id AND projects.deleted_at IS NOT NULL))`;

@Injectable()
export class TasksRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Task[]> {
    return database.query(`SELECT ${TASK_COLUMNS} FROM tasks WHERE id = ANY($1)`, [ids]);
  }

  findLiveById(database: Queryable, id: string): Promise<Task | undefined> {
    return database.queryOptional(
      `SELECT ${TASK_COLUMNS} FROM tasks WHERE id = $1 AND ${IS_TASK_LIVE}`,
      [id],
    );
  }

  findLiveSubtasks(database: Queryable, parentTaskId: string): Promise<Task[]> {
    return database.query(
      `SELECT ${TASK_COLUMNS} FROM tasks WHERE parent_task_id = $1 AND deleted_at IS NULL ORDER BY sort_order`,
      [parentTaskId],
    );
  }

  findPage(
    database: Queryable,
    userId: string,
    sharedProjectIds: string[],
    query: TaskQuery,
    order: SortOrder<Task>,
  ): Promise<Task[]> {
    const statuses =
      query.status === 'open' ? ['todo', 'in_progress'] : query.status && [query.status];
    const buildSelect = (accessCondition: string): string => `
      SELECT * FROM tasks
      WHERE ${accessCondition} AND ${IS_TASK_LIVE}
        AND ($3::uuid IS NULL OR project_id = $3)
        AND ($4::text[] IS NULL OR status = ANY($4))
        AND ($5::date IS NULL OR (${SORTABLE_DUE_DATE} >= $5 AND ${SORTABLE_DUE_DATE} < 'infinity'))
        AND ($6::date IS NULL OR ${SORTABLE_DUE_DATE} <= $6)
        AND ${order.buildCursorCondition(8)}
      ${order.buildOrderByClause()} LIMIT $7`;
    // With OR instead of UNION ALL, no index on owner_id could supply the order.
    // The cardinality check lets the planner drop the second branch when nothing is shared.
    return database.query(
      `SELECT ${TASK_COLUMNS} FROM (
         (${buildSelect('owner_id = $1')})
         UNION ALL (${buildSelect('project_id = ANY($2) AND cardinality($2) > 0')})
       ) AS tasks ${order.buildOrderByClause()} LIMIT $7`,
      [
        userId,
        sharedProjectIds,
        query.projectId,
        statuses,
        query.dueFrom,
        query.dueTo,
        query.limit + 1,
        ...order.parseCursor(query.cursor),
      ],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<Task> | undefined> {
    return transaction.queryOptional(
      `SELECT ${STORED_TASK_COLUMNS} FROM tasks WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockSubtasks(transaction: Transaction, parentTaskId: string): Promise<Stored<Task>[]> {
    return transaction.query(
      `SELECT ${STORED_TASK_COLUMNS} FROM tasks WHERE parent_task_id = $1 ORDER BY id FOR NO KEY UPDATE`,
      [parentTaskId],
    );
  }

  async saveTask(transaction: Transaction, task: Stored<Task>): Promise<void> {
    await transaction.query(
      `INSERT INTO tasks (
         id, owner_id, project_id, parent_task_id, title, notes, status, priority, due_date, due_time,
         repeat_rule, estimate_min, reminder_min, sort_order, assignee_agent_id, completed_at,
         created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20)
       ON CONFLICT (id) DO UPDATE SET
         owner_id = $2, project_id = $3, parent_task_id = $4, title = $5, notes = $6, status = $7,
         priority = $8, due_date = $9, due_time = $10, repeat_rule = $11, estimate_min = $12,
         reminder_min = $13, sort_order = $14, assignee_agent_id = $15, completed_at = $16,
         updated_at = $18, deleted_at = $19, field_updated_at = $20`,
      [
        task.id,
        task.ownerId,
        task.projectId,
        task.parentTaskId,
        task.title,
        task.notes,
        task.status,
        task.priority,
        task.dueDate,
        task.dueTime,
        task.repeatRule,
        task.estimateMin,
        task.reminderMin,
        task.sortOrder,
        task.assigneeAgentId,
        task.completedAt,
        task.createdAt,
        task.updatedAt,
        task.deletedAt,
        task.fieldUpdatedAt,
      ],
    );
  }

  /** Also deletes the task's subtasks. */
  async deleteById(transaction: Transaction, id: string): Promise<void> {
    await transaction.query('DELETE FROM tasks WHERE id = $1', [id]);
  }

  purgeDeleted(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM tasks
       WHERE ${IS_IN_PURGE_SCOPE} OR parent_task_id = ANY(ARRAY(SELECT id FROM tasks WHERE ${IS_IN_PURGE_SCOPE}))
       RETURNING id, owner_id AS "ownerId"`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  purgeByProjectIds(transaction: Transaction, projectIds: string[]): Promise<PurgedRecord[]> {
    return transaction.query(
      'DELETE FROM tasks WHERE project_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [projectIds],
    );
  }
}
