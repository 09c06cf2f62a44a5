// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const recordingFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type RecordingFields = z.infer<typeof recordingFieldsSchema>;
export const recordingSchema = recordingFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'Recording' });
export type Recording = z.infer<typeof recordingSchema>;
