import { z } from 'zod';
import { dateSchema, timeZoneSchema } from '../../common/schemas.js';
import { isMalformedEmail } from '../booking-text.js';
import { bookingRequestSchema } from '../bookings.dto.js';

/** An invalid value falls back to its default, so that an edited URL still opens the page. */
export const linkPageQuerySchema = z.object({
  date: dateSchema.optional().catch(undefined),
  tz: timeZoneSchema.optional().catch(undefined),
});
export type LinkPageQuery = z.infer<typeof linkPageQuerySchema>;

/** The form as typed. It is validated later, so that an error page can repeat the input. */
export const bookingFormSchema = linkPageQuerySchema.extend({
  start: z.string().catch(''),
  guestName: z.string().catch(''),
  guestContact: z.string().catch(''),
});
export type BookingForm = z.infer<typeof bookingFormSchema>;

/** Stricter than the API, because a guest with a mistyped address would get no confirmation. */
export const formRequestSchema = bookingRequestSchema.refine(
  ({ guestContact }) => !isMalformedEmail(guestContact),
  { path: ['guestContact'] },
);
