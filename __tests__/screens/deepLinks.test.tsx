import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeServices } from '../../dev/fakes/FakeServices';
import { buildTask } from '../../test-support/factories';
import { advanceTime, pressButton, renderApp } from '../../test-support/renderApp';

const TASK_ID = '7b1f4c1e-52a7-4c0b-9d55-0c7a1f6e2a01';
const UNKNOWN_ID = '7b1f4c1e-52a7-4c0b-9d55-0c7a1f6e2a02';

function launchWithLink(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  const services = new FakeServices();
  services.linkPrefixes.push('daykeel://');
  return renderApp({
    services,
    records: { task: [buildTask({ id: TASK_ID, title: 'Book a venue' })] },
  });
}

async function receiveLink(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(() => handleUrl({ url }));
  await advanceTime();
}

it('opens the task that the link names', async () => {
  await launchWithLink(`daykeel://tasks/${TASK_ID}`);

  expect(await screen.findByDisplayValue('Book a venue')).toBeOnTheScreen();
});

it('returns from a linked screen to the tabs', async () => {
  await launchWithLink(`daykeel://tasks/${TASK_ID}`);

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('returns to a linked screen that is already in the stack', async () => {
  await launchWithLink(`daykeel://tasks/${TASK_ID}`);
  await receiveLink(`daykeel://projects/${UNKNOWN_ID}`);
  await screen.findByText('This is no longer here');

  await receiveLink(`daykeel://tasks/${TASK_ID}`);
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it.each(['tasks', 'projects', 'notes', 'events'])('reports an unknown id in %s', async path => {
  await launchWithLink(`daykeel://${path}/${UNKNOWN_ID}`);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

it.each([
  `daykeel://notes/${UNKNOWN_ID}?newNote=1`,
  'daykeel://tasks/%',
  `daykeel://plans/${TASK_ID}`,
])('ignores %s', async url => {
  await launchWithLink(url);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
