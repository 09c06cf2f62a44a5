import { z } from 'zod';
import { MAX_SUBSCRIPTION_CODE_LENGTH } from '../domain/limits.js';
import { TIERS } from '../domain/tiers.js';

export const redemptionRequestSchema = z.object({
  code: z.string().max(MAX_SUBSCRIPTION_CODE_LENGTH),
});
export type RedemptionRequest = z.infer<typeof redemptionRequestSchema>;

/** What a code is worth. */
export const subscriptionGrantSchema = z
  .object({ tier: z.enum(TIERS), monthCount: z.int() })
  .meta({ id: 'SubscriptionGrant' });
export type SubscriptionGrant = z.infer<typeof subscriptionGrantSchema>;
