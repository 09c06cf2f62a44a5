import { expect, test } from './support/fixtures';
import { addPhoto, UPLOAD_URL } from './support/media';
import { openLibraryNote } from './support/openLibraryNote';

let account;
test.beforeEach(async ({ device, createAccount, t }) => {
  account = await createAccount();
  await account.createRecord('/notes', { title: 'Venue' });
  await device.openApp(account);
  await openLibraryNote(device, t, 'Venue');
});

test('a failed upload survives a restart', async ({ device, page, t }) => {
  await page.route(UPLOAD_URL, route => route.abort(), { times: 1 });
  await addPhoto(device, t);
  await device.getText('Couldn’t upload').waitFor();

  await page.reload();

  await expect
    .poll(() => account.listRecords('/media'))
    .toMatchObject([{ fileName: 'Hills.png', mime: 'image/png' }]);
});

test('an image added offline reaches another device', async ({ device, secondDevice, t }) => {
  await secondDevice.openApp(account);
  await openLibraryNote(secondDevice, t, 'Venue');
  await device.setOffline(true);
  await addPhoto(device, t);
  await device.getText('Uploads when you’re online').waitFor();

  await device.setOffline(false);

  await expect(secondDevice.getControl('img', 'Image').first()).toBeVisible({ timeout: 20_000 });
});

test('an image seen once is readable offline', async ({ device, secondDevice, t }) => {
  await addPhoto(device, t);
  await secondDevice.openApp(account);
  await openLibraryNote(secondDevice, t, 'Venue');
  await secondDevice.getControl('img', 'Image').first().waitFor();
  await secondDevice.page.reload();
  await secondDevice.setOffline(true);

  await openLibraryNote(secondDevice, t, 'Venue');

  await expect(secondDevice.getControl('img', 'Image').first()).toBeVisible();
});

test.describe('a full-screen image', () => {
  const getImageWidth = async device =>
    (await device.getControl('img', 'Image').first().boundingBox()).width;

  test.beforeEach(async ({ device, t }) => {
    await addPhoto(device, t);
    await device.pressButton('Open image');
    await expect.poll(() => getImageWidth(device)).toBe(390);
  });

  test('zooms on a pinch', async ({ device }) => {
    await device.cdpSession.send('Input.synthesizePinchGesture', {
      x: 195,
      y: 422,
      scaleFactor: 3,
      gestureSourceType: 'touch',
    });

    await expect.poll(() => getImageWidth(device)).toBeGreaterThan(450);
  });
});
