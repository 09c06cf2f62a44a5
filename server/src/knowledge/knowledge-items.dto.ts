// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const knowledgeItemFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type KnowledgeItemFields = z.infer<typeof knowledgeItemFieldsSchema>;
export const knowledgeItemSchema = knowledgeItemFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'KnowledgeItem' });
export type KnowledgeItem = z.infer<typeof knowledgeItemSchema>;
