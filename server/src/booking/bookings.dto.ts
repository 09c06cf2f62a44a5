import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  recordMetadataShape,
  timeZoneSchema,
} from '../common/schemas.js';
import { sanitizeText, toSingleLine } from '../common/text.js';
import { MAX_NAME_LENGTH } from '../domain/limits.js';

export const MAX_CONTACT_LENGTH = 254;

export const bookingSchema = z
  .object({
    ...recordMetadataShape,
    linkId: idSchema.nullable().describe('Null once the link has been purged'),
    eventId: idSchema.nullable().describe('Null once the guest or the owner has cancelled'),
    title: z.string().describe("The link's title at the time of booking"),
    start: instantSchema,
    end: instantSchema,
    guestName: z.string(),
    guestContact: z.string(),
    cancelledAt: instantSchema.nullable(),
  })
  .meta({ id: 'Booking' });
export type Booking = z.infer<typeof bookingSchema>;

/** A slug or a guest token in a URL path. */
export const pathSecretSchema = z.string().overwrite(sanitizeText);

export const slotQuerySchema = z.object({
  from: dateSchema
    .optional()
    .describe("The first date in the link's zone. Default: the first open date"),
  to: dateSchema
    .optional()
    .describe("The last date in the link's zone. Default: 30 days after `from`"),
});
export type SlotQuery = z.infer<typeof slotQuerySchema>;

export const slotListSchema = z.object({ slots: z.array(instantSchema) });
export type SlotList = z.infer<typeof slotListSchema>;

export const bookingRequestSchema = z.object({
  start: instantSchema,
  guestName: createTextSchema(MAX_NAME_LENGTH).overwrite(toSingleLine).min(1),
  guestContact: createTextSchema(MAX_CONTACT_LENGTH)
    .overwrite(toSingleLine)
    .min(1)
    .describe('Any text. An e-mail address receives the confirmation'),
  tz: timeZoneSchema
    .optional()
    .describe("The zone of times in mail to the guest. Default: the link's"),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const bookingConfirmationSchema = z.object({
  id: idSchema,
  start: instantSchema,
  end: instantSchema,
  cancellationUrl: z.string(),
});
export type BookingConfirmation = z.infer<typeof bookingConfirmationSchema>;
