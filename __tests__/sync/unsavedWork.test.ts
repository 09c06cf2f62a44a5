import { setPendingClip } from '../../src/store/captures/pendingClip';
import { setLocalValue } from '../../src/store/localValues';
import { beginActiveRecording } from '../../src/store/recordings/recordingActions';
import { selectUnsavedWork } from '../../src/store/unsavedWork';
import { createFakeApi } from '../../test-support/createFakeApi';
import { openTestWorkspace } from '../../test-support/openTestWorkspace';

it('counts a recording in progress', async () => {
  const { store } = await openTestWorkspace(createFakeApi());

  beginActiveRecording(store, { projectId: null, language: 'en', keepAudio: true });

  expect(selectUnsavedWork(store.getState()).recording).toBe(1);
});

it('counts a dictated clip as a draft', async () => {
  const { store } = await openTestWorkspace(createFakeApi());

  setPendingClip(store, { mediaId: 'clip', durationSec: 4, projectId: null });

  expect(selectUnsavedWork(store.getState()).drafts).toBe(1);
});

it.each([
  ['agentReplyDraft:run-id', 1],
  ['agentResultNote:run-id', 0],
])('counts the local value %s as %i drafts', async (key, expectedCount) => {
  const { store } = await openTestWorkspace(createFakeApi());

  setLocalValue(store, { key, defaultValue: '' }, 'Text');

  expect(selectUnsavedWork(store.getState()).drafts).toBe(expectedCount);
});
