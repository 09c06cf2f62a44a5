// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const noteFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type NoteFields = z.infer<typeof noteFieldsSchema>;
export const noteSchema = noteFieldsSchema.extend(recordMetadataShape).meta({ id: 'Note' });
export type Note = z.infer<typeof noteSchema>;
