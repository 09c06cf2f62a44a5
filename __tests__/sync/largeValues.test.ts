import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { splitEntry } from '../../src/sync/valueChunks';
import { WorkspaceStorage } from '../../src/sync/WorkspaceStorage';

const SESSION = { serverUrl: 'https://daykeel.example', user: { id: 'user' } };
const TRANSCRIPT_OF_3_MB = 'word '.repeat(600_000);

async function storeTranscript() {
  const deviceStorage = new FakeStorage();
  const storage = new WorkspaceStorage(deviceStorage, SESSION);
  await storage.writeEntries([['recording:1', TRANSCRIPT_OF_3_MB]]);
  return { deviceStorage, storage };
}

it("reads back a value above Android's limit of 2 MB", async () => {
  const { storage } = await storeTranscript();

  const entries = await storage.readEntries();

  expect(entries).toEqual([['recording:1', JSON.stringify(TRANSCRIPT_OF_3_MB)]]);
});

it('deletes the chunks of a removed value at the next launch', async () => {
  const { deviceStorage, storage } = await storeTranscript();
  await storage.removeKeys(['recording:1']);

  await storage.readEntries();

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});

it('keeps a surrogate pair in one chunk', () => {
  const entries = splitEntry('note:1', `a${'😀'.repeat(400_000)}`);

  expect(entries.map(([, text]) => text.isWellFormed())).toEqual([true, true, true]);
});
