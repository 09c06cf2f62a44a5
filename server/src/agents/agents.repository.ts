import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { Task } from '../tasks/tasks.dto.js';
import type { Agent } from './agents.dto.js';

const AGENT_COLUMNS = `
  id, owner_id AS "ownerId", name, instructions,
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

@Injectable()
export class AgentsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Agent[]> {
    return database.query(`SELECT ${AGENT_COLUMNS} FROM agents WHERE id = ANY($1)`, [ids]);
  }

  findLiveById(database: Queryable, id: string): Promise<Agent | undefined> {
    return database.queryOptional(
      `SELECT ${AGENT_COLUMNS} FROM agents WHERE id = $1 AND deleted_at IS NULL`,
      [id],
    );
  }

  findPage(database: Queryable, userId: string, query: PageQuery): Promise<Agent[]> {
    return database.query(
      `SELECT ${AGENT_COLUMNS} FROM agents
       WHERE owner_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [userId, query.cursor, query.limit + 1],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<Agent> | undefined> {
    return transaction.queryOptional(
      `SELECT ${AGENT_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM agents WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<Agent[]> {
    return transaction.query(
      `SELECT ${AGENT_COLUMNS} FROM agents WHERE ${IS_IN_PURGE_SCOPE} FOR UPDATE`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  async saveAgent(transaction: Transaction, agent: Stored<Agent>): Promise<void> {
    await transaction.query(
      `INSERT INTO agents (id, owner_id, name, instructions, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (id) DO UPDATE SET
         name = $3, instructions = $4, updated_at = $6, deleted_at = $7, field_updated_at = $8`,
      [
        agent.id,
        agent.ownerId,
        agent.name,
        agent.instructions,
        agent.createdAt,
        agent.updatedAt,
        agent.deletedAt,
        agent.fieldUpdatedAt,
      ],
    );
  }

  async deleteByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM agents WHERE id = ANY($1)', [ids]);
  }

  /** Unassigns and returns the tasks whose agent no longer exists, or belongs to a user who cannot edit them. */
  clearInvalidAssignees(
    transaction: Transaction,
    projectId?: string,
  ): Promise<Pick<Task, 'id' | 'ownerId' | 'projectId'>[]> {
    return transaction.query(
      `UPDATE tasks SET assignee_agent_id = NULL
       WHERE assignee_agent_id IS NOT NULL AND ($1::uuid IS NULL OR project_id = $1)
         AND NOT EXISTS (
           SELECT FROM agents
           WHERE agents.id = assignee_agent_id AND (agents.owner_id = tasks.owner_id OR agents.owner_id IN (
             SELECT user_id FROM shares WHERE item_type = 'project' AND item_id = tasks.project_id AND role = 'editor')))
       RETURNING id, owner_id AS "ownerId", project_id AS "projectId"`,
      [projectId],
    );
  }
}
