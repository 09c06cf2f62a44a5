import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { buildProject, buildTask } from '../../test-support/factories';
import { buildRecording } from '../../test-support/recordingFactories';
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
    const { services } = await renderApp({ records: { task: [task] } });
    services.deviceSettings.isScreenReaderEnabled = async () => isScreenReaderEnabled;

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

it("reads out a row's badge", async () => {
  const project = buildProject();
  const stalledTask = buildTask({ projectId: project.id, updatedAt: '2027-01-01T12:00:00.000Z' });
  await renderApp({ records: { project: [project], task: [stalledTask] } });

  await pressControl('tab', 'Projects');

  expect(screen.getByHintText(/Stalled/)).toHaveAccessibleName('Website');
});

it("reads out a card's badges", async () => {
  await renderApp({ records: { recording: [buildRecording()] } });

  await pressControl('tab', 'Library');
  await pressControl('radio', /^Recordings/);

  expect(screen.getByHintText(/7\smin/)).toHaveAccessibleName('Site visit');
});
