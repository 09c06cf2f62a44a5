import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInDays } from 'date-fns/differenceInDays';
import { beforeEach, describe, expect, it } from 'vitest';
import { hashCode } from '../../src/subscriptions/subscription-code.js';
import { SubscriptionsService } from '../../src/subscriptions/subscriptions.service.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

const createCode = (tier, monthCount = 1) =>
  server.app.get(SubscriptionsService).createCode({ tier, monthCount });
const sendCode = (code, sender = user) => sender.http.post('/account/subscription').send({ code });
const getAccount = async () => (await user.http.get('/account')).body;
const getRemainingMonthCount = async () =>
  differenceInCalendarMonths((await getAccount()).tierExpiresAt, new Date());

async function redeemNewCode(tier, monthCount) {
  await sendCode(await createCode(tier, monthCount)).expect(200);
}

function setRemainingTime(interval) {
  return server.database.query('UPDATE users SET tier_expires_at = now() + $2 WHERE id = $1', [
    user.id,
    interval,
  ]);
}

async function expireCurrentTier() {
  await setRemainingTime('0');
  await server.runScheduledJob('expire_subscriptions');
}

describe('redeeming a code', () => {
  it("delivers the tier's limits to devices", async () => {
    const { cursor } = await user.pullChanges();

    await redeemNewCode('pro');

    const { changes } = await user.pullChanges({ since: cursor });
    expect(changes).toMatchObject([
      { record: { tier: 'pro' } },
      { record: { limits: { aiRequests: 1500 } } },
    ]);
  });

  it('sets the expiry', async () => {
    await redeemNewCode('pro', 12);

    expect(await getRemainingMonthCount()).toBe(12);
  });

  it.each(['01ab-cd23', ' 01AB CD23\n', '01AB–CD23', '01ABCD23', 'OlAB-CD23', 'oIAB-CD23'])(
    'reads %j as 01AB-CD23',
    typedCode => {
      expect(hashCode(typedCode)).toEqual(hashCode('01AB-CD23'));
    },
  );

  it('accepts one of several concurrent redemptions', async () => {
    const code = await createCode('pro');
    const senders = [user, user, await server.createUser(), await server.createUser()];

    const responses = await Promise.all(senders.map(sender => sendCode(code, sender)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('returns invalid_code for an unknown code', async () => {
    expect((await sendCode('AAAA-BBBB')).body.code).toBe('invalid_code');
  });

  it('returns rate_limited after ten failures', async () => {
    await Promise.all(Array.from({ length: 10 }, () => sendCode('AAAA')));

    expect((await sendCode(await createCode('pro'))).body.code).toBe('rate_limited');
  });
});

describe('existing paid time', () => {
  it('is extended by a code for the same tier', async () => {
    await redeemNewCode('pro', 12);

    await redeemNewCode('pro', 3);

    expect(await getRemainingMonthCount()).toBe(15);
  });

  it.each([
    ['starter', 'max'],
    ['max', 'starter'],
  ])('runs the higher tier first after %s and %s', async (firstTier, secondTier) => {
    await redeemNewCode(firstTier);

    await redeemNewCode(secondTier);

    expect(await getAccount()).toMatchObject({ tier: 'max', pausedTiers: ['starter'] });
  });

  it('resumes in full when the higher tier expires', async () => {
    await redeemNewCode('starter');
    await setRemainingTime('10 days 12 hours');
    await redeemNewCode('max');

    await expireCurrentTier();

    const { tier, tierExpiresAt } = await getAccount();
    expect([tier, differenceInDays(tierExpiresAt, new Date())]).toEqual(['starter', 10]);
  });

  it('resumes without an expiry if it had none', async () => {
    await server.app.get(SubscriptionsService).setTier(user.id, 'starter');
    await redeemNewCode('max');

    await expireCurrentTier();

    expect(await getAccount()).toMatchObject({ tier: 'starter', tierExpiresAt: null });
  });

  it('leaves a code unused if it would add nothing', async () => {
    await server.app.get(SubscriptionsService).setTier(user.id, 'pro');
    const code = await createCode('starter');

    await sendCode(code).expect(409);

    expect((await sendCode(code, await server.createUser())).status).toBe(200);
  });

  it('refuses a code that a paused tier without an expiry covers', async () => {
    await server.app.get(SubscriptionsService).setTier(user.id, 'pro');
    await redeemNewCode('max');

    expect((await sendCode(await createCode('pro'))).body.code).toBe('invalid_state');
  });
});

describe('expiry', () => {
  it('delivers the Free tier to devices', async () => {
    await redeemNewCode('pro');
    const { cursor } = await user.pullChanges();

    await expireCurrentTier();

    const { changes } = await user.pullChanges({ since: cursor });
    expect(changes).toMatchObject([
      { record: { tier: 'free' } },
      { record: { limits: { aiRequests: 50 } } },
    ]);
  });

  it('keeps a file readable above the Free storage limit', async () => {
    await redeemNewCode('pro');
    const { body: media } = await user.http
      .post('/media')
      .attach('file', Buffer.from('Menu'), 'menu.txt');
    await server.database.query('UPDATE usage_counters SET amount = 1e10 WHERE user_id = $1', [
      user.id,
    ]);

    await expireCurrentTier();

    expect(await (await fetch(media.url)).text()).toBe('Menu');
  });
});

it('ignores a tier that a client writes', async () => {
  await user.http.patch('/account').send({ tier: 'max' });
  await user.pushMutations(buildMutation('user', user.id, { tier: 'max' }));

  expect((await getAccount()).tier).toBe('free');
});
