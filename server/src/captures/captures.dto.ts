import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  longTextSchema,
  patchMetadataShape,
  recordMetadataShape,
} from '../common/schemas.js';
import { taskFieldsSchema } from '../tasks/tasks.dto.js';

export const MAX_DRAFT_COUNT = 50;

export const captureDraftSchema = taskFieldsSchema
  .pick({
    title: true,
    notes: true,
    projectId: true,
    dueDate: true,
    dueTime: true,
    repeatRule: true,
    estimateMin: true,
    priority: true,
  })
  .extend({ id: idSchema, type: z.enum(['task', 'event', 'note']) })
  .meta({
    id: 'CaptureDraft',
    description:
      'An event starts at dueDate and dueTime and lasts estimateMin. The text of a note is in notes.',
  });
export type CaptureDraft = z.infer<typeof captureDraftSchema>;

export const captureFieldsSchema = z.object({
  input: longTextSchema,
  drafts: z.array(captureDraftSchema).max(MAX_DRAFT_COUNT),
  state: z.enum(['draft', 'saved', 'discarded']),
  deletedAt: instantSchema.nullable(),
});
export type CaptureFields = z.infer<typeof captureFieldsSchema>;

export const capturePatchSchema = captureFieldsSchema.partial().extend(patchMetadataShape);
export type CapturePatch = z.infer<typeof capturePatchSchema>;

export const captureSchema = captureFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'Capture' });
export type Capture = z.infer<typeof captureSchema>;
