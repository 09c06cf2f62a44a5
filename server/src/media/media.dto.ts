// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const mediaFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type MediaFields = z.infer<typeof mediaFieldsSchema>;
export const mediaSchema = mediaFieldsSchema.extend(recordMetadataShape).meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;
