// SCAFFOLD
import { z } from 'zod';
import { instantSchema, recordMetadataShape } from '../common/schemas.js';
export const bookingFieldsSchema = z.object({ deletedAt: instantSchema.nullable() });
export type BookingFields = z.infer<typeof bookingFieldsSchema>;
export const bookingSchema = bookingFieldsSchema
  .extend(recordMetadataShape)
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;
