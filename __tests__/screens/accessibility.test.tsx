import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { buildTask } from '../../test-support/factories';
import { advanceTime, pressButton, pressControl, renderApp } from '../../test-support/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const task = buildTask({ dueDate: '2027-01-12' });

it.each([
  { isScreenReaderEnabled: false, undoCount: 0 },
  { isScreenReaderEnabled: true, undoCount: 1 },
])(
  'shows $undoCount Undo buttons after 10 s when isScreenReaderEnabled is $isScreenReaderEnabled',
  async ({ isScreenReaderEnabled, undoCount }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderEnabled);
    await renderApp({ records: { task: [task] } });

    await pressControl('checkbox', 'Buy milk');
    await advanceTime(10_000);

    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(undoCount);
  },
);

it('fades between screens when motion is reduced', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderApp({ records: { task: [task] } });

  await pressButton('Buy milk');

  const stackScreens = screen.container.queryAll(({ props }) => 'stackAnimation' in props);
  expect(stackScreens.at(-1)).toHaveProp('stackAnimation', 'fade');
});
