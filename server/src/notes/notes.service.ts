// SCAFFOLD
import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { RecordWrite } from '../records/record-write.js';
import type { Note, NoteFields } from './notes.dto.js';
@Injectable()
export class NotesService {
  async upsertNote(
    _transaction: Transaction,
    _userId: string,
    _write: RecordWrite<NoteFields>,
  ): Promise<Note> {
    throw createNotFoundError();
  }
}
