import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildUsage, buildUser } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const REDEEM_ROUTE = 'POST /account/subscription';

async function openPlans(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Upgrade');
  return app;
}

async function redeemCode(code) {
  await pressButton('Upgrade to Starter');
  await submitText('Subscription code', code);
}

function scriptUpgrade(api) {
  api.scriptReply(REDEEM_ROUTE, () => {
    api.setRecord('user', buildUser({ tier: 'pro' }));
    return Response.json({ tier: 'pro', monthCount: 12 });
  });
}

it('shows the tier, the reset date and three meters in Settings', async () => {
  const usage = buildUsage({ aiRequests: 12, transcriptionMinutes: 24, storageMb: 310 });
  await renderApp({ records: { usage: [usage] } });

  await pressButton('Settings');

  expect(screen.getByText(/^Free · resets (1 Feb|Feb 1)$/)).toBeOnTheScreen();
  expect(screen.getByText('12 of 50')).toBeOnTheScreen();
  expect(screen.getByText('24 of 30 min')).toBeOnTheScreen();
  expect(screen.getByText('310 MB of 500 MB')).toBeOnTheScreen();
});

it('names the paused tier that follows the current one', async () => {
  await openPlans({
    user: { tier: 'pro', tierExpiresAt: '2028-03-15T12:00:00.000Z', pausedTiers: ['starter'] },
  });

  expect(screen.getByText(/^Pro runs until .*2028, then you’re on Starter/)).toBeOnTheScreen();
});

it('opens UPGRADE_URL for the selected tier', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const api = createFakeApi();
  api.capabilities.upgradeUrl = 'https://shop.example.test';
  await openPlans({ api });

  await pressControl('radio', /Pro/);
  await pressButton('Upgrade to Pro');
  await pressButton('Get a code for Pro');

  expect(openUrl).toHaveBeenCalledWith('https://shop.example.test');
});

it('offers to extend the current tier', async () => {
  await openPlans({ user: { tier: 'pro' } });

  await pressControl('radio', /^Pro/);

  expect(screen.getByRole('button', { name: 'Extend Pro' })).toBeOnTheScreen();
});

it.each([
  ['transcriptionMinutes', 30, 'You’ve used this month’s 30 min of transcription'],
  ['transcriptionMinutes', 18, 'Only 12 min of transcription left this month'],
  ['storageMb', 500, 'Your 500 MB of storage is full'],
  ['storageMb', 460, 'Only 40 MB of storage left'],
])('names the limit %s at a usage of %i', async (limit, amount, expectedTitle) => {
  const { api } = await renderApp({
    user: { aiConsentCategories: ['tasks'] },
    records: { usage: [buildUsage({ [limit]: amount })] },
  });
  api.scriptReply('POST /ai/project-plan', () =>
    buildProblemResponse(429, 'tier_limit_reached', { limit }),
  );
  await pressButton('Plan with AI');
  await enterText('Goal', 'Move the studio');

  await pressButton('Draft a plan');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

describe('redeeming a code', () => {
  it('sends the code as typed', async () => {
    const { api } = await openPlans();
    scriptUpgrade(api);

    await redeemCode('abcd efgh');

    expect(api.listRequests(REDEEM_ROUTE)).toMatchObject([{ body: { code: 'abcd efgh' } }]);
  });

  it('reports what the code added', async () => {
    const { api } = await openPlans();
    scriptUpgrade(api);

    await redeemCode('abcd efgh');

    expect(screen.getByText('12 months of Pro added')).toBeOnTheScreen();
  });

  it('removes the message about the reached limit', async () => {
    const { api } = await renderApp({ records: { usage: [buildUsage({ aiRequests: 50 })] } });
    scriptUpgrade(api);
    await pressButton('Plan with AI');
    const message = screen.getByText('You’ve used this month’s 50 AI requests');

    await redeemCode('ABCD');

    expect(message).not.toBeOnTheScreen();
  });

  it('explains a refused code', async () => {
    const { api } = await openPlans();
    api.scriptReply(REDEEM_ROUTE, () => buildProblemResponse(400, 'invalid_code'));

    await redeemCode('ABCD');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That code is wrong or has already been used.',
    );
  });

  it('keeps a refused code in the field', async () => {
    const { api } = await openPlans();
    api.scriptReply(REDEEM_ROUTE, () => buildProblemResponse(400, 'invalid_code'));

    await redeemCode('ABCD');

    expect(screen.getByDisplayValue('ABCD')).toBeOnTheScreen();
  });

  it('keeps a typed code when the sheet is dismissed', async () => {
    await openPlans();
    await pressButton('Upgrade to Starter');
    const input = await enterText('Subscription code', '7KQ4');

    await fireEvent(input, 'accessibilityEscape');
    await advanceTime();
    await pressButton('Upgrade to Starter');

    expect(screen.getByLabelText('Subscription code')).toHaveDisplayValue('7KQ4');
  });

  it('does not send an empty code', async () => {
    const { api } = await openPlans();

    await redeemCode(' ');

    expect(api.listRequests(REDEEM_ROUTE)).toEqual([]);
  });
});
