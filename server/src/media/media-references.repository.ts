import { Injectable } from '@nestjs/common';
import type { AccessScope } from '../access/access.service.js';
import type { Transaction } from '../database/transaction.js';
import type { EntityType } from '../domain/entity-types.js';

/** A record that holds media ids. */
export interface MediaReferrer {
  entityType: EntityType;
  entityId: string;
  /** The owner of the record, who need not be the user that writes it. */
  ownerId: string;
}

@Injectable()
export class MediaReferencesRepository {
  async findMediaIds(transaction: Transaction, referrer: MediaReferrer): Promise<string[]> {
    const references = await transaction.query<{ mediaId: string }>(
      'SELECT media_id AS "mediaId" FROM media_references WHERE entity_id = $1 AND entity_type = $2',
      [referrer.entityId, referrer.entityType],
    );
    return references.map(reference => reference.mediaId);
  }

  /** The notes whose current blocks include `mediaId`. */
  findNoteScopes(transaction: Transaction, mediaId: string): Promise<AccessScope[]> {
    return transaction.query(
      `SELECT notes.owner_id AS "ownerId", project_id AS "projectId", notes.id AS "noteId"
       FROM media_references JOIN notes ON notes.id = entity_id
       WHERE media_id = $1 AND entity_type = 'note'`,
      [mediaId],
    );
  }

  async replaceMediaIds(
    transaction: Transaction,
    { entityId, entityType, ownerId }: MediaReferrer,
    mediaIds: string[],
  ): Promise<void> {
    await transaction.query(
      `WITH deleted AS (
         DELETE FROM media_references WHERE entity_id = $1 AND entity_type = $2 AND media_id <> ALL($4::uuid[])
       )
       INSERT INTO media_references AS reference (entity_id, entity_type, owner_id, media_id)
       SELECT DISTINCT $1::uuid, $2::text, $3::uuid, unnest($4::uuid[])
       ON CONFLICT (entity_id, entity_type, media_id) DO UPDATE SET owner_id = $3 WHERE reference.owner_id <> $3`,
      [entityId, entityType, ownerId, mediaIds],
    );
  }

  async deleteByEntityIds(
    transaction: Transaction,
    entityType: EntityType,
    entityIds: string[],
  ): Promise<void> {
    await transaction.query(
      'DELETE FROM media_references WHERE entity_id = ANY($1) AND entity_type = $2',
      [entityIds, entityType],
    );
  }
}
