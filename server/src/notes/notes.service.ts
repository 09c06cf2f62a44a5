import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Access, type AccessScope, AccessService } from '../access/access.service.js';
import { createNotFoundError } from '../common/api-error.js';
import { buildPage, type Page } from '../common/pagination.js';
import { ID_ORDER, type SortOrder } from '../common/sort-order.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { Role } from '../domain/roles.js';
import { omitFieldStamps } from '../records/merge-fields.js';
import {
  buildNewRecordMetadata,
  changesField,
  lockWriteTarget,
  type RecordWrite,
} from '../records/record-write.js';
import { mergeNote } from './merge-note.js';
import { NoteWriter } from './note-writer.js';
import type { Note, NoteFields, NoteQuery } from './notes.dto.js';
import { NotesRepository, type StoredNote } from './notes.repository.js';

@Injectable()
export class NotesService {
  constructor(
    private readonly database: Database,
    private readonly repository: NotesRepository,
    private readonly writer: NoteWriter,
    private readonly accessService: AccessService,
  ) {}

  async listNotes(
    userId: string,
    query: NoteQuery,
    order: SortOrder<Note> = ID_ORDER,
  ): Promise<Page<Note>> {
    const projectIds = await this.accessService.listSharedItemIds(this.database, userId, 'project');
    const noteIds = await this.accessService.listSharedItemIds(this.database, userId, 'note');
    return buildPage(
      await this.repository.findPage(this.database, userId, { projectIds, noteIds }, query, order),
      query.limit,
      order,
    );
  }

  /** Returns a note that is not deleted and on which `userId` has at least `minimumRole`. */
  async requireLiveNote(
    database: Queryable,
    userId: string,
    noteId: string,
    minimumRole: Role,
  ): Promise<Note> {
    const note = await this.repository.findLiveById(database, noteId);
    if (!note) {
      throw createNotFoundError();
    }
    await this.accessService.requireRole(database, userId, getAccessScope(note), minimumRole);
    return note;
  }

  async upsertNote(
    transaction: Transaction,
    userId: string,
    write: RecordWrite<NoteFields>,
  ): Promise<Note> {
    const previousNote = await lockWriteTarget(transaction, this.repository, write);
    const previousAccess =
      previousNote && (await this.authorizeUpdate(transaction, userId, previousNote, write));
    const previousMemberIds = previousAccess?.memberIds ?? [];

    const merge = mergeNote(previousNote ?? buildNewNote(write, userId), write);
    const { note } = merge;
    let memberIds = previousMemberIds;
    if (note.projectId !== previousNote?.projectId) {
      const destination = await this.accessService.requireDestination(
        transaction,
        userId,
        note.projectId,
      );
      note.ownerId = destination.ownerId;
      // The destination's members do not include those with whom the note itself is shared.
      memberIds = await this.accessService.getMemberIds(transaction, getAccessScope(note));
    }

    await this.writer.saveWithEffects(
      { transaction, actorId: userId, previousMemberIds, memberIds },
      merge,
      previousNote,
    );
    return omitFieldStamps(note);
  }

  private authorizeUpdate(
    transaction: Transaction,
    userId: string,
    note: Note,
    write: RecordWrite<Pick<NoteFields, 'deletedAt' | 'projectId'>>,
  ): Promise<Access> {
    const minimumRole = changesField(write, note, ['deletedAt', 'projectId']) ? 'owner' : 'editor';
    return this.accessService.requireRole(transaction, userId, getAccessScope(note), minimumRole);
  }
}

function getAccessScope({ id, ownerId, projectId }: Note): AccessScope {
  return { ownerId, projectId, noteId: id };
}

function buildNewNote(write: RecordWrite<NoteFields>, userId: string): StoredNote {
  return {
    ...buildNewRecordMetadata(write, userId),
    projectId: null,
    title: '',
    blocks: [],
    versionId: randomUUID(),
    previousVersionIds: [],
  };
}
