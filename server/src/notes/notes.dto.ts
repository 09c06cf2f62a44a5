import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';
import { sanitizeText } from '../common/text.js';
import { MAX_NOTE_BLOCK_COUNT, NOTE_BLOCK_TYPES } from '../domain/note-content.js';

const MAX_BLOCK_ID_LENGTH = 64;

export const noteBlockSchema = z
  .object({
    id: createTextSchema(MAX_BLOCK_ID_LENGTH),
    type: z.enum(NOTE_BLOCK_TYPES),
    text: z.string().overwrite(sanitizeText).optional(),
    checked: z.boolean().optional(),
    imageId: idSchema.optional(),
  })
  .meta({ id: 'NoteBlock' });
export type NoteBlock = z.infer<typeof noteBlockSchema>;

const blockFieldsSchema = noteBlockSchema
  .partial({ id: true })
  .refine(
    block => (block.type === 'image') === (block.imageId !== undefined),
    'imageId is required on an image block and not allowed on other blocks',
  );

export const noteFieldsSchema = z.object({
  projectId: idSchema.nullable(),
  title: titleSchema,
  blocks: z.array(blockFieldsSchema).max(MAX_NOTE_BLOCK_COUNT),
  versionId: idSchema.describe('Identifies this state of blocks. Generated if omitted'),
  baseVersionId: idSchema
    .nullable()
    .describe('The versionId from which blocks was edited. Without it, no conflict is detected'),
  deletedAt: instantSchema.nullable(),
});
export type NoteFields = z.infer<typeof noteFieldsSchema>;

export const notePatchSchema = noteFieldsSchema.partial().extend(patchMetadataShape);
export type NotePatch = z.infer<typeof notePatchSchema>;

export const noteSchema = noteFieldsSchema
  .omit({ baseVersionId: true })
  .extend({ ...recordMetadataShape, blocks: z.array(noteBlockSchema) })
  .meta({ id: 'Note' });
export type Note = z.infer<typeof noteSchema>;

export const noteQuerySchema = pageQuerySchema.extend({ projectId: idSchema.optional() });
export type NoteQuery = z.infer<typeof noteQuerySchema>;
