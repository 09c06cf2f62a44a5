import { expect } from '@playwright/test';
import { buildWav } from '../../server/dev/sample-files/build-wav';

/** Prints one PDF page for each `{heading, text}`, in the form that Playwright's file chooser takes. */
export async function printPdfFile(browser, name, pages) {
  const page = await browser.newPage();
  const sections = pages.map(
    ({ heading, text }) => `<section><h2>${heading}</h2>${text}</section>`,
  );
  await page.setContent(
    `<style>section { break-before: page; padding: 40px; font: 20px/1.6 serif }</style>${sections.join('')}`,
  );
  const buffer = await page.pdf({ format: 'A5' });
  await page.close();
  return { name, mimeType: 'application/pdf', buffer };
}

export function buildAudioFile(name, durationSec) {
  return { name, mimeType: 'audio/wav', buffer: buildWav(durationSec) };
}

/** Records a short WebM clip of a still picture. */
export async function recordVideoFile(page, name, picture) {
  const bytes = await page.evaluate(
    async pictureBytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(pictureBytes)]));
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
      const recorder = new MediaRecorder(canvas.captureStream());
      const recording = new Promise(resolve => (recorder.ondataavailable = resolve));
      recorder.start();
      for (let frameIndex = 0; frameIndex < 90; frameIndex++) {
        canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
        await new Promise(requestAnimationFrame);
      }
      recorder.stop();
      return [...new Uint8Array(await (await recording).data.arrayBuffer())];
    },
    [...picture.buffer],
  );
  return { name, mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

export function createBase(account, translateText, { name, description }) {
  return account.createRecord('/knowledge-bases', {
    name: translateText(name),
    description: translateText(description),
  });
}

export async function openBase(device, t, account, base) {
  await device.openApp(account);
  await device.openTab(t('library.title'));
  await device.pressButton(base.name);
}

/** Adds `files` to the open base. */
export async function addFiles(device, t, files) {
  await device.pressButton(t('knowledge.addItem'));
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.pressButton(t('knowledge.sources.documents'));
  await (await fileChooser).setFiles(files);
}

export function waitUntilIndexed(account, itemCount) {
  const countIndexedItems = async () =>
    (await account.listRecords('/knowledge-items')).filter(item => item.indexStatus !== 'pending')
      .length;
  return expect.poll(countIndexedItems, { timeout: 90_000 }).toBe(itemCount);
}
