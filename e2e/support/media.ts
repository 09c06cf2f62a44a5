import { holdNextRequest } from './holdNextRequest';

const PATHS = { upload: '/media?id=*', download: '/media/*signature=*' };

export const UPLOAD_URL = `**${PATHS.upload}`;
export const DOWNLOAD_URL = `**${PATHS.download}`;

/** Goes online and resolves to the pending route of the `upload` or `download` that starts. */
export async function reconnectAndHoldTransfer(device, direction) {
  const heldRoute = holdNextRequest(device, PATHS[direction]);
  await device.setOffline(false);
  return heldRoute;
}

/** Draws a landscape, in the form that Playwright's file chooser takes. */
export async function drawPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 500 });
    const context = canvas.getContext('2d');
    for (const [color, path] of [
      ['#dce9f5', 'M0 0H900V500H0Z'],
      ['#f5b033', 'M640 140a55 55 0 1 0 0-1Z'],
      ['#8fae9b', 'M0 380L260 150L520 400L700 280L900 410V500H0Z'],
      ['#4f7a66', 'M0 440Q300 340 560 430T900 420V500H0Z'],
    ]) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL();
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'Hills.png', mimeType: 'image/png', buffer };
}

/** Adds a photo to the open note. */
export async function addPhoto(device, t) {
  const photo = await drawPhoto(device.page);
  await device.pressButton(t('notes.addImage'));
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(t('notes.choosePhoto'));
  await (await fileChooser).setFiles(photo);
}

/** Empties the preview's FileStore. It takes effect when the app restarts. */
export function deleteStoredFiles(page) {
  return page.evaluate(() => {
    indexedDB.deleteDatabase('daykeel-files');
  });
}
