import { z } from 'zod';
import { userSchema } from '../account/account.dto.js';
import { emailSchema, localeSchema, timeZoneSchema } from '../common/schemas.js';
import { SIGN_IN_CODE_LENGTH } from '../domain/limits.js';

export const signInCodeSchema = z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

/** The settings that a new account starts with. */
export const deviceSettingsShape = {
  locale: localeSchema.default('en'),
  tz: timeZoneSchema.default('UTC'),
};

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  ...deviceSettingsShape,
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
