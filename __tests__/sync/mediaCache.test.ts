import { createFakeApi } from '../../test-support/createFakeApi';
import { buildMedia, buildPickedFile, scriptMediaUrl } from '../../test-support/media';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

const MB = 1024 * 1024;

const images = ['1.jpg', '2.jpg', '3.jpg'].map(fileName => buildMedia({ fileName }));
const [first, second, third] = images;

let device, fileStore;
beforeEach(async () => {
  const api = createFakeApi({ records: { media: images } });
  images.forEach(image => scriptMediaUrl(api, image));
  device = await openTestWorkspace(api);
  ({ fileStore } = device.services);
  // The limit of 500 MB then holds two files.
  fileStore.bytesPerFile = 200 * MB;
});

async function viewImages(...viewedImages) {
  for (const { id } of viewedImages) {
    await runSync();
    await device.mediaFiles.getCachedUri(id);
  }
  await runSync();
}

const listFileNames = () => [...fileStore.urisByKey.values()].map(uri => uri.split('/').at(-1));

it('evicts the least recently used file when a download exceeds the limit', async () => {
  await viewImages(first, second, first, third);

  expect(listFileNames()).toEqual(['1.jpg', '3.jpg']);
});

it('evicts a file when a finished upload exceeds the limit', async () => {
  await viewImages(first, second);

  await device.uploadQueue.addFile(buildPickedFile({ name: 'Uploaded.jpg' }));
  await runSync();

  expect(listFileNames()).toEqual(['2.jpg', 'Uploaded.jpg']);
});

it('evicts the oldest file at launch', async () => {
  fileStore.bytesPerFile = MB;
  await viewImages(first, second, third);
  fileStore.bytesPerFile = 200 * MB;

  await device.restartApp();

  expect(listFileNames()).toEqual(['2.jpg', '3.jpg']);
});

it('downloads an evicted file again', async () => {
  await viewImages(first, second, third, first);

  expect(device.services.fileTransfer.downloads).toHaveLength(4);
});

it('never evicts a pending upload', async () => {
  device.services.fileTransfer.isPaused = true;
  await device.uploadQueue.addFile(buildPickedFile({ name: 'Pending.jpg' }));
  device = await device.restartApp();

  await viewImages(first, second, third);

  expect(listFileNames()).toEqual(['Pending.jpg', '2.jpg', '3.jpg']);
});

it('never evicts an added file that has no media record yet', async () => {
  await device.mediaFiles.addFile('clip', buildPickedFile({ name: 'Clip.m4a' }));

  await viewImages(first, second, third);

  expect(listFileNames()).toEqual(['Clip.m4a', '2.jpg', '3.jpg']);
});
