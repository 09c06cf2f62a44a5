import { z } from 'zod';
import {
  dateSchema,
  instantSchema,
  patchMetadataShape,
  recordMetadataShape,
  timeSchema,
  timeZoneSchema,
  titleSchema,
} from '../common/schemas.js';
import { MAX_BOOKING_DURATION_MIN, MIN_BOOKING_DURATION_MIN } from '../domain/booking-rules.js';
import { WEEKDAYS } from '../domain/repeats.js';

const MAX_NOTICE_MIN = 30 * 24 * 60;
const MAX_BUFFER_MIN = 8 * 60;

export const bookingLinkFieldsSchema = z.object({
  title: titleSchema,
  durationMin: z.int().min(MIN_BOOKING_DURATION_MIN).max(MAX_BOOKING_DURATION_MIN),
  fromDate: dateSchema,
  toDate: dateSchema.describe('Inclusive'),
  dayStart: timeSchema,
  dayEnd: timeSchema,
  tz: timeZoneSchema.describe('The zone of the dates, daily hours and weekdays'),
  weekdays: z
    .array(z.enum(WEEKDAYS))
    .min(1)
    .overwrite(weekdays => WEEKDAYS.filter(weekday => weekdays.includes(weekday))),
  minNoticeMin: z.int().min(0).max(MAX_NOTICE_MIN),
  bufferMin: z.int().min(0).max(MAX_BUFFER_MIN),
  active: z.boolean(),
  deletedAt: instantSchema.nullable(),
});
export type BookingLinkFields = z.infer<typeof bookingLinkFieldsSchema>;

export const bookingLinkPatchSchema = bookingLinkFieldsSchema.partial().extend(patchMetadataShape);
export type BookingLinkPatch = z.infer<typeof bookingLinkPatchSchema>;

export const bookingLinkSchema = bookingLinkFieldsSchema
  .extend({
    ...recordMetadataShape,
    slug: z.string(),
    url: z.string().describe('The address of the guest page'),
  })
  .meta({ id: 'BookingLink' });
export type BookingLink = z.infer<typeof bookingLinkSchema>;
