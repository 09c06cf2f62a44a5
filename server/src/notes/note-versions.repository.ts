import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { NoteVersion, NoteVersionContent } from './note-versions.dto.js';

const VERSION_COLUMNS = `
  id, note_id AS "noteId", version_id AS "versionId", blocks, edited_at AS "editedAt", created_at AS "createdAt"`;

@Injectable()
export class NoteVersionsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<NoteVersion[]> {
    return database.query(`SELECT ${VERSION_COLUMNS} FROM note_versions WHERE id = ANY($1)`, [ids]);
  }

  async findIdsByNoteIds(database: Queryable, noteIds: string[]): Promise<string[]> {
    const versions = await database.query<{ id: string }>(
      'SELECT id FROM note_versions WHERE note_id = ANY($1)',
      [noteIds],
    );
    return versions.map(version => version.id);
  }

  saveVersion(
    transaction: Transaction,
    noteId: string,
    { versionId, blocks, editedAt }: NoteVersionContent,
  ): Promise<{ id: string }> {
    return transaction.queryOne(
      `INSERT INTO note_versions (note_id, version_id, blocks, edited_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (note_id, version_id) DO UPDATE SET blocks = $3, edited_at = $4
       RETURNING id`,
      [noteId, versionId, JSON.stringify(blocks), editedAt],
    );
  }

  deleteVersion(
    transaction: Transaction,
    noteId: string,
    versionId: string,
  ): Promise<{ id: string } | undefined> {
    return transaction.queryOptional(
      'DELETE FROM note_versions WHERE note_id = $1 AND version_id = $2 RETURNING id',
      [noteId, versionId],
    );
  }

  purgeCreatedBefore(transaction: Transaction, cutoff: Date): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM note_versions USING notes WHERE notes.id = note_id AND note_versions.created_at < $1
       RETURNING note_versions.id, notes.owner_id AS "ownerId"`,
      [cutoff],
    );
  }

  purgeByNoteIds(transaction: Transaction, noteIds: string[]): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM note_versions USING notes WHERE notes.id = note_id AND note_id = ANY($1)
       RETURNING note_versions.id, notes.owner_id AS "ownerId"`,
      [noteIds],
    );
  }
}
