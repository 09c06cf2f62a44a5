import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFakeApi } from '../../test-support/createFakeApi';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

describe('the e-mail step', () => {
  it('requests a code for the trimmed, lower-case address', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    await submitText('E-mail', ' Ada@Example.test ');

    expect(api.listRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'ada@example.test', locale: 'en' } },
    ]);
  });

  it('shows an error for a malformed address', async () => {
    await renderApp({ isSignedIn: false });

    await submitText('E-mail', 'ada@');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com.');
  });

  it('says that it needs a connection when the server is unreachable', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.scriptReply('POST /auth/code', () =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await submitText('E-mail', 'ada@example.test');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
  });

  it('continues to the code when one was sent moments ago', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.scriptReply('POST /auth/code', () =>
      buildProblemResponse(429, 'rate_limited', { isCodePending: true }),
    );

    await submitText('E-mail', 'ada@example.test');

    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
  });

  it('opens the privacy policy', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const api = createFakeApi();
    api.capabilities.privacyPolicyUrl = 'https://example.test/privacy';
    await renderApp({ api, isSignedIn: false });

    await pressButton('Privacy policy');

    expect(openUrl).toHaveBeenCalledWith('https://example.test/privacy');
  });

  it("uses the device's first supported language", async () => {
    const services = new FakeServices();
    services.deviceSettings.languageCodes = ['de', 'es'];

    await renderApp({ isSignedIn: false, services });

    expect(screen.getByLabelText('Correo electrónico')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('stores the session with the server that issued it', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await pressButton('Server address');
    await submitText('Server address', 'planner.example.test');
    await submitText('E-mail', 'ada@example.test');

    await enterText('Six-digit code', '123 456');
    await advanceTime();

    expect(JSON.parse(await services.secureStorage.getSecret()).serverUrl).toBe(
      'https://planner.example.test',
    );
  });

  it('shows an inline error for a refused code', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.scriptReply('POST /auth/verify', () => buildProblemResponse(400, 'invalid_code'));
    await submitText('E-mail', 'ada@example.test');

    await enterText('Six-digit code', '123456');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That code is wrong or has expired.',
    );
  });

  it('replaces a refused code with the digits typed after it', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.scriptReply('POST /auth/verify', () => buildProblemResponse(400, 'invalid_code'));
    await submitText('E-mail', 'ada@example.test');
    await enterText('Six-digit code', '123456');
    await advanceTime();

    const input = await enterText('Six-digit code', '1234569');

    expect(input).toHaveDisplayValue('9');
  });

  it('offers a new code after a minute', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    await submitText('E-mail', 'ada@example.test');
    await advanceTime(61_000);

    await pressButton('Send a new code');

    expect(api.listRequests('POST /auth/code')).toHaveLength(2);
  });
});

describe('a session', () => {
  it('saves the language chosen after the first sign-in', async () => {
    const { api } = await renderApp({ user: { isOnboarded: false } });

    await pressControl('radio', 'Русский');
    await pressButton('Продолжить');

    expect(api.listRecords('user')).toMatchObject([{ locale: 'ru', isOnboarded: true }]);
  });

  it("reports the device's time zone", async () => {
    const services = new FakeServices();
    services.deviceSettings.timeZone = 'Europe/Madrid';

    const { api } = await renderApp({ services });

    expect(api.listRecords('user')).toMatchObject([{ tz: 'Europe/Madrid' }]);
  });
});

describe('after a 401', () => {
  async function refuseSession(problemExtensions) {
    const { api } = await renderApp();
    api.scriptReply('GET /sync', () =>
      buildProblemResponse(401, 'unauthorized', problemExtensions),
    );
    api.setRecord('user', api.user);
    await advanceTime();
  }

  it('returns to sign-in', async () => {
    await refuseSession();

    expect(screen.getByText('Welcome to Daykeel')).toBeOnTheScreen();
  });

  it('says that the session has ended', async () => {
    await refuseSession();

    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it("fills in the session's address", async () => {
    await refuseSession();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.test');
  });

  it('says that the account was deleted', async () => {
    await refuseSession({ isAccountDeleted: true });

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  });
});
