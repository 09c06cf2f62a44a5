import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import { MAX_PLAN_TASK_COUNT } from '../domain/planning.js';
import type { Task } from '../tasks/tasks.dto.js';
import { IS_TASK_LIVE } from '../tasks/tasks.repository.js';

export interface PlanCandidate extends Pick<
  Task,
  'id' | 'ownerId' | 'title' | 'priority' | 'dueDate' | 'dueTime' | 'estimateMin'
> {
  /** Due, overdue, in progress or already planned: it is scheduled even if the model omits it. */
  isRequired: boolean;
}

@Injectable()
export class PlanTasksRepository {
  async findLiveIds(
    database: Queryable,
    userId: string,
    sharedProjectIds: string[],
    ids: string[],
  ): Promise<string[]> {
    const tasks = await database.query<{ id: string }>(
      `SELECT id FROM tasks WHERE id = ANY($3) AND (owner_id = $1 OR project_id = ANY($2)) AND ${IS_TASK_LIVE}`,
      [userId, sharedProjectIds, ids],
    );
    return tasks.map(task => task.id);
  }

  /** The open tasks that can be planned on `date`: first `plannedTaskIds` in that order, then the most urgent. */
  findCandidates(
    database: Queryable,
    userId: string,
    date: string,
    plannedTaskIds: string[],
  ): Promise<PlanCandidate[]> {
    return database.query(
      `SELECT id, owner_id AS "ownerId", title, priority, due_date AS "dueDate", due_time AS "dueTime",
         estimate_min AS "estimateMin",
         (id = ANY($3::uuid[]) OR status = 'in_progress' OR due_date <= $2) IS TRUE AS "isRequired"
       FROM tasks
       WHERE (owner_id = $1 OR project_id = ANY(ARRAY(
           SELECT item_id FROM shares WHERE user_id = $1 AND item_type = 'project' AND role = 'editor')))
         AND ${IS_TASK_LIVE} AND status <> 'done'
         AND (id = ANY($3) OR NOT EXISTS (
           SELECT FROM agents WHERE agents.id = tasks.assignee_agent_id AND agents.deleted_at IS NULL))
         AND NOT EXISTS (SELECT FROM projects WHERE projects.id = tasks.project_id AND projects.status = 'archived')
         AND (id = ANY($3) OR status = 'in_progress' OR due_date <= $2
              OR (parent_task_id IS NULL AND repeat_rule IS NULL))
       ORDER BY array_position($3, id), "isRequired" DESC, priority DESC, due_date, due_time, sort_order, id
       LIMIT $4`,
      [userId, date, plannedTaskIds, MAX_PLAN_TASK_COUNT],
    );
  }
}
