import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';
import { MAX_FILE_BYTES } from '../domain/limits.js';
import { MEDIA_KINDS } from '../domain/media.js';

/** `kind` and `bytes` are the client's estimate until the upload replaces them. */
export const mediaFieldsSchema = z.object({
  fileName: titleSchema,
  kind: z.enum(MEDIA_KINDS),
  bytes: z.int().min(0).max(MAX_FILE_BYTES),
  deletedAt: instantSchema.nullable(),
});
export type MediaFields = z.infer<typeof mediaFieldsSchema>;

export const mediaPatchSchema = mediaFieldsSchema.partial().extend(patchMetadataShape);
export type MediaPatch = z.infer<typeof mediaPatchSchema>;

export const mediaSchema = mediaFieldsSchema
  .extend({
    ...recordMetadataShape,
    mime: z.string().nullable(),
    uploadedAt: instantSchema.nullable().describe('Null while the server has no content'),
  })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

export const signedMediaSchema = mediaSchema
  .extend({ url: z.url(), urlExpiresAt: instantSchema })
  .meta({ id: 'SignedMedia' });
export type SignedMedia = z.infer<typeof signedMediaSchema>;

export const uploadQuerySchema = z.object({
  id: idSchema.optional().describe('A client-generated id, which makes the upload idempotent'),
});
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

/** The defaults make an unsigned request fail the signature check instead of validation. */
export const downloadQuerySchema = z.object({
  user: z.string().default(''),
  expires: z.string().default(''),
  signature: z.string().default(''),
});
export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
