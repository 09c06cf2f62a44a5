import { z } from 'zod';
import {
  instantSchema,
  longTextSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';

export const knowledgeBaseFieldsSchema = z.object({
  name: titleSchema,
  description: longTextSchema.nullable(),
  deletedAt: instantSchema.nullable(),
});
export type KnowledgeBaseFields = z.infer<typeof knowledgeBaseFieldsSchema>;

export const knowledgeBasePatchSchema = knowledgeBaseFieldsSchema
  .partial()
  .extend(patchMetadataShape);
export type KnowledgeBasePatch = z.infer<typeof knowledgeBasePatchSchema>;

export const knowledgeBaseSchema = knowledgeBaseFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'KnowledgeBase' });
export type KnowledgeBase = z.infer<typeof knowledgeBaseSchema>;
