export type StorageEntry = [key: string, text: string];

/** Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 600_000;
/** Precedes the chunk count in the value of a split entry. No JSON text starts with it. */
const CHUNK_COUNT_PREFIX = 'chunks:';
const CHUNK_KEY_PREFIX = 'chunk:';

/** The entries that store `text`: a single one, or a chunk count and the chunks. */
export function splitEntry(key: string, text: string): StorageEntry[] {
  if (text.length <= MAX_VALUE_LENGTH) {
    return [[key, text]];
  }
  const chunks: StorageEntry[] = [];
  let start = 0;
  while (start < text.length) {
    const lastIndex = start + MAX_VALUE_LENGTH - 1;
    const splitsSurrogatePair = (text.codePointAt(lastIndex) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? lastIndex : lastIndex + 1;
    chunks.push([getChunkKey(key, chunks.length), text.slice(start, end)]);
    start = end;
  }
  return [[key, CHUNK_COUNT_PREFIX + chunks.length], ...chunks];
}

/** Reverses `splitEntry`. `staleKeys` hold the chunks of values that were removed or shortened. */
export function joinEntries(storedEntries: StorageEntry[]): {
  entries: StorageEntry[];
  staleKeys: string[];
} {
  const chunks = new Map(storedEntries.filter(([key]) => key.startsWith(CHUNK_KEY_PREFIX)));
  const staleKeys = new Set(chunks.keys());
  const entries = storedEntries
    .filter(([key]) => !chunks.has(key))
    .map(([key, text]): StorageEntry => {
      if (!text.startsWith(CHUNK_COUNT_PREFIX)) {
        return [key, text];
      }
      const chunkCount = Number(text.slice(CHUNK_COUNT_PREFIX.length));
      const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(key, index));
      chunkKeys.forEach(chunkKey => staleKeys.delete(chunkKey));
      return [key, chunkKeys.map(chunkKey => chunks.get(chunkKey)).join('')];
    });
  return { entries, staleKeys: [...staleKeys] };
}

function getChunkKey(key: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${index}:${key}`;
}
