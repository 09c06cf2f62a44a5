import { createNativeFileStore } from '../../src/services/native/nativeFileStore';
import { fakeBlobUtil } from '../../test-support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../../test-support/fakeBlobUtil').fakeBlobUtil);

const { fs, ios } = fakeBlobUtil;
const fileStore = createNativeFileStore();

function saveContract() {
  fs.addFile('/cache/100% off.pdf');
  return fileStore.saveFile('user/media-1', {
    uri: 'file:///cache/100%25%20off.pdf',
    name: 'Contract.pdf',
    mime: 'application/pdf',
  });
}

it('moves the file of a percent-encoded URI and keeps its extension', async () => {
  await saveContract();

  expect(fs.listFilePaths()).toEqual(['/documents/files/user/media-1/content.pdf']);
});

it('finds a saved file by its key', async () => {
  await saveContract();

  expect(await fileStore.findUri('user/media-1')).toBe(
    'file:///documents/files/user/media-1/content.pdf',
  );
});

it('reports the size of a saved file', async () => {
  await saveContract();

  expect(await fileStore.findStats('user/media-1')).toMatchObject({ bytes: 7 });
});

it('returns null for an unknown key', async () => {
  expect(await fileStore.findUri('user/media-1')).toBeNull();
});

it('excludes a saved file from iOS backups', async () => {
  await saveContract();

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/files/user/media-1');
});

it('removes the segment that a crash left when it clears the cache', async () => {
  fs.addFile('/documents/active-segment.m4a');

  await fileStore.clearCache();

  expect(fs.listFilePaths()).toEqual([]);
});

it('keeps saved files when it clears the cache', async () => {
  await saveContract();
  fs.addFile('/cache/files/download');

  await fileStore.clearCache();

  expect(fs.listFilePaths()).toEqual(['/documents/files/user/media-1/content.pdf']);
});
