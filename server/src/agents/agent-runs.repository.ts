import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { AgentRun, AgentRunQuery } from './agent-runs.dto.js';
import { type PendingStep, type StoredRun, toAgentRun } from './stored-run.js';

const SELECT_RUNS = `
  SELECT id, owner_id AS "ownerId", agent_id AS "agentId", task_id AS "taskId", state,
         failure_reason AS "failureReason", question, reply, result, steps,
         pending_step_id AS "pendingStepId", reservation, created_at AS "createdAt", updated_at AS "updatedAt"
  FROM agent_runs`;

/** SQL conditions that select the runs which depend on the record with id $1. */
const CONDITIONS_BY_DEPENDENCY = {
  agent: 'agent_id = $1',
  task: 'task_id = $1',
  parentTask: 'task_id IN (SELECT id FROM tasks WHERE parent_task_id = $1)',
  project: 'task_id IN (SELECT id FROM tasks WHERE project_id = $1)',
  owner: 'owner_id = $1',
  taskOwner: 'task_id IN (SELECT id FROM tasks WHERE tasks.owner_id = $1)',
};
export type RunDependency = keyof typeof CONDITIONS_BY_DEPENDENCY;

@Injectable()
export class AgentRunsRepository {
  async findByIds(database: Queryable, ids: string[]): Promise<AgentRun[]> {
    const runs = await database.query<StoredRun>(`${SELECT_RUNS} WHERE id = ANY($1)`, [ids]);
    return runs.map(toAgentRun);
  }

  async findPage(database: Queryable, userId: string, query: AgentRunQuery): Promise<AgentRun[]> {
    const runs = await database.query<StoredRun>(
      `${SELECT_RUNS}
       WHERE owner_id = $1
         AND agent_id IN (SELECT id FROM agents WHERE agents.owner_id = $1 AND deleted_at IS NULL)
         AND ($2::uuid IS NULL OR agent_id = $2)
         AND ($3::uuid IS NULL OR task_id = $3)
         AND ($4::uuid IS NULL OR id > $4)
       ORDER BY id LIMIT $5`,
      [userId, query.agentId, query.taskId, query.cursor, query.limit + 1],
    );
    return runs.map(toAgentRun);
  }

  /** Run ids are UUIDv7 values, so they sort by creation time. */
  async hasLaterRun(database: Queryable, { id, taskId }: StoredRun): Promise<boolean> {
    const rows = await database.query('SELECT 1 FROM agent_runs WHERE task_id = $1 AND id > $2', [
      taskId,
      id,
    ]);
    return rows.length > 0;
  }

  async isStepPending(database: Queryable, { id, pendingStepId }: PendingStep): Promise<boolean> {
    const rows = await database.query(
      'SELECT 1 FROM agent_runs WHERE id = $1 AND pending_step_id = $2',
      [id, pendingStepId],
    );
    return rows.length > 0;
  }

  lockById(transaction: Transaction, id: string): Promise<StoredRun | undefined> {
    return transaction.queryOptional(`${SELECT_RUNS} WHERE id = $1 FOR UPDATE`, [id]);
  }

  lockActive(
    transaction: Transaction,
    dependency: RunDependency,
    id: string,
  ): Promise<StoredRun[]> {
    return transaction.query(
      `${SELECT_RUNS}
       WHERE state IN ('queued', 'running', 'needs_input') AND ${CONDITIONS_BY_DEPENDENCY[dependency]}
       ORDER BY id FOR UPDATE`,
      [id],
    );
  }

  lockPendingSince(transaction: Transaction, cutoff: Date): Promise<StoredRun[]> {
    return transaction.query(
      `${SELECT_RUNS} WHERE pending_step_id IS NOT NULL AND updated_at < $1 FOR UPDATE SKIP LOCKED`,
      [cutoff],
    );
  }

  async saveRun(transaction: Transaction, run: StoredRun): Promise<void> {
    await transaction.query(
      `INSERT INTO agent_runs (
         id, owner_id, agent_id, task_id, created_at, state, failure_reason, question, reply, result,
         steps, pending_step_id, reservation, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       ON CONFLICT (id) DO UPDATE SET
         state = $6, failure_reason = $7, question = $8, reply = $9, result = $10, steps = $11,
         pending_step_id = $12, reservation = $13, updated_at = $14`,
      [
        run.id,
        run.ownerId,
        run.agentId,
        run.taskId,
        run.createdAt,
        run.state,
        run.failureReason,
        run.question,
        run.reply,
        run.result,
        JSON.stringify(run.steps),
        run.pendingStepId,
        run.reservation,
        run.updatedAt,
      ],
    );
  }

  purgeByAgentIds(transaction: Transaction, agentIds: string[]): Promise<PurgedRecord[]> {
    return transaction.query(
      'DELETE FROM agent_runs WHERE agent_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [agentIds],
    );
  }

  purgeByTaskIds(transaction: Transaction, taskIds: string[]): Promise<PurgedRecord[]> {
    return transaction.query(
      'DELETE FROM agent_runs WHERE task_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [taskIds],
    );
  }
}
