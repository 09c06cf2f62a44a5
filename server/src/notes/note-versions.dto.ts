import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas.js';
import { noteBlockSchema } from './notes.dto.js';

export const noteVersionSchema = z
  .object({
    id: idSchema,
    noteId: idSchema,
    versionId: idSchema.describe('To restore the version, send its blocks with this baseVersionId'),
    blocks: z.array(noteBlockSchema),
    editedAt: instantSchema.describe('When the blocks were written'),
    createdAt: instantSchema.describe('When the blocks were overridden'),
  })
  .meta({ id: 'NoteVersion' });
export type NoteVersion = z.infer<typeof noteVersionSchema>;

export type NoteVersionContent = Pick<NoteVersion, 'versionId' | 'blocks' | 'editedAt'>;
