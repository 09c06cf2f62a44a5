import { ApiError } from '../common/api-error.js';
import { KNOWLEDGE_ITEM_DEFAULTS } from '../domain/knowledge.js';
import { mergeFields } from '../records/merge-fields.js';
import { buildNewRecordMetadata, type RecordWrite } from '../records/record-write.js';
import type { KnowledgeItemFields } from './knowledge-items.dto.js';
import type { StoredItem } from './knowledge-items.repository.js';

export const SOURCE_FIELD_NAMES = ['mediaId', 'url', 'noteId'] as const;

const SOURCE_FIELD_BY_TYPE = {
  note: 'noteId',
  link: 'url',
  document: 'mediaId',
  image: 'mediaId',
  audio: 'mediaId',
  video: 'mediaId',
} as const;

/** Throws `validation_failed` unless `write` names a base and exactly the source that its type needs. */
export function buildNewItem(write: RecordWrite<KnowledgeItemFields>, ownerId: string): StoredItem {
  const { baseId } = write.fields;
  if (!baseId) {
    throw new ApiError('validation_failed', 'baseId is required for a new item');
  }
  const item = mergeFields<StoredItem>(
    {
      ...KNOWLEDGE_ITEM_DEFAULTS,
      ...buildNewRecordMetadata(write, ownerId),
      baseId,
      type: getDefaultType(write.fields),
    },
    write,
  );
  const expectedField = SOURCE_FIELD_BY_TYPE[item.type];
  const receivedFields = SOURCE_FIELD_NAMES.filter(name => item[name] !== null);
  if (receivedFields.length !== 1 || receivedFields[0] !== expectedField) {
    throw new ApiError(
      'validation_failed',
      `type ${item.type} requires ${expectedField} as the only source, received [${receivedFields.join(', ')}]`,
    );
  }
  return item;
}

function getDefaultType({ noteId, url }: Partial<KnowledgeItemFields>): StoredItem['type'] {
  if (noteId) {
    return 'note';
  }
  return url ? 'link' : 'document';
}
