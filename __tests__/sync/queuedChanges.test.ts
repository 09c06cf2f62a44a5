import { createAgent } from '../../src/store/agents/agentActions';
import { selectQueuedChangeCount } from '../../src/store/queuedChanges';
import { createTask, updateTask } from '../../src/store/tasks/taskActions';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildBase } from '../../test-support/knowledgeFactories';
import { openTestWorkspace } from '../../test-support/openTestWorkspace';

let store;
beforeEach(async () => {
  ({ store } = await openTestWorkspace(createFakeApi()));
});

it('counts each changed record', () => {
  createTask(store, { title: 'Call' });
  createTask(store, { title: 'Pay' });

  expect(selectQueuedChangeCount(store.getState())).toBe(2);
});

it('counts several edits of one record once', () => {
  const taskId = createTask(store, { title: 'Call' });
  updateTask(store, taskId, { priority: 3 });

  expect(selectQueuedChangeCount(store.getState())).toBe(1);
});

it('counts a new agent and its attached bases once', () => {
  const baseIds = [buildBase().id, buildBase().id];

  createAgent(store, { name: 'Researcher', instructions: '', baseIds });

  expect(selectQueuedChangeCount(store.getState())).toBe(1);
});
