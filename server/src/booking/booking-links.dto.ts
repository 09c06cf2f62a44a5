// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const bookingLinkFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type BookingLinkFields = z.infer<typeof bookingLinkFieldsSchema>;
export const bookingLinkSchema = bookingLinkFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'BookingLink' });
export type BookingLink = z.infer<typeof bookingLinkSchema>;
