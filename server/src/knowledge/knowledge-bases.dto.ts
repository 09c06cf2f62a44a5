// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const knowledgeBaseFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type KnowledgeBaseFields = z.infer<typeof knowledgeBaseFieldsSchema>;
export const knowledgeBaseSchema = knowledgeBaseFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'KnowledgeBase' });
export type KnowledgeBase = z.infer<typeof knowledgeBaseSchema>;
