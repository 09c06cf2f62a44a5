import { Inject, Injectable } from '@nestjs/common';
import type { User } from '../account/account.dto.js';
import { UserUpdatedEvent } from '../account/account.events.js';
import { AccountRepository } from '../account/account.repository.js';
import { hasConsent } from '../ai/ai-consent.service.js';
import { AiGateway } from '../ai/ai.gateway.js';
import { OnDomainEvent } from '../common/domain-events.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import type { Queryable } from '../database/queryable.js';
import type { Transaction } from '../database/transaction.js';
import { CONSENT_CATEGORIES } from '../domain/consent.js';
import { Job, type JobContext, OnJob, OnSchedule } from '../jobs/job.js';
import { getCapabilities } from '../status/get-capabilities.js';
import {
  type ChunkEmbedding,
  type ChunkText,
  EmbeddingsRepository,
} from './embeddings.repository.js';
import { ChunksInsertedEvent } from './search.events.js';
import { encodeVector } from './vectors.js';

interface EmbedChunksPayload {
  ownerId: string;
  /** The cursor of a backfill, which proceeds from the newest chunk to the oldest. */
  beforeId?: number;
}

const BATCH_SIZE = 32;
/** The scheduled backfill takes over after the last attempt. */
const MAX_ATTEMPTS = 3;

const embedChunksJob = new Job<EmbedChunksPayload>('embed_chunks', MAX_ATTEMPTS);

/** Keeps an embedding of the current model for exactly the chunks that consent covers. */
@Injectable()
export class ChunkEmbedder {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly repository: EmbeddingsRepository,
    private readonly accountRepository: AccountRepository,
    private readonly aiGateway: AiGateway,
  ) {}

  @OnDomainEvent(ChunksInsertedEvent)
  embedNewChunks(transaction: Transaction, { ownerIds }: ChunksInsertedEvent): Promise<void> {
    return this.enqueueBackfills(transaction, ownerIds);
  }

  @OnDomainEvent(UserUpdatedEvent)
  async applyConsent(
    transaction: Transaction,
    { user, previousUser }: UserUpdatedEvent,
  ): Promise<void> {
    if (hasAdditionalConsent(previousUser, user)) {
      await this.repository.deleteWithoutConsent(transaction, user.id);
    }
    if (hasAdditionalConsent(user, previousUser)) {
      await this.enqueueBackfills(transaction, [user.id]);
    }
  }

  /** Catches up after a change of EMBEDDING_MODEL, an outage of the model or a restored record. */
  @OnSchedule('backfill_embeddings', '*/30 * * * *')
  backfillEmbeddings(): Promise<void> {
    return this.enqueueBackfills(this.database, null);
  }

  /** Embeds one batch and enqueues the next, so that a large backfill does not occupy a worker. */
  @OnJob(embedChunksJob)
  async embedNextBatch(
    { ownerId, beforeId = Number.MAX_SAFE_INTEGER }: EmbedChunksPayload,
    { signal }: JobContext,
  ): Promise<void> {
    const model = this.config.EMBEDDING_MODEL;
    const [owner] = await this.accountRepository.findByIds(this.database, [ownerId]);
    if (!model || !owner) {
      return;
    }
    const chunks = await this.repository.findMissing(this.database, {
      ownerId,
      model,
      beforeId,
      limit: BATCH_SIZE,
    });
    if (chunks.length === 0) {
      return;
    }
    const embeddings = await this.embedAcceptedChunks(owner, chunks, signal);
    await this.database.runTransaction(async transaction => {
      await this.repository.saveEmbeddings(transaction, ownerId, model, embeddings);
      if (chunks.length === BATCH_SIZE) {
        await embedChunksJob.enqueue(
          transaction,
          { ownerId, beforeId: chunks.at(-1)?.id },
          { jobKey: `embed_older_chunks:${ownerId}` },
        );
      }
    });
  }

  /** A null `userIds` means all users. */
  private async enqueueBackfills(database: Queryable, userIds: string[] | null): Promise<void> {
    if (!getCapabilities(this.config).embeddings) {
      return;
    }
    for (const ownerId of await this.repository.findConsentingUserIds(database, userIds)) {
      await embedChunksJob.enqueue(database, { ownerId }, { jobKey: `embed_chunks:${ownerId}` });
    }
  }

  /** One chunk that exceeds the model's context fails its batch, so a failed batch is retried chunk by chunk. */
  private async embedAcceptedChunks(
    owner: User,
    chunks: ChunkText[],
    signal: AbortSignal,
  ): Promise<ChunkEmbedding[]> {
    try {
      return await this.embedChunks(owner, chunks, signal);
    } catch (error) {
      const outcomes = await Promise.allSettled(
        chunks.map(chunk => this.embedChunks(owner, [chunk], signal)),
      );
      const embeddings = outcomes.flatMap(outcome =>
        outcome.status === 'fulfilled' ? outcome.value : [],
      );
      if (embeddings.length === 0) {
        throw error;
      }
      return embeddings;
    }
  }

  private async embedChunks(
    owner: User,
    chunks: ChunkText[],
    signal: AbortSignal,
  ): Promise<ChunkEmbedding[]> {
    const vectors = await this.aiGateway.embedTexts({
      userId: owner.id,
      // The chunks were selected under these categories, so withdrawing any of them stops the call.
      categories: owner.aiConsentCategories,
      texts: chunks.map(chunk => chunk.text),
      signal,
    });
    return chunks.map((chunk, index) => ({
      chunkId: chunk.id,
      ...encodeVector(vectors[index] ?? []),
    }));
  }
}

function hasAdditionalConsent(user: User, otherUser: User): boolean {
  return CONSENT_CATEGORIES.some(
    category => hasConsent(user, category) && !hasConsent(otherUser, category),
  );
}
