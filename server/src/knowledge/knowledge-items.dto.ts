import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';
import {
  INDEX_STATUS_BY_REASON,
  type IndexReason,
  KNOWLEDGE_ITEM_TYPES,
  MAX_URL_LENGTH,
} from '../domain/knowledge.js';

export const knowledgeItemFieldsSchema = z.object({
  baseId: idSchema,
  type: z.enum(KNOWLEDGE_ITEM_TYPES),
  title: titleSchema,
  mediaId: idSchema.nullable(),
  url: createTextSchema(MAX_URL_LENGTH)
    .check(z.url({ protocol: /^https?$/ }))
    .nullable(),
  noteId: idSchema.nullable(),
  deletedAt: instantSchema.nullable(),
});
export type KnowledgeItemFields = z.infer<typeof knowledgeItemFieldsSchema>;

export const knowledgeItemPatchSchema = knowledgeItemFieldsSchema
  .partial()
  .extend(patchMetadataShape);
export type KnowledgeItemPatch = z.infer<typeof knowledgeItemPatchSchema>;

export const knowledgeItemSchema = knowledgeItemFieldsSchema
  .extend({
    ...recordMetadataShape,
    indexStatus: z.enum(['pending', 'ready', 'failed']),
    indexReason: z.enum(Object.keys(INDEX_STATUS_BY_REASON) as IndexReason[]).nullable(),
    mime: z.string().nullable(),
    pageCount: z.int().nullable(),
    durationSec: z.int().nullable(),
  })
  .meta({ id: 'KnowledgeItem' });
export type KnowledgeItem = z.infer<typeof knowledgeItemSchema>;

export const knowledgeItemQuerySchema = pageQuerySchema.extend({ baseId: idSchema.optional() });
export type KnowledgeItemQuery = z.infer<typeof knowledgeItemQuerySchema>;

export const itemSectionSchema = z
  .object({ text: z.string(), page: z.int().nullable(), startSec: z.int().nullable() })
  .meta({ id: 'ItemSection' });
export type ItemSection = z.infer<typeof itemSectionSchema>;

/** `cursor` is the index of the first section to return. */
export const itemTextQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce.number().int().min(0).max(1_000_000_000).default(0),
});
export type ItemTextQuery = z.infer<typeof itemTextQuerySchema>;
