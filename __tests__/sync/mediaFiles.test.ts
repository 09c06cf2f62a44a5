import { createFakeApi } from '../../test-support/createFakeApi';
import { buildRecord, OTHER_USER_ID } from '../../test-support/factories';
import { buildMedia, buildPickedFile, scriptMediaUrl } from '../../test-support/media';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

const image = buildMedia({ ownerId: OTHER_USER_ID });
const sharedNote = buildRecord({
  ownerId: OTHER_USER_ID,
  blocks: [{ id: '0', type: 'image', imageId: image.id }],
});
const video = buildPickedFile({ name: 'Tour.mp4', mime: 'video/mp4' });

let api, device, fileStore;
beforeEach(async () => {
  api = createFakeApi({ records: { note: [sharedNote] } });
  scriptMediaUrl(api, image);
  device = await openTestWorkspace(api);
  ({ fileStore } = device.services);
});

it('reads an image that was seen once offline after a restart', async () => {
  const uri = await device.mediaFiles.getCachedUri(image.id);
  device.services.connectivity.setOnline(false);

  const restartedDevice = await device.restartApp();

  expect(await restartedDevice.mediaFiles.getCachedUri(image.id)).toBe(uri);
});

it('downloads an image once for concurrent views', async () => {
  await Promise.all([image.id, image.id].map(id => device.mediaFiles.getCachedUri(id)));

  expect(device.services.fileTransfer.downloads).toHaveLength(1);
});

it('removes a shared image when its note leaves the device', async () => {
  await device.mediaFiles.getCachedUri(image.id);

  api.removeRecord('note', sharedNote.id);
  await runSync();

  expect(fileStore.urisByKey.size).toBe(0);
});

it("streams from the session's server address", async () => {
  api.scriptReply(`GET /media/${image.id}/url`, () =>
    Response.json({ ...image, url: `https://public.daykeel.test/media/${image.id}?signature=a` }),
  );

  expect(await device.mediaFiles.getStreamUri(image.id)).toBe(
    `https://api.daykeel.test/media/${image.id}?signature=a`,
  );
});

it('plays a video from the device before it is uploaded', async () => {
  device.services.connectivity.setOnline(false);

  const { id } = await device.uploadQueue.addFile(video);

  expect(await device.mediaFiles.getStreamUri(id)).toMatch(/^file:.*Tour\.mp4$/);
});

it('keeps only the images and documents among the uploaded files at the next launch', async () => {
  await device.uploadQueue.addFile(video);
  await device.uploadQueue.addFile(buildPickedFile({ name: 'Hall.jpg' }));
  await device.uploadQueue.addFile(buildPickedFile({ name: 'Terms.pdf', mime: 'application/pdf' }));
  await runSync();

  await device.restartApp();

  expect([...fileStore.urisByKey.values()]).toEqual([
    expect.stringMatching(/Hall\.jpg$/),
    expect.stringMatching(/Terms\.pdf$/),
  ]);
});

it('removes every file on sign-out', async () => {
  await device.mediaFiles.getCachedUri(image.id);

  await device.eraseData();

  expect(fileStore.urisByKey.size).toBe(0);
});
