import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, submitText } from '../../test-support/renderApp';

describe("the account's language after a restart", () => {
  it.each([
    { systemSetting: 'is unchanged', languageCodes: ['en'], expectedLocale: 'es' },
    { systemSetting: 'becomes Russian', languageCodes: ['ru', 'en'], expectedLocale: 'ru' },
    { systemSetting: 'is unsupported', languageCodes: ['de', 'en'], expectedLocale: 'es' },
  ])(
    'is $expectedLocale if the system language $systemSetting',
    async ({ languageCodes, expectedLocale }) => {
      const { api, services } = await renderApp({ user: { locale: 'es' } });
      await screen.unmount();
      services.deviceSettings.languageCodes = languageCodes;

      await renderApp({ api, services });
      await advanceTime();

      expect(api.listRecords('user')).toMatchObject([{ locale: expectedLocale }]);
    },
  );
});

describe('local network access', () => {
  it('is requested when a server address is saved', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await pressButton('Server address');

    await submitText('Server address', 'planner.example.test');

    expect(services.connectivity.hasLocalNetworkAccess).toBe(true);
  });

  it('is not requested for the preset server', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await submitText('E-mail', 'ada@example.test');

    expect(services.connectivity.hasLocalNetworkAccess).toBe(false);
  });
});
