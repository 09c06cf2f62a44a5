import { screen } from '@testing-library/react-native';
import { TaskScreen } from '../../src/screens/tasks/TaskScreen';
import { TodayScreen } from '../../src/screens/today/TodayScreen';
import { buildTask } from '../../test-support/factories';
import { pressButton, pressControl, renderApp } from '../../test-support/renderApp';

jest.mock('../../src/screens/tasks/TaskScreen');
jest.mock('../../src/screens/today/TodayScreen');

const actualScreens = {
  ...jest.requireActual('../../src/screens/tasks/TaskScreen'),
  ...jest.requireActual('../../src/screens/today/TodayScreen'),
};

function throwRenderError() {
  throw new Error('Render failure');
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

describe('a pushed screen that throws', () => {
  beforeEach(async () => {
    TodayScreen.mockImplementation(actualScreens.TodayScreen);
    TaskScreen.mockImplementation(throwRenderError);
    await renderApp({ records: { task: [buildTask({ dueDate: '2027-01-12' })] } });
    await pressButton('Buy milk');
  });

  it('renders again on Retry', async () => {
    TaskScreen.mockImplementation(actualScreens.TaskScreen);

    await pressButton('Retry');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy milk');
  });

  it('closes on Back', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Buy milk' })).toBeOnTheScreen();
  });
});

it('keeps the other tabs usable when a tab throws', async () => {
  TodayScreen.mockImplementation(throwRenderError);
  await renderApp();

  await pressControl('tab', 'Projects');

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
});
