import { Injectable } from '@nestjs/common';
import { DomainEvents } from '../common/domain-events.js';
import type { Transaction } from '../database/transaction.js';
import type { NoteMerge } from './merge-note.js';
import { NoteVersionsRepository } from './note-versions.repository.js';
import type { Note } from './notes.dto.js';
import { NoteSavedEvent } from './notes.events.js';
import { NotesRepository } from './notes.repository.js';

/** An authorized write: who makes it, and who can read the note before and after it. */
interface NoteWriteContext {
  transaction: Transaction;
  actorId: string;
  previousMemberIds: string[];
  memberIds: string[];
}

/** Saves a validated note together with its effects on the note's overridden versions. */
@Injectable()
export class NoteWriter {
  constructor(
    private readonly repository: NotesRepository,
    private readonly versionsRepository: NoteVersionsRepository,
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
    { transaction, memberIds }: NoteWriteContext,
    { note, supersededVersionId, overriddenVersion }: NoteMerge,
  ): Promise<void> {
    const supersededVersion =
      supersededVersionId &&
      (await this.versionsRepository.deleteVersion(transaction, note.id, supersededVersionId));
    if (supersededVersion) {
      transaction.recordRemoval('noteVersion', supersededVersion.id, memberIds);
    }
    if (overriddenVersion) {
      const { id } = await this.versionsRepository.saveVersion(
        transaction,
        note.id,
        overriddenVersion,
      );
      transaction.recordChange('noteVersion', id, memberIds);
    }
  }
}
