// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const googleConnectionFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type GoogleConnectionFields = z.infer<typeof googleConnectionFieldsSchema>;
export const googleConnectionSchema = googleConnectionFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'GoogleConnection' });
export type GoogleConnection = z.infer<typeof googleConnectionSchema>;
