import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  patchMetadataShape,
  recordMetadataShape,
} from '../common/schemas.js';
import { ATTACHMENT_TARGET_TYPES } from '../domain/knowledge.js';

export const knowledgeAttachmentFieldsSchema = z.object({
  baseId: idSchema,
  targetType: z.enum(ATTACHMENT_TARGET_TYPES),
  targetId: idSchema,
  deletedAt: instantSchema.nullable(),
});
export type KnowledgeAttachmentFields = z.infer<typeof knowledgeAttachmentFieldsSchema>;

export const knowledgeAttachmentPatchSchema = knowledgeAttachmentFieldsSchema
  .partial()
  .extend(patchMetadataShape);
export type KnowledgeAttachmentPatch = z.infer<typeof knowledgeAttachmentPatchSchema>;

export const knowledgeAttachmentSchema = knowledgeAttachmentFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'KnowledgeAttachment' });
export type KnowledgeAttachment = z.infer<typeof knowledgeAttachmentSchema>;
