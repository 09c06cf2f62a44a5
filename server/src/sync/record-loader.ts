import { Injectable } from '@nestjs/common';
import { AccountRepository } from '../account/account.repository.js';
import { AgentRunsRepository } from '../agents/agent-runs.repository.js';
import { AgentsRepository } from '../agents/agents.repository.js';
import { BookingLinksRepository } from '../booking/booking-links.repository.js';
import { BookingsRepository } from '../booking/bookings.repository.js';
import { CapturesRepository } from '../captures/captures.repository.js';
import { DailyPlansRepository } from '../daily-plans/daily-plans.repository.js';
import type { Queryable } from '../database/queryable.js';
import type { EntityType } from '../domain/entity-types.js';
import { EventsRepository } from '../events/events.repository.js';
import { GoogleConnectionsRepository } from '../google/google-connections.repository.js';
import { ItemLinksRepository } from '../knowledge/item-links.repository.js';
import { KnowledgeAttachmentsRepository } from '../knowledge/knowledge-attachments.repository.js';
import { KnowledgeBasesRepository } from '../knowledge/knowledge-bases.repository.js';
import { KnowledgeItemsRepository } from '../knowledge/knowledge-items.repository.js';
import { MediaRepository } from '../media/media.repository.js';
import { NoteVersionsRepository } from '../notes/note-versions.repository.js';
import { NotesRepository } from '../notes/notes.repository.js';
import { ProjectsRepository } from '../projects/projects.repository.js';
import { RecordingsRepository } from '../recordings/recordings.repository.js';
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
    media: MediaRepository,
    note: NotesRepository,
    noteVersion: NoteVersionsRepository,
    event: EventsRepository,
    googleConnection: GoogleConnectionsRepository,
    knowledgeBase: KnowledgeBasesRepository,
    knowledgeItem: KnowledgeItemsRepository,
    itemLink: ItemLinksRepository,
    knowledgeAttachment: KnowledgeAttachmentsRepository,
    bookingLink: BookingLinksRepository,
    booking: BookingsRepository,
    capture: CapturesRepository,
    recording: RecordingsRepository,
    dailyPlan: DailyPlansRepository,
    agent: AgentsRepository,
    agentRun: AgentRunsRepository,
  ) {
    this.sources = {
      user,
      usage,
      project,
      task,
      share,
      media,
      note,
      noteVersion,
      event,
      googleConnection,
      knowledgeBase,
      knowledgeItem,
      itemLink,
      knowledgeAttachment,
      bookingLink,
      booking,
      capture,
      recording,
      dailyPlan,
      agent,
      agentRun,
    };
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
