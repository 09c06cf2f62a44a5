// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const noteVersionFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type NoteVersionFields = z.infer<typeof noteVersionFieldsSchema>;
export const noteVersionSchema = noteVersionFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'NoteVersion' });
export type NoteVersion = z.infer<typeof noteVersionSchema>;
