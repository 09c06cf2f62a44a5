import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';

export type ShareItemType = 'project' | 'note';

interface Collaborator {
  userId: string;
  role: 'editor' | 'viewer';
}

interface ProjectOwnership {
  ownerId: string;
  deletedAt: string | null;
}

@Injectable()
export class AccessRepository {
  /** Blocks changes to the project's shares, which lock it FOR UPDATE, until the transaction ends. */
  lockProjectMembers(
    database: Queryable,
    projectId: string,
  ): Promise<ProjectOwnership | undefined> {
    return database.queryOptional(
      'SELECT owner_id AS "ownerId", deleted_at AS "deletedAt" FROM projects WHERE id = $1 FOR KEY SHARE',
      [projectId],
    );
  }

  findCollaborators(
    database: Queryable,
    projectId: string | null,
    noteId: string | null,
  ): Promise<Collaborator[]> {
    return database.query(
      `SELECT user_id AS "userId", role FROM shares
       WHERE user_id IS NOT NULL
         AND ((item_type = 'project' AND item_id = $1) OR (item_type = 'note' AND item_id = $2))`,
      [projectId, noteId],
    );
  }

  async findSharedItemIds(
    database: Queryable,
    userId: string,
    itemType: ShareItemType,
  ): Promise<string[]> {
    const shares = await database.query<{ itemId: string }>(
      'SELECT item_id AS "itemId" FROM shares WHERE user_id = $1 AND item_type = $2',
      [userId, itemType],
    );
    return shares.map(share => share.itemId);
  }
}
