import { Injectable } from '@nestjs/common';
import { OnDomainEvent } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { MediaUploadedEvent } from '../media/media.events.js';
import { NoteSavedEvent } from '../notes/notes.events.js';
import { applyMediaType } from './apply-media-type.js';
import { KnowledgeItemPurger } from './knowledge-item-purger.js';
import { KnowledgeItemsRepository } from './knowledge-items.repository.js';
import { KnowledgeItemsService } from './knowledge-items.service.js';

/** Keeps items consistent with the files and notes that they reference. */
@Injectable()
export class ItemEventHandlers {
  constructor(
    private readonly repository: KnowledgeItemsRepository,
    private readonly itemsService: KnowledgeItemsService,
    private readonly purger: KnowledgeItemPurger,
  ) {}

  @OnDomainEvent(MediaUploadedEvent)
  async updateMediaItems(transaction: Transaction, { media }: MediaUploadedEvent): Promise<void> {
    for (const item of await this.repository.lockByMediaIds(transaction, [media.id])) {
      await this.itemsService.markPending(transaction, applyMediaType(item, media));
    }
  }

  @OnDomainEvent(NoteSavedEvent)
  async updateNoteItems(
    transaction: Transaction,
    { note, previousNote }: NoteSavedEvent,
  ): Promise<void> {
    if (
      !previousNote ||
      (note.ownerId === previousNote.ownerId && note.title === previousNote.title)
    ) {
      return;
    }
    const items = await this.repository.lockByNoteIds(transaction, [note.id]);
    if (note.ownerId !== previousNote.ownerId) {
      // The note moved into another user's project, and only a user's own notes can be items.
      await this.purger.purgeItems(transaction, items);
      return;
    }
    for (const item of items.filter(({ title }) => title === previousNote.title)) {
      await this.itemsService.saveItem(transaction, { ...item, title: note.title }, item);
    }
  }
}
