// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const itemLinkFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type ItemLinkFields = z.infer<typeof itemLinkFieldsSchema>;
export const itemLinkSchema = itemLinkFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'ItemLink' });
export type ItemLink = z.infer<typeof itemLinkSchema>;
