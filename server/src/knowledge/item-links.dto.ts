import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  patchMetadataShape,
  recordMetadataShape,
} from '../common/schemas.js';

export const itemLinkFieldsSchema = z.object({
  fromItemId: idSchema,
  toItemId: idSchema,
  deletedAt: instantSchema.nullable(),
});
export type ItemLinkFields = z.infer<typeof itemLinkFieldsSchema>;

export const itemLinkPatchSchema = itemLinkFieldsSchema.partial().extend(patchMetadataShape);
export type ItemLinkPatch = z.infer<typeof itemLinkPatchSchema>;

export const itemLinkSchema = itemLinkFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'ItemLink' });
export type ItemLink = z.infer<typeof itemLinkSchema>;
