import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const INPUT_LABEL = 'What’s on your mind?';
const TASK_DRAFT = {
  id: '00000000-0000-4000-8000-0000000000d1',
  type: 'task',
  title: 'Call the plumber',
  notes: null,
  projectId: null,
  dueDate: '2027-01-13',
  dueTime: null,
  repeatRule: null,
  estimateMin: null,
  priority: 0,
};
const NOTE_DRAFT = {
  ...TASK_DRAFT,
  id: '00000000-0000-4000-8000-0000000000d2',
  type: 'note',
  title: 'Budget',
};

async function requestDrafts(drafts, buildReply = () => Response.json({ drafts })) {
  const app = await renderApp({ user: { aiConsentCategories: ['tasks'] } });
  app.api.scriptReply('POST /ai/capture', buildReply);
  await pressButton('Capture');
  await enterText(INPUT_LABEL, 'call the plumber and note the budget');
  await pressButton('Smart Capture');
  await advanceTime();
  return app;
}

async function setStateRemotely(api, state) {
  await act(async () => api.setRecord('capture', { ...api.listRecords('capture')[0], state }));
  await advanceTime();
}

it('saves a draft with its edited title and type', async () => {
  const { api } = await requestDrafts([TASK_DRAFT]);

  await enterText('Title', 'Plumber visit');
  await pressControl('radio', 'Event');
  await pressButton('Save all');

  expect(api.listRecords('event')).toMatchObject([{ title: 'Plumber visit', start: '2027-01-13' }]);
  expect(api.listRecords('capture')).toMatchObject([{ state: 'saved' }]);
});

it('does not save a removed draft', async () => {
  const { api } = await requestDrafts([TASK_DRAFT, NOTE_DRAFT]);

  await pressButton('Remove Call the plumber');
  await pressButton('Save all');

  expect([api.listRecords('task'), api.listRecords('note')]).toMatchObject([
    [],
    [{ title: 'Budget' }],
  ]);
});

it('creates nothing on Discard', async () => {
  const { api } = await requestDrafts([TASK_DRAFT]);

  await pressButton('Discard');

  expect([api.listRecords('task'), api.listRecords('capture')]).toMatchObject([
    [],
    [{ state: 'discarded' }],
  ]);
});

it('saves to the Inbox when the project of a draft no longer exists', async () => {
  const { api } = await requestDrafts([{ ...TASK_DRAFT, projectId: NOTE_DRAFT.id }]);

  await pressButton('Save all');

  expect(api.listRecords('task')).toMatchObject([{ projectId: null }]);
});

it('reopens edited drafts from Today after a restart', async () => {
  const app = await requestDrafts([TASK_DRAFT]);
  await enterText('Title', 'Plumber visit');
  await advanceTime();
  await screen.unmount();

  await renderApp(app);
  await pressButton(/1 draft to review/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Plumber visit');
});

it('creates each record once when a capture is saved twice', async () => {
  const { api } = await requestDrafts([TASK_DRAFT, NOTE_DRAFT]);
  await pressButton('Save all');
  await setStateRemotely(api, 'draft');

  await pressButton(/2 drafts to review/);
  await pressButton('Save all');

  expect([api.listRecords('task').length, api.listRecords('note').length]).toEqual([1, 1]);
});

it.each(['task', 'event', 'note'])('stamps a saved %s with the time of its capture', async type => {
  const { api } = await requestDrafts([{ ...TASK_DRAFT, type }]);

  await pressButton('Save all');

  const mutations = api.listRequests('POST /sync').flatMap(({ body }) => body.mutations);
  const findCreate = entityType => mutations.find(mutation => mutation.entityType === entityType);
  expect(findCreate(type).updatedAt).toBe(findCreate('capture').updatedAt);
});

it('says so when another device has saved the drafts', async () => {
  const { api } = await requestDrafts([TASK_DRAFT]);

  await setStateRemotely(api, 'saved');

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

it('keeps the text when the model fails', async () => {
  await requestDrafts([], () => buildProblemResponse(502, 'ai_unavailable'));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(
    'call the plumber and note the budget',
  );
});

it('hides Smart Capture when AI is off', async () => {
  await renderApp({ user: { aiEnabled: false } });

  await pressButton('Capture');

  expect(screen.queryByRole('button', { name: 'Smart Capture' })).toBeNull();
});
