import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { createFakeApi } from '../../test-support/createFakeApi';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const buildEmptyResponse = () => new Response(null, { status: 204 });

function createGoogleApi() {
  const api = createFakeApi();
  Object.assign(api.capabilities, {
    googleSignIn: true,
    googleCalendar: true,
    googleWebClientId: 'web-client',
  });
  api.scriptReply('POST /google/pull', buildEmptyResponse);
  return api;
}

function setConnection(api, fields = {}) {
  const now = new Date().toISOString();
  const connection = {
    id: api.user.id,
    email: 'ada@work.test',
    status: 'connected',
    lastSyncedAt: now,
    updatedAt: now,
    ...fields,
  };
  api.setRecord('googleConnection', connection);
  return connection;
}

describe('Google sign-in', () => {
  const queryGoogleButton = () => screen.queryByRole('button', { name: 'Continue with Google' });

  it('is hidden when the server has no Google client', async () => {
    await renderApp({ isSignedIn: false });

    expect(queryGoogleButton()).toBeNull();
  });

  it('is hidden when the build has no Google client', async () => {
    const services = new FakeServices();
    services.googleSignIn.isSupported = false;

    await renderApp({ api: createGoogleApi(), services, isSignedIn: false });

    expect(queryGoogleButton()).toBeNull();
  });

  it('appears once an unreachable server answers', async () => {
    const api = createGoogleApi();
    const endOutage = api.scriptReply('GET /capabilities', () =>
      buildProblemResponse(500, 'internal_error'),
    );
    await renderApp({ api, isSignedIn: false });

    endOutage();
    await advanceTime(2000);

    expect(queryGoogleButton()).toBeOnTheScreen();
  });

  it('opens the workspace', async () => {
    const { api } = await renderApp({ api: createGoogleApi(), isSignedIn: false });
    api.scriptReply('POST /auth/google', () => Response.json({ token: 'token', user: api.user }));

    await pressButton('Continue with Google');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('sends the e-mail code together with the ID token', async () => {
    const { api } = await renderApp({ api: createGoogleApi(), isSignedIn: false });
    api.scriptReply('POST /auth/google', () =>
      buildProblemResponse(403, 'email_confirmation_required'),
    );
    await pressButton('Continue with Google');

    await enterText('Six-digit code', '482019');
    await advanceTime();

    expect(api.listRequests('POST /auth/google')[1].body).toMatchObject({
      idToken: 'id-token-for-web-client',
      code: '482019',
    });
  });

  it('suggests e-mail when the server refuses the ID token', async () => {
    const { api } = await renderApp({ api: createGoogleApi(), isSignedIn: false });
    api.scriptReply('POST /auth/google', () => buildProblemResponse(401, 'unauthorized'));

    await pressButton('Continue with Google');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t sign in with Google/);
  });

  it('shows no error when the account chooser is closed', async () => {
    const { services } = await renderApp({ api: createGoogleApi(), isSignedIn: false });
    services.googleSignIn.isCancelling = true;

    await pressButton('Continue with Google');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the Google Calendar card', () => {
  async function openSettings(connectionFields) {
    const api = createGoogleApi();
    api.scriptReply('POST /google/connection', () => Response.json(setConnection(api)));
    api.scriptReply('DELETE /google/connection', () => {
      api.removeRecord('googleConnection', api.user.id);
      return buildEmptyResponse();
    });
    if (connectionFields) {
      setConnection(api, connectionFields);
    }
    const app = await renderApp({ api });
    await pressButton('Settings');
    return app;
  }

  it('says why it is disabled on a server without Google', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByRole('switch', { name: 'Google Calendar' })).toBeDisabled();
    expect(screen.getByText('This server has no Google connection set up.')).toBeOnTheScreen();
  });

  it('shows the account after connecting', async () => {
    await openSettings();

    await pressControl('switch', 'Google Calendar');

    expect(screen.getByText('ada@work.test')).toBeOnTheScreen();
  });

  it('sends nothing when the account chooser is closed', async () => {
    const { api, services } = await openSettings();
    services.googleSignIn.isCancelling = true;

    await pressControl('switch', 'Google Calendar');

    expect(api.listRequests('POST /google/connection')).toEqual([]);
  });

  it('says that it needs a connection while offline', async () => {
    const { services } = await openSettings();
    await act(() => services.connectivity.setOnline(false));

    await pressControl('switch', 'Google Calendar');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Needs connection/);
  });

  it.each([
    ['Disconnect', false],
    ['Cancel', true],
  ])('after "%s" in the confirmation, has checked state %s', async (answer, checked) => {
    await openSettings({ status: 'connected' });

    await pressControl('switch', 'Google Calendar');
    await pressButton(answer);

    expect(screen.getByRole('switch', { name: 'Google Calendar', checked })).toBeOnTheScreen();
  });

  it('reconnects when the grant is gone', async () => {
    await openSettings({ status: 'reconnect_required' });

    await pressButton('Reconnect');

    expect(screen.getByText('Last sync')).toBeOnTheScreen();
  });
});

describe('automatic pulls', () => {
  it.each([
    ['connected', 1],
    ['reconnect_required', 0],
  ])('on launch with status %s: %i', async (status, expectedCount) => {
    const api = createGoogleApi();
    setConnection(api, { status });

    await renderApp({ api });
    await advanceTime();

    expect(api.listRequests('POST /google/pull')).toHaveLength(expectedCount);
  });

  it('repeats on foreground', async () => {
    const api = createGoogleApi();
    setConnection(api);
    AppState.addEventListener.mockClear();
    await renderApp({ api });

    await act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    await advanceTime();

    expect(api.listRequests('POST /google/pull')).toHaveLength(2);
  });
});
