import { screen } from '@testing-library/react-native';
import { buildTask } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

let app;
beforeEach(async () => {
  const tasks = ['Buy milk', 'Call Maya'].map(title => buildTask({ title, dueDate: '2027-01-12' }));
  app = await renderApp({ records: { task: tasks } });
  app.api.getRejectionCode = () => 'forbidden';
  await pressControl('checkbox', 'Call Maya');
  await pressButton('Buy milk');
  await enterText('Notes', 'Two litres');
  await pressButton('Back');
  await advanceTime();
  await pressButton('Couldn’t sync · 2');
});

it('offers the text of a rejected edit to copy', async () => {
  await pressButton('Copy');

  expect(app.services.clipboard.text).toBe('Two litres');
});

it('shows the record type and the time of each rejection', () => {
  expect(screen.getAllByText(/^Task · Today \d/)).toHaveLength(2);
});

it('discards all changes after confirmation', async () => {
  await pressButton('Discard all');

  await pressButton('Discard');

  expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
});

it('keeps the text when the confirmation is cancelled', async () => {
  await pressButton('Discard all');

  await pressButton('Cancel');

  expect(screen.getByText('Two litres')).toBeOnTheScreen();
});
