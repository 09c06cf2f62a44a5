import { Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service.js';
import { AgentsService } from '../agents/agents.service.js';
import { BookingLinksService } from '../booking/booking-links.service.js';
import { CapturesService } from '../captures/captures.service.js';
import { DailyPlansService } from '../daily-plans/daily-plans.service.js';
import type { Transaction } from '../database/transaction.js';
import { EventsService } from '../events/events.service.js';
import { ItemLinksService } from '../knowledge/item-links.service.js';
import { KnowledgeAttachmentsService } from '../knowledge/knowledge-attachments.service.js';
import { KnowledgeBasesService } from '../knowledge/knowledge-bases.service.js';
import { KnowledgeItemsService } from '../knowledge/knowledge-items.service.js';
import { MediaService } from '../media/media.service.js';
import { NotesService } from '../notes/notes.service.js';
import { ProjectsService } from '../projects/projects.service.js';
import { RecordingsService } from '../recordings/recordings.service.js';
import { buildWrite, type RecordWrite } from '../records/record-write.js';
import { TasksService } from '../tasks/tasks.service.js';
import type { Mutation, SyncedRecord } from './sync.dto.js';

/** Passes a mutation to the service that the entity's REST route also calls. */
@Injectable()
export class MutationDispatcher {
  constructor(
    private readonly account: AccountService,
    private readonly projects: ProjectsService,
    private readonly tasks: TasksService,
    private readonly media: MediaService,
    private readonly notes: NotesService,
    private readonly events: EventsService,
    private readonly knowledgeBases: KnowledgeBasesService,
    private readonly knowledgeItems: KnowledgeItemsService,
    private readonly itemLinks: ItemLinksService,
    private readonly knowledgeAttachments: KnowledgeAttachmentsService,
    private readonly bookingLinks: BookingLinksService,
    private readonly captures: CapturesService,
    private readonly recordings: RecordingsService,
    private readonly dailyPlans: DailyPlansService,
    private readonly agents: AgentsService,
  ) {}

  dispatchMutation(
    transaction: Transaction,
    userId: string,
    mutation: Mutation,
  ): Promise<SyncedRecord> {
    const { entityId, updatedAt, isUpdate } = mutation;
    const toWrite = <Fields extends object>(
      fields: Fields,
    ): RecordWrite<Omit<Fields, 'updatedAt'>> =>
      buildWrite(entityId, { ...fields, updatedAt }, { isUpdate });

    switch (mutation.entityType) {
      case 'user':
        return this.account.updateUser(transaction, userId, toWrite(mutation.fields));
      case 'project':
        return this.projects.upsertProject(transaction, userId, toWrite(mutation.fields));
      case 'task':
        return this.tasks.upsertTask(transaction, userId, toWrite(mutation.fields));
      case 'media':
        return this.media.upsertMedia(transaction, userId, toWrite(mutation.fields));
      case 'note':
        return this.notes.upsertNote(transaction, userId, toWrite(mutation.fields));
      case 'event':
        return this.events.upsertEvent(transaction, userId, toWrite(mutation.fields));
      case 'knowledgeBase':
        return this.knowledgeBases.upsertKnowledgeBase(
          transaction,
          userId,
          toWrite(mutation.fields),
        );
      case 'knowledgeItem':
        return this.knowledgeItems.upsertKnowledgeItem(
          transaction,
          userId,
          toWrite(mutation.fields),
        );
      case 'itemLink':
        return this.itemLinks.upsertItemLink(transaction, userId, toWrite(mutation.fields));
      case 'knowledgeAttachment':
        return this.knowledgeAttachments.upsertKnowledgeAttachment(
          transaction,
          userId,
          toWrite(mutation.fields),
        );
      case 'bookingLink':
        return this.bookingLinks.upsertBookingLink(transaction, userId, toWrite(mutation.fields));
      case 'capture':
        return this.captures.upsertCapture(transaction, userId, toWrite(mutation.fields));
      case 'recording':
        return this.recordings.upsertRecording(transaction, userId, toWrite(mutation.fields));
      case 'dailyPlan':
        return this.dailyPlans.upsertDailyPlan(transaction, userId, toWrite(mutation.fields));
      case 'agent':
        return this.agents.upsertAgent(transaction, userId, toWrite(mutation.fields));
    }
  }
}
