import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { FakeServices } from '../dev/fakes/FakeServices';
import { buildSession, createFakeApi } from './createFakeApi';

/** Advances the fake clock and runs everything that becomes due, including sync. */
export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, signed in and synced. Pass the returned `api` and `services` again to simulate a restart. */
export async function renderApp({
  user,
  records,
  api = createFakeApi({ user, records }),
  services = new FakeServices(),
  isSignedIn = true,
} = {}) {
  if (isSignedIn) {
    await services.secureStorage.setSecret(JSON.stringify(buildSession(api)));
  }
  await render(<App services={services} />);
  await advanceTime(100);
  return { api, services };
}

/** Presses a control, then waits for the sheet, row exit or push that follows. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(500);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of the input with `label` and returns the input. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await fireEvent.changeText(input, text);
  return input;
}

export async function submitText(label, text) {
  await fireEvent(await enterText(label, text), 'submitEditing');
  await advanceTime(500);
}
