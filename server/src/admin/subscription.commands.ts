import { z } from 'zod';
import type { User } from '../account/account.dto.js';
import { AccountService } from '../account/account.service.js';
import { emailSchema } from '../common/schemas.js';
import { TIERS } from '../domain/tiers.js';
import { SubscriptionsService } from '../subscriptions/subscriptions.service.js';
import { type AdminCommand, parseOptions } from './admin-command.js';
import { getUserByEmail } from './get-user-by-email.js';

const MAX_MONTH_COUNT = 120;
const MAX_CODE_COUNT = 10_000;

function createCountSchema(maxCount: number): z.ZodType<number> {
  return z.coerce.number(`must be an integer between 1 and ${maxCount}`).int().min(1).max(maxCount);
}

const codeOptionsSchema = z.object({
  tier: z.enum(TIERS).exclude(['free']),
  months: createCountSchema(MAX_MONTH_COUNT),
  count: createCountSchema(MAX_CODE_COUNT).default(1),
});

export const createCodeCommand: AdminCommand = {
  name: 'create-subscription-code',
  usage: '--tier starter|pro|max --months <count> [--count <count>]',
  async run(app, args) {
    const { tier, months, count } = parseOptions(codeOptionsSchema, args);
    for (let index = 0; index < count; index++) {
      console.log(await app.get(SubscriptionsService).createCode({ tier, monthCount: months }));
    }
  },
};

const tierOptionsSchema = z.object({
  email: emailSchema,
  tier: z.enum(TIERS),
  months: createCountSchema(MAX_MONTH_COUNT).optional(),
});

export const setTierCommand: AdminCommand = {
  name: 'set-tier',
  usage: '--email <address> --tier free|starter|pro|max [--months <count>]',
  async run(app, args) {
    const { email, tier, months } = parseOptions(tierOptionsSchema, args);
    const user = await getUserByEmail(app, email);
    await app.get(SubscriptionsService).setTier(user.id, tier, months);
    console.log(`Before: ${formatSubscription(user)}`);
    console.log(`After: ${formatSubscription(await app.get(AccountService).getUser(user.id))}`);
  },
};

function formatSubscription({ tier, tierExpiresAt, pausedTiers }: User): string {
  const period = tierExpiresAt ? `${tier} until ${tierExpiresAt}` : tier;
  return [period, ...pausedTiers.map(pausedTier => `${pausedTier} paused`)].join(', ');
}
