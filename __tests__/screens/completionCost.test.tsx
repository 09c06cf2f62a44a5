import { TaskRow } from '../../src/components/TaskRow';
import { buildProject, buildTask } from '../../test-support/factories';
import { advanceTime, pressControl, renderApp } from '../../test-support/renderApp';

jest.mock('../../src/components/TaskRow', () => {
  const actualModule = jest.requireActual('../../src/components/TaskRow');
  return { ...actualModule, TaskRow: jest.fn(actualModule.TaskRow) };
});

const project = buildProject();

async function renderToday(completedTaskCount = 0) {
  const openTasks = ['Pay the rent', 'Water the plants', 'Call Maya'].map(title =>
    buildTask({ title, projectId: project.id, dueDate: '2027-01-12' }),
  );
  const completedTasks = Array.from({ length: completedTaskCount }, () =>
    buildTask({ status: 'done', completedAt: '2026-06-01T12:00:00.000Z' }),
  );
  const app = await renderApp({
    records: { project: [project], task: [...openTasks, ...completedTasks] },
  });
  await advanceTime();
  return app;
}

async function completeAndSync(title) {
  await pressControl('checkbox', title);
  await advanceTime();
}

it('re-renders only the row of the completed task', async () => {
  await renderToday();
  TaskRow.mockClear();

  await completeAndSync('Pay the rent');

  const renderedTitles = TaskRow.mock.calls.map(([props]) => props.title);
  expect(new Set(renderedTitles)).toEqual(new Set(['Pay the rent']));
});

it.each([0, 1000])(
  'writes the mutation, the task and the cursor with %i other tasks',
  async taskCount => {
    const { services } = await renderToday(taskCount);
    const setMany = jest.spyOn(services.storage, 'setMany');

    await completeAndSync('Pay the rent');

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
      expect.stringContaining('mutation:'),
      expect.stringContaining('task:'),
      expect.stringContaining('meta:cursor'),
    ]);
  },
);
