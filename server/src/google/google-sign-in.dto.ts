import { z } from 'zod';
import { deviceSettingsShape, signInCodeSchema } from '../auth/auth.dto.js';

export const googleSignInRequestSchema = z.object({
  idToken: z.string().min(1).max(8192),
  code: signInCodeSchema
    .optional()
    .describe('The e-mail code, after an email_confirmation_required response'),
  ...deviceSettingsShape,
});
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;
