import { RESEARCH_BASE, VENUE_NOTE } from '../../server/dev/seed/demo-knowledge';
import { test } from '../support/fixtures';
import { addFiles, buildAudioFile, openBase, waitUntilIndexed } from '../support/knowledge';
import { DOWNLOAD_URL, drawPhoto, UPLOAD_URL } from '../support/media';

let account, base;
test.beforeEach(async ({ device, createAccount, t, translateText }) => {
  account = await createAccount();
  base = await account.createRecord('/knowledge-bases', {
    name: translateText(RESEARCH_BASE.name),
    description: translateText(RESEARCH_BASE.description),
  });
  await openBase(device, t, account, base);
});

test('unfinished items', async ({ device, page, t, translateText, saveScreenshot }) => {
  const note = await account.createRecord('/notes', { title: translateText(VENUE_NOTE.title) });
  await page.route(UPLOAD_URL, route => route.abort());
  await addFiles(device, t, [await drawPhoto(page)]);
  await device.getText(t('media.uploadFailed')).waitFor();

  // An item stays pending while its push is unanswered.
  await page.route('**/sync', () => undefined);
  await device.pressButton(t('knowledge.addItem'));
  await device.pressButton(t('knowledge.sources.existingNote'));
  await device.getControl('checkbox', note.title).click();
  await device.dismissSheet();
  await device.getText(t('knowledge.reasons.pending.summary')).waitFor();
  await saveScreenshot('knowledge-base-unfinished');

  await device.pressButton(note.title);
  await saveScreenshot('knowledge-item-preparing');
});

test('content that fails to load', async ({ device, page, t, translateText, saveScreenshot }) => {
  const [{ title, text }] = RESEARCH_BASE.textFiles;
  const buffer = Buffer.from(translateText(text));
  const textFile = { name: translateText(title), mimeType: 'text/plain', buffer };
  const audioFile = buildAudioFile('2027-01-08.wav', 30);
  await addFiles(device, t, [textFile, audioFile]);
  await waitUntilIndexed(account, 2);
  await page.route('**/knowledge-items/*/text?*', route => route.fulfill({ status: 500 }));
  await page.route(DOWNLOAD_URL, route => route.abort());

  // After a restart the device no longer has its own copy of the files.
  await openBase(device, t, account, base);
  await device.pressButton(textFile.name);
  await device.getButton(t('common.retry')).waitFor();
  await saveScreenshot('knowledge-text-error');
  await device.pressButton(t('common.back'));

  await device.pressButton(audioFile.name);
  await device.pressButton(t('media.player.play'));
  await device.getText(t('media.player.failed')).waitFor();
  await saveScreenshot('knowledge-playback-error');
});
