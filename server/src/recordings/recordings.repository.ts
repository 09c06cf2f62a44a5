import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { listMediaIds } from '../domain/recordings.js';
import type { Stored } from '../records/merge-fields.js';
import { IS_IN_PURGE_SCOPE, type PurgeScope } from '../records/purge-scope.js';
import type { PurgedRecord } from '../records/tombstones.js';
import type { UsageAmount } from '../usage/usage.repository.js';
import type { Recording, RecordingQuery } from './recordings.dto.js';

export interface StoredRecording extends Stored<Recording> {
  /** A fencing token, renewed whenever processing starts: only the job that read it may write. */
  processingId: string | null;
  /** The AI request to refund if the summary fails or is cancelled. */
  summaryReservation: UsageAmount | null;
}

const RECORDING_COLUMNS = `
  id, owner_id AS "ownerId", project_id AS "projectId", title, language, keep_audio AS "keepAudio",
  audio_segments AS "audioSegments", has_ended AS "hasEnded", state, failure_reason AS "failureReason",
  transcript, partial_transcript_media_ids AS "partialTranscriptMediaIds",
  summary, action_items AS "actionItems", is_audio_deleted AS "isAudioDeleted",
  created_at AS "createdAt", updated_at AS "updatedAt", deleted_at AS "deletedAt"`;

const STORED_COLUMNS = `${RECORDING_COLUMNS}, processing_id AS "processingId",
  summary_reservation AS "summaryReservation", field_updated_at AS "fieldUpdatedAt"`;

@Injectable()
export class RecordingsRepository {
  findByIds(database: Queryable, ids: string[]): Promise<Recording[]> {
    return database.query(`SELECT ${RECORDING_COLUMNS} FROM recordings WHERE id = ANY($1)`, [ids]);
  }

  findPage(database: Queryable, ownerId: string, query: RecordingQuery): Promise<Recording[]> {
    return database.query(
      `SELECT ${RECORDING_COLUMNS} FROM recordings
       WHERE owner_id = $1 AND deleted_at IS NULL
         AND ($2::uuid IS NULL OR project_id = $2)
         AND ($3::uuid IS NULL OR id > $3)
       ORDER BY id LIMIT $4`,
      [ownerId, query.projectId, query.cursor, query.limit + 1],
    );
  }

  findStoredById(database: Queryable, id: string): Promise<StoredRecording | undefined> {
    return database.queryOptional(`SELECT ${STORED_COLUMNS} FROM recordings WHERE id = $1`, [id]);
  }

  /** The segments of `recording` that wait for their upload. */
  async findPendingMediaIds(database: Queryable, recording: Recording): Promise<string[]> {
    const media = await database.query<{ id: string }>(
      'SELECT id FROM media WHERE id = ANY($1) AND uploaded_at IS NULL AND deleted_at IS NULL',
      [listMediaIds(recording.audioSegments)],
    );
    return media.map(({ id }) => id);
  }

  async isProcessing(database: Queryable, { id, processingId }: StoredRecording): Promise<boolean> {
    const rows = await database.query(
      `SELECT 1 FROM recordings
       WHERE id = $1 AND state = 'processing' AND processing_id IS NOT DISTINCT FROM $2`,
      [id, processingId],
    );
    return rows.length > 0;
  }

  lockById(transaction: Transaction, id: string): Promise<StoredRecording | undefined> {
    return transaction.queryOptional(
      `SELECT ${STORED_COLUMNS} FROM recordings WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
  }

  lockByMediaId(transaction: Transaction, mediaId: string): Promise<StoredRecording[]> {
    return transaction.query(
      `SELECT ${STORED_COLUMNS} FROM recordings
       WHERE id IN (SELECT entity_id FROM media_references WHERE media_id = $1 AND entity_type = 'recording')
       ORDER BY id FOR NO KEY UPDATE`,
      [mediaId],
    );
  }

  saveRecording(transaction: Transaction, recording: StoredRecording): Promise<Recording> {
    return transaction.queryOne(
      `INSERT INTO recordings (
         id, owner_id, project_id, title, language, keep_audio, audio_segments, has_ended, state,
         failure_reason, transcript, summary, action_items, is_audio_deleted, summary_reservation,
         created_at, updated_at, deleted_at, field_updated_at, processing_id, partial_transcript_media_ids)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21)
       ON CONFLICT (id) DO UPDATE SET
         project_id = $3, title = $4, language = $5, keep_audio = $6, audio_segments = $7, has_ended = $8,
         state = $9, failure_reason = $10, transcript = $11, summary = $12, action_items = $13,
         is_audio_deleted = $14, summary_reservation = $15, updated_at = $17, deleted_at = $18,
         field_updated_at = $19, processing_id = $20, partial_transcript_media_ids = $21
       RETURNING ${RECORDING_COLUMNS}`,
      [
        recording.id,
        recording.ownerId,
        recording.projectId,
        recording.title,
        recording.language,
        recording.keepAudio,
        JSON.stringify(recording.audioSegments),
        recording.hasEnded,
        recording.state,
        recording.failureReason,
        recording.transcript && JSON.stringify(recording.transcript),
        recording.summary,
        JSON.stringify(recording.actionItems),
        recording.isAudioDeleted,
        recording.summaryReservation,
        recording.createdAt,
        recording.updatedAt,
        recording.deletedAt,
        recording.fieldUpdatedAt,
        recording.processingId,
        recording.partialTranscriptMediaIds,
      ],
    );
  }

  clearProjects(
    transaction: Transaction,
    projectIds: string[],
  ): Promise<Pick<Recording, 'id' | 'ownerId'>[]> {
    return transaction.query(
      'UPDATE recordings SET project_id = NULL WHERE project_id = ANY($1) RETURNING id, owner_id AS "ownerId"',
      [projectIds],
    );
  }

  purgeDeleted(transaction: Transaction, scope: PurgeScope): Promise<PurgedRecord[]> {
    return transaction.query(
      `DELETE FROM recordings WHERE ${IS_IN_PURGE_SCOPE} RETURNING id, owner_id AS "ownerId"`,
      [scope.deletedBefore, scope.ownerId],
    );
  }
}
