import { Injectable } from '@nestjs/common';
import type { AccessScope } from '../access/access.service.js';
import type { Transaction } from '../database/transaction.js';
import type { EntityType } from '../domain/entity-types.js';
import { IS_NOTE_LIVE } from '../notes/notes.repository.js';
import type { ItemKey } from './shares.dto.js';

/** The project or note that a share names. */
export interface SharedItem extends AccessScope {
  title: string;
  isLive: boolean;
}

interface AccessChange {
  entityType: EntityType;
  entityId: string;
  isReadable: boolean;
}

const ITEM_COLUMNS = 'owner_id AS "ownerId", title';

const SELECT_ITEM: Record<ItemKey['itemType'], string> = {
  project: `SELECT ${ITEM_COLUMNS}, id AS "projectId", deleted_at IS NULL AS "isLive" FROM projects`,
  note: `SELECT ${ITEM_COLUMNS}, project_id AS "projectId", id AS "noteId", ${IS_NOTE_LIVE} AS "isLive" FROM notes`,
};

@Injectable()
export class SharedItemsRepository {
  /** Waits for the item's current writers and blocks new ones until the transaction ends. */
  lockItem(
    transaction: Transaction,
    { itemType, itemId }: ItemKey,
  ): Promise<SharedItem | undefined> {
    return transaction.queryOptional(`${SELECT_ITEM[itemType]} WHERE id = $1 FOR UPDATE`, [itemId]);
  }

  /** If the note's project is deleted, the users who have a share of the note but not of the project. */
  async findSuspendedUserIds(
    transaction: Transaction,
    noteId: string,
    projectId: string,
  ): Promise<string[]> {
    const shares = await transaction.query<{ userId: string }>(
      `SELECT user_id AS "userId" FROM shares
       WHERE item_type = 'note' AND item_id = $1 AND user_id IS NOT NULL
         AND EXISTS (SELECT FROM projects WHERE id = $2 AND deleted_at IS NOT NULL)
       EXCEPT
       SELECT user_id FROM shares WHERE item_type = 'project' AND item_id = $2`,
      [noteId, projectId],
    );
    return shares.map(share => share.userId);
  }

  /**
   * The item's records on which the shares of `userId` and that user's change log disagree.
   * Deleted tasks and notes count as unreadable, so a new member never receives them.
   */
  findAccessChanges(
    transaction: Transaction,
    { itemType, itemId }: ItemKey,
    userId: string,
  ): Promise<AccessChange[]> {
    return transaction.query(
      `WITH granted AS (
         SELECT item_type, item_id FROM shares WHERE user_id = $3
       ), item_notes AS (
         SELECT notes.id, notes.owner_id = $3 OR (notes.deleted_at IS NULL AND EXISTS (
                  SELECT FROM granted
                  WHERE (item_type = 'project' AND item_id = notes.project_id)
                     OR (item_type = 'note' AND item_id = notes.id AND projects.deleted_at IS NULL)
                )) AS is_readable
         FROM notes LEFT JOIN projects ON projects.id = notes.project_id
         WHERE ($1 = 'project' AND notes.project_id = $2) OR ($1 = 'note' AND notes.id = $2)
       ), item AS (
         SELECT EXISTS (SELECT FROM granted WHERE item_type = $1 AND item_id = $2) AS is_granted
       ), content (entity_type, entity_id, is_readable) AS (
         SELECT 'share', id, is_granted FROM item, shares WHERE item_type = $1 AND item_id = $2
         UNION ALL
         SELECT 'project', $2, is_granted FROM item WHERE $1 = 'project'
         UNION ALL
         SELECT 'task', tasks.id, is_granted AND tasks.deleted_at IS NULL AND parent.deleted_at IS NULL
         FROM item, tasks LEFT JOIN tasks AS parent ON parent.id = tasks.parent_task_id
         WHERE $1 = 'project' AND tasks.project_id = $2
         UNION ALL
         SELECT 'note', id, is_readable FROM item_notes
         UNION ALL
         SELECT 'noteVersion', note_versions.id, is_readable
         FROM item_notes JOIN note_versions ON note_versions.note_id = item_notes.id
       )
       SELECT entity_type AS "entityType", entity_id AS "entityId", is_readable AS "isReadable"
       FROM content
       WHERE is_readable <> EXISTS (
         SELECT FROM change_log
         WHERE change_log.entity_id = content.entity_id AND change_log.entity_type = content.entity_type
           AND user_id = $3 AND NOT is_removed)`,
      [itemType, itemId, userId],
    );
  }
}
