import { Injectable } from '@nestjs/common';
import { DomainEvents } from '../common/domain-events.js';
import { sanitizeText } from '../common/text.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/transaction.js';
import type { SearchEntityType } from '../domain/search.js';
import { OnInterval } from '../jobs/interval-runner.js';
import { chunkPassages, type Passage } from './chunk-passages.js';
import {
  type Chunk,
  ChunksRepository,
  type EntityReference,
  getEntityKey,
} from './chunks.repository.js';
import { type SearchUpdate, SearchUpdatesRepository } from './search-updates.repository.js';
import { ChunksInsertedEvent } from './search.events.js';
import { VocabularyChanges } from './vocabulary-changes.js';
import { VocabularyRepository } from './vocabulary.repository.js';

export interface SearchEntity extends EntityReference {
  ownerId: string;
  title: string;
}

export interface SearchDocument extends SearchEntity {
  /** Undefined keeps the indexed passages and replaces only the title. */
  passages?: Passage[];
}

const UPDATE_INTERVAL_MS = 100;
const UPDATE_BATCH_SIZE = 200;
const INSERT_BATCH_SIZE = 500;

/**
 * Writes the search index. It holds only text: a search reads the base, project, shares and
 * `deletedAt` from the entity's own table, so moving, deleting and restoring need no call.
 *
 * A user's write calls `enqueueUpdate`. The other methods lock the owner's vocabulary and are for the worker.
 */
@Injectable()
export class SearchIndex {
  constructor(
    private readonly database: Database,
    private readonly domainEvents: DomainEvents,
    private readonly chunksRepository: ChunksRepository,
    private readonly updatesRepository: SearchUpdatesRepository,
    private readonly vocabularyRepository: VocabularyRepository,
  ) {}

  /** Indexes a new or changed title soon after the commit. `text`, if given, replaces the passages. */
  enqueueUpdate(transaction: Transaction, entity: SearchEntity, text?: string): Promise<void> {
    return this.updatesRepository.insertUpdate(transaction, { ...entity, text: text ?? null });
  }

  /** Replaces the entity's title and text. With no passages it is found by its title alone. */
  replacePassages(
    transaction: Transaction,
    entity: SearchEntity,
    passages: Passage[],
  ): Promise<void> {
    return this.replaceDocuments(transaction, [{ ...entity, passages }]);
  }

  replaceDocuments(transaction: Transaction, documents: SearchDocument[]): Promise<void> {
    return this.replaceChunks(
      transaction,
      documents.map(document => ({ ...document, isTitleOnly: !document.passages })),
      documents.flatMap(buildChunks),
    );
  }

  /** Removes the text, words and embeddings of purged entities. */
  removeEntities(
    transaction: Transaction,
    entityType: SearchEntityType,
    entityIds: string[],
  ): Promise<void> {
    return this.replaceChunks(
      transaction,
      entityIds.map(entityId => ({ entityType, entityId, isTitleOnly: false })),
      [],
    );
  }

  @OnInterval(UPDATE_INTERVAL_MS)
  async applyUpdates(): Promise<void> {
    let hasMore = await this.updatesRepository.hasUpdates(this.database);
    while (hasMore) {
      hasMore = await this.database.runTransaction(async transaction => {
        const updates = await this.updatesRepository.takeOldest(transaction, UPDATE_BATCH_SIZE);
        await this.replaceDocuments(transaction, mergeUpdates(updates));
        return updates.length === UPDATE_BATCH_SIZE;
      });
    }
  }

  /** Unchanged chunks keep their rows, and with them their embeddings. */
  private async replaceChunks(
    transaction: Transaction,
    entities: (EntityReference & { isTitleOnly: boolean })[],
    chunks: Chunk[],
  ): Promise<void> {
    // Without the lock, two jobs could both insert the same chunk.
    await transaction.lockKeys([...new Set(chunks.map(chunk => `search:${getEntityKey(chunk)}`))]);
    const newChunkByKey = new Map(chunks.map(chunk => [getChunkKey(chunk), chunk]));
    const obsoleteIds: number[] = [];
    for (const storedChunk of await this.chunksRepository.findByEntities(transaction, entities)) {
      const isUnchanged = newChunkByKey.delete(getChunkKey(storedChunk));
      if (!isUnchanged) {
        obsoleteIds.push(storedChunk.id);
      }
    }
    const newChunks = [...newChunkByKey.values()];

    const changes = new VocabularyChanges();
    changes.subtractChunks(await this.chunksRepository.deleteByIds(transaction, obsoleteIds));
    for (let index = 0; index < newChunks.length; index += INSERT_BATCH_SIZE) {
      const batch = newChunks.slice(index, index + INSERT_BATCH_SIZE);
      changes.addChunks(await this.chunksRepository.insertChunks(transaction, batch));
    }
    await this.vocabularyRepository.applyChanges(transaction, changes);
    await this.domainEvents.publishEvent(
      transaction,
      new ChunksInsertedEvent([...new Set(newChunks.map(chunk => chunk.ownerId))]),
    );
  }
}

function buildChunks({
  entityType,
  entityId,
  ownerId,
  title,
  passages = [],
}: SearchDocument): Chunk[] {
  const entity = { entityType, entityId, ownerId };
  const chunks: Chunk[] = [
    { ...entity, isTitle: true, text: sanitizeText(title), page: null, segments: [] },
    ...chunkPassages(passages).map(content => ({ ...entity, isTitle: false, ...content })),
  ];
  return chunks.filter(chunk => chunk.text !== '');
}

function getChunkKey(chunk: Chunk): string {
  const segments = chunk.segments.map(({ offset, startSec }) => [offset, startSec]);
  return [getEntityKey(chunk), chunk.ownerId, chunk.isTitle, chunk.page, segments, chunk.text].join(
    '|',
  );
}

/** Returns each entity's latest title and latest text. */
function mergeUpdates(updates: SearchUpdate[]): SearchDocument[] {
  const documentByKey = new Map<string, SearchDocument>();
  for (const { text, ...entity } of updates) {
    const key = getEntityKey(entity);
    const passages = text === null ? documentByKey.get(key)?.passages : [{ text }];
    documentByKey.set(key, { ...entity, passages });
  }
  return [...documentByKey.values()];
}
