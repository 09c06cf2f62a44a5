// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const captureFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type CaptureFields = z.infer<typeof captureFieldsSchema>;
export const captureSchema = captureFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'Capture' });
export type Capture = z.infer<typeof captureSchema>;
