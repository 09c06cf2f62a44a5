// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const knowledgeAttachmentFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type KnowledgeAttachmentFields = z.infer<typeof knowledgeAttachmentFieldsSchema>;
export const knowledgeAttachmentSchema = knowledgeAttachmentFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'KnowledgeAttachment' });
export type KnowledgeAttachment = z.infer<typeof knowledgeAttachmentSchema>;
