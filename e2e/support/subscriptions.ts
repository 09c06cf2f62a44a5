import { sendControlRequest } from './TestAccount';

export function createSubscriptionCode(tier, monthCount) {
  return sendControlRequest('/subscription-codes', { tier, monthCount });
}

export async function grantTier(account, tier, monthCount) {
  const code = await createSubscriptionCode(tier, monthCount);
  await account.sendRequest('POST', '/account/subscription', { code });
}
