import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localeSchema,
  patchMetadataShape,
  timeSchema,
  timeZoneSchema,
} from '../common/schemas.js';
import { CONSENT_CATEGORIES } from '../domain/consent.js';
import { MAX_NAME_LENGTH } from '../domain/limits.js';
import { TIERS } from '../domain/tiers.js';

const consentCategorySchema = z.enum(CONSENT_CATEGORIES);
export type ConsentCategory = z.infer<typeof consentCategorySchema>;

export const userFieldsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH),
  locale: localeSchema,
  tz: timeZoneSchema,
  /** True once the user has confirmed the language after the first sign-in. */
  isOnboarded: z.boolean(),
  aiEnabled: z.boolean(),
  aiConsentCategories: z
    .array(consentCategorySchema)
    .overwrite(categories => [...new Set(categories)]),
  holidayCountry: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  workdayStart: timeSchema,
  workdayEnd: timeSchema,
});
export type UserFields = z.infer<typeof userFieldsSchema>;

export const userPatchSchema = userFieldsSchema.partial().extend(patchMetadataShape);
export type UserPatch = z.infer<typeof userPatchSchema>;

export const userSchema = userFieldsSchema
  .extend({
    id: idSchema,
    email: z.string(),
    aiConsentAt: instantSchema.nullable(),
    tier: z.enum(TIERS),
    tierExpiresAt: instantSchema.nullable(),
    pausedTiers: z
      .array(z.enum(TIERS))
      .describe('Lower tiers with paid time that runs after `tierExpiresAt`'),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;
