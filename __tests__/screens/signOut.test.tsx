import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildTask } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

let api, services;
beforeEach(async () => {
  ({ api, services } = await renderApp({ records: { task: [buildTask()] } }));
});

async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
}

/** Types into Capture and restarts the app. */
async function leaveCaptureText(text) {
  await pressButton('Capture');
  await enterText('What’s on your mind?', text);
  await screen.unmount();
  await advanceTime();
  await renderApp({ api, services });
}

it("removes the session and the user's data", async () => {
  await signOut();

  expect(await services.secureStorage.getSecret()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual(['device:preferences']);
});

it('removes a toast of the session', async () => {
  await pressButton('Capture');
  await submitText('What’s on your mind?', 'Call the plumber');
  const toast = screen.getByRole('status');

  await signOut();

  expect(toast).not.toBeOnTheScreen();
});

it('leaves the address on the sign-in screen empty, also after a 401', async () => {
  api.scriptReply('POST /auth/sign-out', () => buildProblemResponse(401, 'unauthorized'));

  await signOut();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
});

it('sends a change that awaits a retry, instead of asking', async () => {
  const endOutage = api.scriptReply('POST /sync', () =>
    buildProblemResponse(500, 'internal_error'),
  );
  await pressButton('Settings');
  await pressControl('switch', 'Use AI');
  endOutage();

  await pressButton('Sign out');

  expect(api.listRecords('user')).toMatchObject([{ aiEnabled: false }]);
  expect(await services.secureStorage.getSecret()).toBeNull();
});

it('asks when queued changes cannot be sent', async () => {
  await pressButton('Settings');
  await act(() => services.connectivity.setOnline(false));
  await pressControl('switch', 'Use AI');

  await pressButton('Sign out');

  expect(screen.getByText('Sign out and lose changes?')).toBeOnTheScreen();
  expect(screen.getByText('1 unsynced change')).toBeOnTheScreen();
});

it('shows the text of a draft before removing it', async () => {
  await leaveCaptureText('Call the plumber');

  await signOut();

  expect(screen.getByText('1 draft')).toBeOnTheScreen();
  expect(screen.getByText('Call the plumber')).toBeOnTheScreen();
});

it('keeps the session when the question is cancelled', async () => {
  await leaveCaptureText('Call the plumber');
  await signOut();

  await pressButton('Cancel');

  expect(await services.secureStorage.getSecret()).not.toBeNull();
});

it('does not ask about a blank draft', async () => {
  await leaveCaptureText(' ');

  await signOut();

  expect(await services.secureStorage.getSecret()).toBeNull();
});
