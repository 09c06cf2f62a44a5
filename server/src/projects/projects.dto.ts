import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  instantSchema,
  longTextSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';
import { PROJECT_COLORS } from '../domain/project-defaults.js';

export const projectFieldsSchema = z.object({
  title: titleSchema,
  goal: longTextSchema.nullable(),
  color: z.enum(PROJECT_COLORS),
  status: z.enum(['active', 'archived']),
  deletedAt: instantSchema.nullable(),
});
export type ProjectFields = z.infer<typeof projectFieldsSchema>;

export const projectPatchSchema = projectFieldsSchema.partial().extend(patchMetadataShape);
export type ProjectPatch = z.infer<typeof projectPatchSchema>;

export const projectSchema = projectFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'Project' });
export type Project = z.infer<typeof projectSchema>;

export const projectQuerySchema = pageQuerySchema.extend({
  status: projectFieldsSchema.shape.status.optional(),
  titleContains: titleSchema.optional().describe('A part of the title. Case is ignored'),
});
export type ProjectQuery = z.infer<typeof projectQuerySchema>;
