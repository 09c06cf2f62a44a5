import { act, screen } from '@testing-library/react-native';
import { buildProject, buildTask } from '../../test-support/factories';
import { buildAttachment, buildBase } from '../../test-support/knowledgeFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const project = buildProject();
const task = buildTask({ projectId: project.id });

async function openProject(records) {
  const app = await renderApp({ records: { project: [project], task: [task], ...records } });
  await pressControl('tab', 'Projects');
  await pressButton('Website');
  return app;
}

describe('two taps that arrive in one batch of events', () => {
  async function pressTwice(name) {
    const { onClick } = screen.getByRole('button', { name }).props;
    await act(() => {
      onClick({});
      onClick({});
    });
    await advanceTime();
  }

  it('submit a form once', async () => {
    const { api } = await renderApp({ records: { project: [project] } });
    await pressControl('tab', 'Projects');
    await pressButton('New project');
    await enterText('Project name', 'Garden');

    await pressTwice('Create project');

    expect(api.listRecords('project')).toMatchObject([{ title: 'Website' }, { title: 'Garden' }]);
  });

  it('save a captured task once', async () => {
    const { api } = await renderApp();
    await pressButton('Capture');
    await enterText('What’s on your mind?', 'Call the bank');

    await pressTwice('Save');

    expect(api.listRecords('task')).toHaveLength(1);
  });

  it('go back one screen', async () => {
    await openProject();
    await pressButton('Buy milk');

    await pressTwice('Back');

    expect(screen.getByDisplayValue('Website')).toBeOnTheScreen();
  });
});

it('closes an open sheet when a reminder opens another screen', async () => {
  const { services } = await openProject();
  await pressButton('More');

  await act(() => services.pushService.pressReminder({ entityType: 'task', id: task.id }));
  await advanceTime();

  expect(screen.queryByRole('button', { name: 'Delete project' })).toBeNull();
  expect(screen.getByDisplayValue('Buy milk')).toBeOnTheScreen();
});

it('returns to the screen of a record that is already in the stack', async () => {
  const base = buildBase();
  await openProject({
    knowledgeBase: [base],
    knowledgeAttachment: [buildAttachment(base, 'project', project)],
  });
  await pressControl('radio', /^Knowledge/);
  await pressButton('Venues');

  await pressButton('Website');
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
});
