import { test } from '../support/fixtures';
import { addPhoto, reconnectAndHoldTransfer } from '../support/media';
import { openLibraryNote } from '../support/openLibraryNote';

const NOTE_TITLE = ['Site visit', 'Осмотр площадки', 'Visita al local'];

test('an upload', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const note = await account.createRecord('/notes', { title: translateText(NOTE_TITLE) });
  await device.openApp(account);
  await openLibraryNote(device, t, note.title);
  await device.setOffline(true);
  await addPhoto(device, t);
  await device.getText(t('media.queuedOffline')).waitFor();
  await saveScreenshot('media-upload-offline');

  const heldUpload = await reconnectAndHoldTransfer(device, 'upload');
  await saveScreenshot('media-uploading');

  await heldUpload.abort();
  await device.getText(t('media.uploadFailed')).waitFor();
  await saveScreenshot('media-upload-failed');

  await account.addUsage('storageBytes', 500 * 1024 * 1024);
  await device.pressButton(t('common.retry'));
  await device.getText(t('media.storageFull')).waitFor();
  await saveScreenshot('media-storage-full');

  await device.pressButton(t('media.seePlans'));
  await saveScreenshot('plans-storage-limit');
});

test('images without content', async ({
  device,
  page,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount();
  const reserveImage = () => account.createRecord('/media', { kind: 'image' });
  const images = await Promise.all([reserveImage(), reserveImage(), reserveImage()]);
  const note = await account.createRecord('/notes', {
    title: translateText(NOTE_TITLE),
    blocks: images.map(image => ({ type: 'image', imageId: image.id })),
  });
  const [, deletedImage, failingImage] = images;
  await account.sendRequest('DELETE', `/media/${deletedImage.id}`);
  await page.route(`**/media/${failingImage.id}/url`, route => route.fulfill({ status: 502 }));
  await device.openApp(account);
  await openLibraryNote(device, t, note.title);
  await device.getText(t('media.source.notUploaded')).waitFor();
  await saveScreenshot('media-placeholders');

  await device.pressButton(t('common.back'));
  await device.setOffline(true);
  await device.pressButton(note.title);
  await saveScreenshot('media-offline');
});
