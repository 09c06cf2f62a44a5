import { z } from 'zod';
import { idSchema, instantSchema, recordMetadataShape } from '../common/schemas.js';

export const bookingSchema = z
  .object({
    ...recordMetadataShape,
    linkId: idSchema.nullable().describe('Null once the link has been purged'),
    eventId: idSchema.nullable().describe('Null once the booking is cancelled'),
    title: z.string().describe("The link's title at the time of booking"),
    start: instantSchema,
    end: instantSchema,
    guestName: z.string(),
    guestContact: z.string(),
    cancelledAt: instantSchema.nullable(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;
