import { Inject, Injectable } from '@nestjs/common';
import { AiGateway } from '../ai/ai.gateway.js';
import { readDurationSec } from '../ai/read-duration.js';
import { ApiError, type ErrorCode } from '../common/api-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { IndexReason } from '../domain/knowledge.js';
import { getMediaKind } from '../domain/media.js';
import { getNoteText } from '../domain/note-content.js';
import type { KnowledgeItem } from '../knowledge/knowledge-items.dto.js';
import { MediaRepository } from '../media/media.repository.js';
import { MediaService } from '../media/media.service.js';
import { NotesRepository } from '../notes/notes.repository.js';
import { getCapabilities } from '../status/get-capabilities.js';
import { ExtractionPool } from './extraction-pool.js';
import type { Extraction } from './extraction.js';
import { fetchLink } from './fetch-link.js';

const REASON_BY_GATEWAY_ERROR: Partial<Record<ErrorCode, IndexReason>> = {
  ai_disabled: 'ai_consent_required',
  ai_consent_required: 'ai_consent_required',
  tier_limit_reached: 'transcription_limit_reached',
  ai_unavailable: 'transcription_failed',
};

/** Loads an item's note, link or file and returns its text. */
@Injectable()
export class ItemExtractor {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly notesRepository: NotesRepository,
    private readonly mediaRepository: MediaRepository,
    private readonly mediaService: MediaService,
    private readonly aiGateway: AiGateway,
    private readonly pool: ExtractionPool,
  ) {}

  /** Returns undefined while the item's file is not uploaded. */
  async extractItem(item: KnowledgeItem, signal: AbortSignal): Promise<Extraction | undefined> {
    if (item.noteId !== null) {
      return this.extractNote(item.noteId);
    }
    if (item.url !== null) {
      return this.extractLink(item.url, signal);
    }
    return item.mediaId === null ? undefined : this.extractMedia(item, item.mediaId, signal);
  }

  private async extractNote(noteId: string): Promise<Extraction | undefined> {
    const [note] = await this.notesRepository.findByIds(this.database, [noteId]);
    return note && { title: note.title, passages: [{ text: getNoteText(note.blocks) }] };
  }

  private async extractLink(url: string, signal: AbortSignal): Promise<Extraction> {
    const page = await fetchLink(url);
    const extraction: Extraction =
      'reason' in page ? page : { ...(await this.pool.extractFile(page, signal)), mime: page.mime };
    const { host, pathname } = new URL(url);
    return { ...extraction, title: extraction.title || host + pathname.replace(/\/$/, '') };
  }

  private async extractMedia(
    item: KnowledgeItem,
    mediaId: string,
    signal: AbortSignal,
  ): Promise<Extraction | undefined> {
    const [media] = await this.mediaRepository.findByIds(this.database, [mediaId]);
    if (!media?.mime) {
      return undefined;
    }
    const { mime, fileName } = media;
    const content = await this.mediaService.readFile(mediaId);
    const extraction = ['audio', 'video'].includes(getMediaKind(mime))
      ? await this.transcribeMedia(item, new Blob([content], { type: mime }), signal)
      : await this.pool.extractFile({ content, mime, fileName }, signal);
    return { ...extraction, mime, title: fileName };
  }

  private async transcribeMedia(
    { id, ownerId }: KnowledgeItem,
    file: Blob,
    signal: AbortSignal,
  ): Promise<Extraction> {
    if (!getCapabilities(this.config).transcription) {
      return { reason: 'transcription_unavailable', durationSec: await readDurationSec(file) };
    }
    try {
      const { durationSec, segments } = await this.aiGateway.transcribeAudio({
        userId: ownerId,
        idempotencyKey: `knowledgeItem:${id}`,
        files: [file],
        signal,
      });
      return {
        durationSec,
        passages: segments.map(({ text, startSec }) => ({ text, startSec: Math.floor(startSec) })),
      };
    } catch (error) {
      const reason = error instanceof ApiError && REASON_BY_GATEWAY_ERROR[error.code];
      // After a shutdown the job runs again, so the item stays pending.
      if (!reason || signal.aborted) {
        throw error;
      }
      return { reason, durationSec: await readDurationSec(file) };
    }
  }
}
