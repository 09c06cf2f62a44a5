import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { cancelUpload, retryUpload } from '../../src/store/media/mediaActions';
import { selectPendingUploads } from '../../src/store/media/mediaSelectors';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildPickedFile } from '../../test-support/media';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

let api, device, fileTransfer, connectivity;
beforeEach(async () => {
  api = createFakeApi();
  device = await openTestWorkspace(api);
  ({ fileTransfer, connectivity } = device.services);
});

const listErrorCodes = ({ store } = device) =>
  selectPendingUploads(store.getState()).map(upload => upload.errorCode);

async function addFile(overrides) {
  const { id } = await device.uploadQueue.addFile(buildPickedFile(overrides));
  await runSync();
  return id;
}

async function addFailingFile(errorCode) {
  fileTransfer.errorCode = errorCode;
  const id = await addFile();
  fileTransfer.errorCode = undefined;
  return id;
}

async function reconnectDevice() {
  connectivity.setOnline(false);
  connectivity.setOnline(true);
  await runSync();
}

it("uploads the app's own copy under the reserved id", async () => {
  const id = await addFile();

  expect(fileTransfer.uploads).toMatchObject([
    {
      url: `https://api.daykeel.test/media?id=${id}`,
      headers: { Authorization: 'Bearer token' },
      file: { uri: expect.stringContaining('file:///files/') },
    },
  ]);
});

it('waits until the reserving mutation has synced', async () => {
  api.scriptReply('POST /sync', () => buildProblemResponse(500, 'internal_error'));

  await addFile();

  expect(fileTransfer.uploads).toEqual([]);
});

it('uploads one file at a time', async () => {
  fileTransfer.isPaused = true;

  await addFile({ name: 'first.jpg' });
  await addFile({ name: 'second.jpg' });

  expect(fileTransfer.uploads.map(upload => upload.file.name)).toEqual(['first.jpg']);
});

it('uploads a file that was added offline after a restart', async () => {
  connectivity.setOnline(false);
  await addFile({ name: 'Contract.pdf', mime: 'application/pdf' });
  await device.restartApp();

  await reconnectDevice();

  expect(fileTransfer.uploads).toMatchObject([{ file: { name: 'Contract.pdf' } }]);
});

it('restarts an upload that the connection loss interrupted', async () => {
  fileTransfer.isPaused = true;
  await addFile();

  await reconnectDevice();

  expect(fileTransfer.uploads.map(upload => upload.signal.aborted)).toEqual([true, false]);
});

it('refuses a file over 100 MB', async () => {
  await expect(addFile({ bytes: 104_857_601 })).rejects.toMatchObject({ code: 'file_too_large' });
});

describe('a failed upload', () => {
  it('stays pending without blocking the next one', async () => {
    await addFailingFile('storage_unavailable');

    await addFile();

    expect(listErrorCodes()).toEqual(['storage_unavailable']);
  });

  it('is sent again on retry', async () => {
    retryUpload(device.store, await addFailingFile('tier_limit_reached'));
    await runSync();

    expect(listErrorCodes()).toEqual([]);
  });

  it('resumes on reconnect', async () => {
    await addFailingFile('network_error');

    await reconnectDevice();

    expect(listErrorCodes()).toEqual([]);
  });

  it('resumes after a restart', async () => {
    await addFailingFile('timeout');

    expect(listErrorCodes(await device.restartApp())).toEqual([]);
  });

  it('does not resume by itself if the quota is full', async () => {
    await addFailingFile('tier_limit_reached');

    await reconnectDevice();

    expect(listErrorCodes()).toEqual(['tier_limit_reached']);
  });

  it('ends the session on a 401', async () => {
    await addFailingFile('unauthorized');

    expect(device.onUnauthorized).toHaveBeenCalled();
  });

  it('reports a file that is gone from the device', async () => {
    await addFailingFile('network_error');
    device.services.fileStore.urisByKey.clear();

    await reconnectDevice();

    expect(listErrorCodes()).toEqual(['file_missing']);
  });
});

describe('cancelling', () => {
  beforeEach(async () => {
    fileTransfer.isPaused = true;
    cancelUpload(device.store, await addFile());
    await runSync();
  });

  it('aborts the request', () => {
    expect(fileTransfer.uploads.map(upload => upload.signal.aborted)).toEqual([true]);
  });

  it('deletes the media', () => {
    expect(api.listRecords('media')).toMatchObject([{ deletedAt: expect.any(String) }]);
  });
});
