import { CONTRACT_PAGES } from '../../server/dev/seed/demo-contract';
import { RESEARCH_BASE, VENUE_NOTE, VENUES_BASE } from '../../server/dev/seed/demo-knowledge';
import { WORKSHOP_PROJECT } from '../../server/dev/seed/demo-projects';
import { test } from '../support/fixtures';
import {
  addFiles,
  buildAudioFile,
  createBase,
  openBase,
  printPdfFile,
  recordVideoFile,
  waitUntilIndexed,
} from '../support/knowledge';
import {
  deleteStoredFiles,
  DOWNLOAD_URL,
  drawPhoto,
  reconnectAndHoldTransfer,
  UPLOAD_URL,
} from '../support/media';

const CONTRACT_NAME = ['Old Mill contract.pdf', 'Договор аренды.pdf', 'Contrato del Molino.pdf'];
const AUDIO_NAME = ['Site visit.wav', 'Осмотр зала.wav', 'Visita al local.wav'];
const VIDEO_NAME = ['Walkthrough.webm', 'Обход.webm', 'Recorrido.webm'];
const PHOTO_NAME = ['Terrace view.png', 'Вид с террасы.png', 'Vista de la terraza.png'];
const LINK_TITLE = ['Catering price list', 'Цены на кейтеринг', 'Precios del catering'];

test('a new base', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const title = translateText(WORKSHOP_PROJECT.title);
  await account.createRecord('/projects', { title });
  await device.openApp(account);
  await device.openTab(t('library.title'));
  await device.getText(t('knowledge.emptyTitle')).waitFor();
  await saveScreenshot('library-knowledge-empty');

  await device.pressButton(t('knowledge.newBase'));
  await saveScreenshot('knowledge-base-new');
  await device.submitText(t('knowledge.name'), translateText(VENUES_BASE.name));
  await saveScreenshot('knowledge-base-empty');

  await device.pressButton(t('knowledge.addItem'));
  await saveScreenshot('knowledge-add-menu');
  await device.pressButton(t('knowledge.sources.link'));
  await device.submitText(t('knowledge.linkAddress'), 'oldmill');
  await saveScreenshot('knowledge-add-link-invalid');
  await device.dismissSheet();

  await device.pressButton(t('common.back'));
  await device.openTab(t('projects.title'));
  await device.pressButton(title);
  await device.getControl('radio', t('knowledge.title')).click();
  await saveScreenshot('project-knowledge-empty');
  await device.pressButton(t('knowledge.attachBase'));
  await device.getControl('checkbox', translateText(VENUES_BASE.name)).click();
  await saveScreenshot('project-knowledge-attach');
  await device.dismissSheet();
  await saveScreenshot('project-knowledge');
});

