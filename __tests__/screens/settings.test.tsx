import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../../test-support/createFakeApi';
import { pressButton, pressControl, renderApp } from '../../test-support/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

it('hides AI controls when AI is turned off', async () => {
  await openSettings();

  await pressControl('switch', 'Use AI');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Plan with AI' })).toBeNull();
});

it('says why AI is hidden on a server without a model', async () => {
  const api = createFakeApi();
  api.capabilities.ai = false;

  await openSettings({ api });

  expect(screen.getByText(/no AI model set up/)).toBeOnTheScreen();
});

it('withdraws consent for one category', async () => {
  const { api } = await openSettings({ user: { aiConsentCategories: ['tasks', 'audio'] } });
  await pressButton('What AI may see: 2 of 5');

  await pressControl('switch', 'Audio');

  expect(api.listRecords('user')).toMatchObject([{ aiConsentCategories: ['tasks'] }]);
});

it('applies the appearance to system controls', async () => {
  const { services } = await openSettings();
  await pressButton('Appearance: System');

  await pressControl('radio', 'Dark');

  expect(services.deviceSettings.colorScheme).toBe('dark');
});

it('opens the privacy policy', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const api = createFakeApi();
  api.capabilities.privacyPolicyUrl = 'https://example.test/privacy';
  await openSettings({ api });

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith('https://example.test/privacy');
});

it('reports a privacy policy that no app can open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity handles the URL'));
  const api = createFakeApi();
  api.capabilities.privacyPolicyUrl = 'https://example.test/privacy';
  await openSettings({ api });

  await pressButton('Privacy policy');

  expect(screen.getByText('Couldn’t open the link')).toBeOnTheScreen();
});

it('has no privacy link on a server without PRIVACY_POLICY_URL', async () => {
  await openSettings();

  expect(screen.queryByRole('button', { name: 'Privacy policy' })).toBeNull();
});

it.each([
  ['pro', 1],
  ['free', 0],
])(
  'before a deletion on tier %s, shows %i warnings about paid time',
  async (tier, expectedCount) => {
    await openSettings({ user: { tier } });

    await pressButton('Delete account');

    expect(screen.queryAllByText('Any time left on your plan is lost.')).toHaveLength(
      expectedCount,
    );
  },
);
