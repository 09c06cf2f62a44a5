import { z } from 'zod';
import { pageQuerySchema } from '../common/pagination.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  patchMetadataShape,
  recordMetadataShape,
  titleSchema,
} from '../common/schemas.js';
import { MAX_REMINDER_MIN } from '../domain/limits.js';

const instantOrDateSchema = z.union(
  [instantSchema, dateSchema],
  'must be an ISO instant with an offset, or a date, between 1900 and 2999',
);

export const eventFieldsSchema = z.object({
  projectId: idSchema.nullable(),
  title: titleSchema,
  start: instantOrDateSchema.describe('An instant, or the first date of an all-day event'),
  end: instantOrDateSchema.describe('An instant, or the date after an all-day event'),
  isAllDay: z.boolean(),
  isBusy: z.boolean(),
  reminderMin: z.int().min(0).max(MAX_REMINDER_MIN).nullable(),
  location: titleSchema.nullable(),
  notes: longTextSchema.nullable(),
  deletedAt: instantSchema.nullable(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventPatchSchema = eventFieldsSchema.partial().extend(patchMetadataShape);
export type EventPatch = z.infer<typeof eventPatchSchema>;

export const eventSchema = eventFieldsSchema
  .extend({
    ...recordMetadataShape,
    source: z.enum(['local', 'google']),
    externalId: z.string().nullable(),
    isReadOnly: z.boolean(),
  })
  .meta({ id: 'Event' });
export type Event = z.infer<typeof eventSchema>;

/** What an import may write: a client's fields and the server-only ones. */
export type ImportedEventFields = EventFields & Pick<Event, 'source' | 'externalId' | 'isReadOnly'>;

export const eventQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  from: instantOrDateSchema.optional().describe("An instant, or the first date in the user's zone"),
  to: instantOrDateSchema.optional().describe("An instant, or the last date in the user's zone"),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;
