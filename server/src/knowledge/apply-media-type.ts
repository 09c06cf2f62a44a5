import type { Media } from '../media/media.dto.js';
import type { StoredItem } from './knowledge-items.repository.js';

/**
 * Consent depends on an item's type, so the file's kind overrides the client's claim. The exception
 * is `document`, which is also the kind of every unrecognized file.
 */
export function applyMediaType(item: StoredItem, { kind, mime }: Media): StoredItem {
  return { ...item, mime, type: kind === 'document' ? item.type : kind };
}
