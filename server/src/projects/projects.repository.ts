import { Injectable } from '@nestjs/common';
import type { SortOrder } from '../common/sort-order.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { Project, ProjectQuery } from './projects.dto.js';

const PROJECT_COLUMNS = `
  id, owner_id AS "ownerId", title, goal, color, status,
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

@Injectable()
export class ProjectsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Project[]> {
    return database.query(`SELECT ${PROJECT_COLUMNS} FROM projects WHERE id = ANY($1)`, [ids]);
  }

  findPage(
    database: Queryable,
    userId: string,
    sharedProjectIds: string[],
    query: ProjectQuery,
    order: SortOrder<Project>,
  ): Promise<Project[]> {
    return database.query(
      `SELECT ${PROJECT_COLUMNS} FROM projects
       WHERE (owner_id = $1 OR id = ANY($2)) AND deleted_at IS NULL
         AND ($3::text IS NULL OR status = $3)
         AND ($4::text IS NULL OR strpos(lower(title), lower($4)) > 0)
         AND ${order.buildCursorCondition(6)}
       ${order.buildOrderByClause()} LIMIT $5`,
      [
        userId,
        sharedProjectIds,
        query.status,
        query.titleContains,
        query.limit + 1,
        ...order.parseCursor(query.cursor),
      ],
    );
  }

  lockById(transaction: Transaction, id: string): Promise<Stored<Project> | undefined> {
    return transaction.queryOptional(
      `SELECT ${PROJECT_COLUMNS}, field_updated_at AS "fieldUpdatedAt" FROM projects WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockDeleted(transaction: Transaction, scope: PurgeScope): Promise<Project[]> {
    return transaction.query(
      `SELECT ${PROJECT_COLUMNS} FROM projects WHERE ${IS_IN_PURGE_SCOPE} FOR UPDATE`,
      [scope.deletedBefore, scope.ownerId],
    );
  }

  async saveProject(transaction: Transaction, project: Stored<Project>): Promise<void> {
    await transaction.query(
      `INSERT INTO projects (id, owner_id, title, goal, color, status, created_at, updated_at, deleted_at, field_updated_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (id) DO UPDATE SET
         title = $3, goal = $4, color = $5, status = $6, updated_at = $8, deleted_at = $9, field_updated_at = $10`,
      [
        project.id,
        project.ownerId,
        project.title,
        project.goal,
        project.color,
        project.status,
        project.createdAt,
        project.updatedAt,
        project.deletedAt,
        project.fieldUpdatedAt,
      ],
    );
  }

  async deleteByIds(transaction: Transaction, ids: string[]): Promise<void> {
    await transaction.query('DELETE FROM projects WHERE id = ANY($1)', [ids]);
  }
}
