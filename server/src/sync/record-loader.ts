import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import type { Queryable } from '../database/queryable.js';
import type { EntityType } from '../domain/entity-types.js';
import { ProjectsRepository } from '../projects/projects.repository.js';
import { SharesRepository } from '../shares/shares.repository.js';
import { TasksRepository } from '../tasks/tasks.repository.js';
import { UsageService } from '../usage/usage.service.js';
import type { PullResponse, SyncedRecord } from './sync.dto.js';
import type { ChangeLogEntry } from './sync.repository.js';

interface RecordSource {
  findByIds(database: Queryable, ids: string[]): Promise<SyncedRecord[]>;
}

/** Loads the records that change log entries name. An entry is the proof of access. */
@Injectable()
export class RecordLoader {
  private readonly sources: Record<EntityType, RecordSource>;

  constructor(
    user: AccountRepository,
    usage: UsageService,
    project: ProjectsRepository,
    task: TasksRepository,
    share: SharesRepository,
  ) {
    this.sources = { user, usage, project, task, share };
  }

  /** `entries` must come from `snapshot`, or a record could be loaded after its access was revoked. */
  async loadChanges(
    snapshot: Queryable,
    entries: ChangeLogEntry[],
  ): Promise<PullResponse['changes']> {
    const recordsByType = new Map<EntityType, Map<string, SyncedRecord>>();
    const accessibleEntries = entries.filter(entry => !entry.isRemoved);
    for (const entityType of new Set(accessibleEntries.map(entry => entry.entityType))) {
      const ids = accessibleEntries
        .filter(entry => entry.entityType === entityType)
        .map(entry => entry.entityId);
      const records = await this.sources[entityType].findByIds(snapshot, ids);
      recordsByType.set(entityType, new Map(records.map(record => [record.id, record])));
    }
    return entries.map(({ entityType, entityId, sequence }) => ({
      entityType,
      entityId,
      sequence,
      record: recordsByType.get(entityType)?.get(entityId) ?? null,
    }));
  }
}
