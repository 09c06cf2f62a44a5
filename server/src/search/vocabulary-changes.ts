import type { ChunkVocabulary } from './chunks.repository.js';

interface VocabularyDelta {
  chunkCount: number;
  chunkCountByWord: Map<string, number>;
}

/** Sums what inserted and deleted chunks change in each owner's vocabulary. */
export class VocabularyChanges {
  readonly deltaByOwnerId = new Map<string, VocabularyDelta>();

  addChunks(chunks: ChunkVocabulary[]): void {
    chunks.forEach(chunk => this.countChunk(chunk, 1));
  }

  subtractChunks(chunks: ChunkVocabulary[]): void {
    chunks.forEach(chunk => this.countChunk(chunk, -1));
  }

  private countChunk({ ownerId, distinctWords }: ChunkVocabulary, sign: 1 | -1): void {
    const delta = this.deltaByOwnerId.get(ownerId) ?? {
      chunkCount: 0,
      chunkCountByWord: new Map<string, number>(),
    };
    this.deltaByOwnerId.set(ownerId, delta);
    delta.chunkCount += sign;
    for (const word of distinctWords) {
      delta.chunkCountByWord.set(word, (delta.chunkCountByWord.get(word) ?? 0) + sign);
    }
  }
}
