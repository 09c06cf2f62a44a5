import { screen } from '@testing-library/react-native';
import { buildShare } from '../../test-support/buildShare';
import { buildProject, OTHER_USER_ID } from '../../test-support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  submitText,
} from '../../test-support/renderApp';

const INPUT_LABEL = 'What’s on your mind?';

it('adds a task for today with one tap, typing and Return', async () => {
  const { api } = await renderApp();

  await pressButton('Capture');
  await submitText(INPUT_LABEL, ' Call the bank ');

  expect(api.listRecords('task')).toMatchObject([
    { title: 'Call the bank', dueDate: '2027-01-12', projectId: null },
  ]);
});

it('saves the project and priority chosen with the chips', async () => {
  const project = buildProject();
  const { api } = await renderApp({ records: { project: [project] } });
  await pressButton('Capture');

  await pressButton('Project: Inbox');
  await pressControl('radio', 'Website');
  await pressButton('Priority');
  await pressControl('radio', 'High');
  await submitText(INPUT_LABEL, 'Fix the footer');

  expect(api.listRecords('task')).toMatchObject([{ projectId: project.id, priority: 3 }]);
});

it('keeps unsaved text across a restart', async () => {
  const app = await renderApp();
  await pressButton('Capture');
  await enterText(INPUT_LABEL, 'Half a thought');
  await advanceTime();
  await screen.unmount();

  await renderApp(app);
  await pressButton('Capture');

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Half a thought');
});

async function typeInCapture(text, options) {
  const app = await renderApp(options);
  await pressButton('Capture');
  await enterText(INPUT_LABEL, text);
  return app;
}

it('saves recognized phrases as fields', async () => {
  const project = buildProject();
  const { api } = await typeInCapture('Fix the footer tomorrow at 9 #Website !high', {
    records: { project: [project] },
  });

  await pressButton('Save');

  expect(api.listRecords('task')).toMatchObject([
    {
      title: 'Fix the footer',
      dueDate: '2027-01-13',
      dueTime: '09:00',
      projectId: project.id,
      priority: 3,
    },
  ]);
});

it('returns the words of a removed chip to the title', async () => {
  const { api } = await typeInCapture('Watch Tomorrow Never Dies');

  await pressButton('Remove Tomorrow');
  await pressButton('Save');

  expect(api.listRecords('task')).toMatchObject([
    { title: 'Watch Tomorrow Never Dies', dueDate: '2027-01-12' },
  ]);
});

it('keeps a chip removed after a restart', async () => {
  const app = await typeInCapture('Watch Tomorrow Never Dies');
  await pressButton('Remove Tomorrow');
  await screen.unmount();

  await renderApp(app);
  await pressButton('Capture');
  await pressButton('Save');

  expect(app.api.listRecords('task')).toMatchObject([{ title: 'Watch Tomorrow Never Dies' }]);
});

it('lets a picker replace one recognized value and keeps the others', async () => {
  const { api } = await typeInCapture('Pay rent tomorrow !high');

  await pressButton('Priority: High');
  await pressControl('radio', 'Low');
  await pressButton('Save');

  expect(api.listRecords('task')).toMatchObject([
    { title: 'Pay rent', dueDate: '2027-01-13', priority: 1 },
  ]);
});

it.each([
  [
    'Lunch on Friday 1-2:30pm',
    { start: '2027-01-15T18:00:00.000Z', end: '2027-01-15T19:30:00.000Z' },
  ],
  ['Lunch on Friday', { start: '2027-01-15', end: '2027-01-16', isAllDay: true }],
])('saves "%s" as an event', async (text, expectedTimes) => {
  const { api } = await typeInCapture(text);

  await pressControl('radio', 'Event');
  await pressButton('Save');

  expect(api.listRecords('event')).toMatchObject([{ title: 'Lunch', ...expectedTimes }]);
});

it('keeps date words in the title of a note', async () => {
  const { api } = await typeInCapture('The lease ends on 5 May\nAsk about the deposit');

  await pressControl('radio', 'Note');
  await pressButton('Save');

  expect(api.listRecords('note')).toMatchObject([
    { title: 'The lease ends on 5 May', blocks: [{ text: 'Ask about the deposit' }] },
  ]);
});

it('moves text that does not fit the title to the notes', async () => {
  const { api } = await typeInCapture(`${'word '.repeat(100)}and the rest`);

  await pressButton('Save');

  expect(api.listRecords('task')).toMatchObject([
    { title: 'word '.repeat(100).trim(), notes: 'and the rest' },
  ]);
});

it('keeps the picked values of unsaved text across a restart', async () => {
  const app = await typeInCapture('Call the bank tomorrow');
  await pressButton('Priority');
  await pressControl('radio', 'High');
  await screen.unmount();

  await renderApp(app);
  await pressButton('Capture');
  await pressButton('Save');

  expect(app.api.listRecords('task')).toMatchObject([{ dueDate: '2027-01-13', priority: 3 }]);
});

it('does not apply the picked values of a saved draft to the next one', async () => {
  const { api } = await typeInCapture('Ideas');
  await pressControl('radio', 'Note');
  await pressButton('Save');

  await pressButton('Capture');
  await submitText(INPUT_LABEL, 'Call the bank');

  expect(api.listRecords('task')).toMatchObject([{ title: 'Call the bank' }]);
});

describe('a shared project', () => {
  const project = buildProject({ ownerId: OTHER_USER_ID });
  const share = buildShare({
    itemId: project.id,
    ownerId: OTHER_USER_ID,
    email: 'ada@example.test',
  });
  const records = { project: [project], share: [share] };

  it.each([
    ['Note', 1],
    ['Event', 0],
  ])('in the picker of the type %s has a row count of %i', async (typeLabel, expectedCount) => {
    await typeInCapture('Review', { records });
    await pressControl('radio', typeLabel);

    await pressButton('Project: No project');

    expect(screen.queryAllByRole('radio', { name: 'Website' })).toHaveLength(expectedCount);
  });

  it('is dropped when the task becomes an event', async () => {
    const { api } = await typeInCapture('Review', { records });
    await pressButton('Project: Inbox');
    await pressControl('radio', 'Website');

    await pressControl('radio', 'Event');
    await pressButton('Save');

    expect(api.listRecords('event')).toMatchObject([{ projectId: null }]);
  });

  it('is not passed to a meeting recording', async () => {
    const { api } = await typeInCapture('Review #Website', { records });

    await pressButton('Record a meeting');
    await pressButton('Start recording');

    expect(api.listRecords('recording')).toMatchObject([{ projectId: null }]);
  });
});
