import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { EntityType } from '../domain/entity-types.js';
import { RecordLoader } from '../sync/record-loader.js';
import type { SyncedRecord } from '../sync/sync.dto.js';
import { SyncRepository } from '../sync/sync.repository.js';

/** Small, because one note can take 500 kB. */
const BATCH_SIZE = 25;

@Injectable()
export class ExportedRecordsRepository {
  constructor(
    private readonly database: Database,
    private readonly syncRepository: SyncRepository,
    private readonly recordLoader: RecordLoader,
  ) {}

  /** Yields the records that a full sync would deliver. It holds no connection while it is suspended. */
  async *readRecords<Entity extends SyncedRecord>(
    userId: string,
    entityType: EntityType,
  ): AsyncGenerator<Entity> {
    // Paging by sequence instead would repeat a record that is edited during the export.
    const { ids } = await this.database.queryOne<{ ids: string[] }>(
      `SELECT ARRAY(SELECT entity_id FROM change_log
                    WHERE user_id = $1 AND entity_type = $2 AND NOT is_removed ORDER BY sequence) AS ids`,
      [userId, entityType],
    );
    for (let index = 0; index < ids.length; index += BATCH_SIZE) {
      const changes = await this.database.readSnapshot(async snapshot => {
        const batchIds = ids.slice(index, index + BATCH_SIZE);
        const entries = await this.syncRepository.findEntriesByEntityIds(
          snapshot,
          userId,
          batchIds,
        );
        return this.recordLoader.loadChanges(
          snapshot,
          entries.filter(entry => entry.entityType === entityType),
        );
      });
      yield* changes.flatMap(change => (change.record as Entity | null) ?? []);
    }
  }
}
