import { z } from 'zod';

export const capabilitiesSchema = z
  .object({
    ai: z.boolean(),
    embeddings: z.boolean(),
    transcription: z.boolean(),
    googleSignIn: z.boolean(),
    googleCalendar: z.boolean(),
    googleWebClientId: z.string().nullable(),
    upgradeUrl: z.string().nullable(),
    privacyPolicyUrl: z.string().nullable(),
  })
  .meta({ id: 'Capabilities' });
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });
export type Health = z.infer<typeof healthSchema>;
