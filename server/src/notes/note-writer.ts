import { Injectable } from '@nestjs/common';
import { DomainEvents } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import { listImageIds } from '../domain/note-content.js';
import type { MediaReferrer } from '../media/media-references.repository.js';
import { MediaService } from '../media/media.service.js';
import type { NoteMerge } from './merge-note.js';
import { NoteVersionsRepository } from './note-versions.repository.js';
import type { Note, NoteBlock } from './notes.dto.js';
import { NoteSavedEvent } from './notes.events.js';
import { NotesRepository } from './notes.repository.js';

/** An authorized write: who makes it, and who can read the note before and after it. */
interface NoteWriteContext {
  transaction: Transaction;
  actorId: string;
  previousMemberIds: string[];
  memberIds: string[];
}

/** Saves a validated note together with its effects on overridden versions and on image references. */
@Injectable()
export class NoteWriter {
  constructor(
    private readonly repository: NotesRepository,
    private readonly versionsRepository: NoteVersionsRepository,
    private readonly mediaService: MediaService,
    private readonly domainEvents: DomainEvents,
  ) {}

  async saveWithEffects(
    context: NoteWriteContext,
    merge: NoteMerge,
    previousNote?: Note,
  ): Promise<void> {
    const { transaction, actorId } = context;
    const { note } = merge;
    await this.repository.saveNote(transaction, note);
    await this.referenceImages(
      context,
      note,
      { entityType: 'note', entityId: note.id },
      note.blocks,
    );
    transaction.recordRemoval('note', note.id, context.previousMemberIds);
    transaction.recordChange('note', note.id, context.memberIds);
    if (previousNote && note.projectId !== previousNote.projectId) {
      await this.moveVersions(context, note.id);
    }
    await this.updateVersions(context, merge);
    await this.domainEvents.publishEvent(
      transaction,
      new NoteSavedEvent(note, previousNote, actorId),
    );
  }

  private async moveVersions(context: NoteWriteContext, noteId: string): Promise<void> {
    const { transaction } = context;
    for (const id of await this.versionsRepository.findIdsByNoteIds(transaction, [noteId])) {
      transaction.recordRemoval('noteVersion', id, context.previousMemberIds);
      transaction.recordChange('noteVersion', id, context.memberIds);
    }
  }

  private async updateVersions(
    context: NoteWriteContext,
    { note, supersededVersionId, overriddenVersion }: NoteMerge,
  ): Promise<void> {
    const { transaction, memberIds } = context;
    const supersededVersion =
      supersededVersionId &&
      (await this.versionsRepository.deleteVersion(transaction, note.id, supersededVersionId));
    if (supersededVersion) {
      await this.mediaService.releaseReferences(transaction, 'noteVersion', [supersededVersion.id]);
      transaction.recordRemoval('noteVersion', supersededVersion.id, memberIds);
    }
    if (overriddenVersion) {
      const { id } = await this.versionsRepository.saveVersion(
        transaction,
        note.id,
        overriddenVersion,
      );
      await this.referenceImages(
        context,
        note,
        { entityType: 'noteVersion', entityId: id },
        overriddenVersion.blocks,
      );
      transaction.recordChange('noteVersion', id, memberIds);
    }
  }

  /** Throws `not_found` for an image that is new to the note and that the actor cannot read. */
  private async referenceImages(
    { transaction, actorId }: NoteWriteContext,
    note: Note,
    referrer: Omit<MediaReferrer, 'ownerId'>,
    blocks: NoteBlock[],
  ): Promise<void> {
    const imageIds = listImageIds(blocks);
    const authorizedIds = await this.repository.recordImageIds(transaction, note.id, imageIds);
    await this.mediaService.replaceReferences(
      transaction,
      actorId,
      { ...referrer, ownerId: note.ownerId },
      imageIds,
      authorizedIds,
    );
  }
}
