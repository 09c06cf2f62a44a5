import { z } from 'zod';
import { dateSchema, localeSchema } from '../common/schemas.js';

export const countryQuerySchema = z.object({ locale: localeSchema.default('en') });
export type CountryQuery = z.infer<typeof countryQuerySchema>;

export const holidayQuerySchema = countryQuerySchema.extend({
  country: z.string().length(2).toUpperCase().describe('A code from GET /holidays/countries'),
  // The data for lunar calendars covers only these years.
  year: z.coerce.number().int().min(1970).max(2079),
});
export type HolidayQuery = z.infer<typeof holidayQuerySchema>;

export const holidayListSchema = z.object({
  items: z.array(
    z.object({ country: z.string(), date: dateSchema, name: z.string() }).meta({ id: 'Holiday' }),
  ),
});
export type HolidayList = z.infer<typeof holidayListSchema>;

export const countryListSchema = z.object({
  items: z.array(z.object({ code: z.string(), name: z.string() }).meta({ id: 'HolidayCountry' })),
});
export type CountryList = z.infer<typeof countryListSchema>;
