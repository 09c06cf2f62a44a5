import { z } from 'zod';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../domain/limits.js';
import { sanitizeText } from './text.js';

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength).overwrite(sanitizeText);
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const hasSupportedYear = (value: string): boolean => value >= '1900' && value < '3000';
const YEAR_RANGE_MESSAGE = 'year must be between 1900 and 2999';

export const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const idSchema = z.uuid().toLowerCase();
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timeSchema = z.iso.time({ precision: -1 });
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');
export const languageCodeSchema = z.string().regex(/^[a-z]{2}$/, 'must be an ISO 639-1 code');
export const localeSchema = z.enum(['en', 'ru', 'es']);
export type Locale = z.infer<typeof localeSchema>;

/** Accepts any offset and normalizes to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .overwrite(instant => new Date(instant).toISOString());

/** The server-managed fields of every owned record. */
export const recordMetadataShape = {
  id: idSchema,
  ownerId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
};

/** Added to an entity's optional fields to form the body of `PATCH /<entities>/:id`. */
export const patchMetadataShape = { updatedAt: instantSchema.optional() };
