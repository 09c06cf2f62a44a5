import { screen } from '@testing-library/react-native';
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