test.describe('a base with items', () => {
  let account, base;
  test.beforeEach(async ({ device, createAccount, t, translateText }) => {
    account = await createAccount();
    await createBase(account, translateText, RESEARCH_BASE);
    base = await createBase(account, translateText, VENUES_BASE);
    await openBase(device, t, account, base);
  });

  test('a PDF', async ({ browser, device, page, t, translateText, saveScreenshot }) => {
    const [contractName, audioName, noteTitle, projectTitle] = [
      CONTRACT_NAME,
      AUDIO_NAME,
      VENUE_NOTE.title,
      WORKSHOP_PROJECT.title,
    ].map(translateText);
    await account.createRecord('/projects', { title: projectTitle });
    await account.createRecord('/notes', {
      title: noteTitle,
      blocks: [{ type: 'paragraph', text: translateText(VENUE_NOTE.text) }],
    });
    await device.pressButton(t('knowledge.attachTo'));
    await device.getControl('checkbox', projectTitle).click();
    await device.dismissSheet();
    await device.pressButton(t('knowledge.addItem'));
    await device.pressButton(t('knowledge.sources.existingNote'));
    await device.getControl('checkbox', noteTitle).click();
    await device.dismissSheet();
    const pages = CONTRACT_PAGES.map(({ heading, text }) => ({
      heading: translateText(heading),
      text: translateText(text),
    }));
    const contract = await printPdfFile(browser, contractName, pages);
    const truncatedPdf = { ...contract, name: 'Scan.pdf', buffer: contract.buffer.subarray(0, 99) };
    await addFiles(device, t, [truncatedPdf, buildAudioFile(audioName, 90), contract]);
    await waitUntilIndexed(account, 4);
    const pausedUpload = new Promise(resolve => page.route(UPLOAD_URL, resolve));
    await addFiles(device, t, [{ ...(await drawPhoto(page)), name: translateText(PHOTO_NAME) }]);
    await pausedUpload;
    await saveScreenshot('knowledge-base');

    await device.pressButton(contractName);
    await device.pressButton(t('knowledge.linkItems'));
    await device.getControl('checkbox', audioName).click();
    await device.getControl('checkbox', noteTitle).click();
    await saveScreenshot('knowledge-link-items');
    await device.dismissSheet();
    await page.frameLocator('iframe').getByRole('img').first().waitFor();
    await saveScreenshot('knowledge-pdf');
    await device.pressButton(noteTitle);
    await saveScreenshot('knowledge-note');

    await deleteStoredFiles(page);
    await openBase(device, t, account, base);
    await device.setOffline(true);
    await device.pressButton(contractName);
    await saveScreenshot('knowledge-pdf-offline');
    const heldDownload = await reconnectAndHoldTransfer(device, 'download');
    await saveScreenshot('knowledge-pdf-loading');
    await page.route(DOWNLOAD_URL, route => route.fulfill({ status: 500 }));
    await heldDownload.fulfill({ status: 500 });
    await device.getText(t('media.source.failed')).waitFor();
    await saveScreenshot('knowledge-pdf-error');
    await page.unroute(DOWNLOAD_URL);
    await page.frameLocator('iframe').getByRole('img').first().waitFor();
    await device.pressButton(t('common.back'));
    await device.pressButton(t('common.back'));
    await saveScreenshot('library-knowledge');
  });

  test('audio', async ({ device, t, translateText, saveScreenshot }) => {
    const name = translateText(AUDIO_NAME);
    await addFiles(device, t, [buildAudioFile(name, 1020)]);
    await device.pressButton(name);
    await device.getButton(t('knowledge.allowTranscription')).waitFor();
    await saveScreenshot('knowledge-audio-consent');
    await device.pressButton(t('knowledge.allowTranscription'));
    await device.pressButton(t('ai.allow', { categories: t('ai.categoryObjects.audio') }));
    await device.pressButton(/^5:40/);
    await saveScreenshot('knowledge-audio');
    await device.pressButton(t('common.back'));

    await addFiles(device, t, [buildAudioFile('2027-01-08.wav', 1020)]);
    await device.pressButton('2027-01-08.wav');
    await device.getButton(t('media.seePlans')).waitFor();
    await saveScreenshot('knowledge-audio-limit');

    await openBase(device, t, account, base);
    await device.setOffline(true);
    await device.pressButton(name);
    await saveScreenshot('knowledge-audio-offline');
  });

  test('other types', async ({ device, page, t, translateText, saveScreenshot }) => {
    await account.sendRequest('PATCH', '/account', { aiEnabled: false });
    const photo = { ...(await drawPhoto(page)), name: translateText(PHOTO_NAME) };
    const video = await recordVideoFile(page, translateText(VIDEO_NAME), photo);
    const [{ title, text }] = RESEARCH_BASE.textFiles;
    const buffer = Buffer.from(translateText(text));
    const textFile = { name: translateText(title), mimeType: 'text/plain', buffer };
    // The test's own server has a loopback address, which the link fetcher refuses.
    const link = await account.createRecord('/knowledge-items', {
      baseId: base.id,
      type: 'link',
      title: translateText(LINK_TITLE),
      url: `${process.env.E2E_API_URL}/health`,
    });
    await addFiles(device, t, [photo, video, textFile]);
    await waitUntilIndexed(account, 4);

    for (const [name, screenshotName] of [
      [photo.name, 'knowledge-image'],
      [video.name, 'knowledge-video'],
      [link.title, 'knowledge-link-failed'],
    ]) {
      await device.pressButton(name);
      await saveScreenshot(screenshotName);
      await device.pressButton(t('common.back'));
    }
    await device.pressButton(textFile.name);
    await saveScreenshot('knowledge-text');
    await device.pressButton(t('common.more'));
    await saveScreenshot('knowledge-item-menu');
    await device.pressButton(t('knowledge.rename'));
    await saveScreenshot('knowledge-rename');
  });
});
