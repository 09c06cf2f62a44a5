import { Injectable } from '@nestjs/common';
import type { PageQuery } from '../common/pagination.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { DailyPlan } from './daily-plans.dto.js';

const PLAN_COLUMNS = `
  id, owner_id AS "ownerId", date, blocks, constraints, created_at AS "createdAt", updated_at AS "updatedAt"`;

@Injectable()
export class DailyPlansRepository {
  findByIds(database: Queryable, ids: string[]): Promise<DailyPlan[]> {
    return database.query(`SELECT ${PLAN_COLUMNS} FROM daily_plans WHERE id = ANY($1)`, [ids]);
  }

  findPage(database: Queryable, userId: string, query: PageQuery): Promise<DailyPlan[]> {
    return database.query(
      `SELECT ${PLAN_COLUMNS} FROM daily_plans
       WHERE owner_id = $1 AND blocks <> '[]' AND ($2::uuid IS NULL OR id > $2)
       ORDER BY id LIMIT $3`,
      [userId, query.cursor, query.limit + 1],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<DailyPlan> | undefined> {
    return transaction.queryOptional(
      `SELECT ${PLAN_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM daily_plans WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  async savePlan(transaction: Transaction, plan: Stored<DailyPlan>): Promise<void> {
    await transaction.query(
      `INSERT INTO daily_plans (id, owner_id, date, blocks, constraints, created_at, updated_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (id) DO UPDATE SET blocks = $4, constraints = $5, updated_at = $7, field_updated_at = $8`,
      [
        plan.id,
        plan.ownerId,
        plan.date,
        JSON.stringify(plan.blocks),
        plan.constraints,
        plan.createdAt,
        plan.updatedAt,
        plan.fieldUpdatedAt,
      ],
    );
  }

  purgeDatedBefore(transaction: Transaction, cutoff: Date): Promise<PurgedRecord[]> {
    return transaction.query(
      'DELETE FROM daily_plans WHERE date < $1 RETURNING id, owner_id AS "ownerId"',
      [cutoff],
    );
  }
}
