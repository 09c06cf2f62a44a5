import { expect, test } from './support/fixtures';
import { addFiles, buildAudioFile, openBase, printPdfFile } from './support/knowledge';

const CONTRACT_PAGES = [
  { heading: 'Parties', text: 'The Old Mill rents its main hall to the studio.' },
  { heading: 'Dates', text: 'The hall is reserved for two mornings in March.' },
  { heading: 'Equipment', text: 'Tables, chairs and a projector are included.' },
  { heading: 'Cancellation', text: 'The deposit is refundable until thirty days before.' },
  { heading: 'Cleaning', text: 'The studio leaves the rooms swept.' },
  { heading: 'Signatures', text: 'Both parties sign two copies.' },
];

let account;
test.beforeEach(async ({ device, t, createAccount }) => {
  account = await createAccount();
  const base = await account.createRecord('/knowledge-bases', { name: 'Venues' });
  await openBase(device, t, account, base);
});

async function searchBase(device, query) {
  await device.pressButton('Search this base');
  await device.page.getByPlaceholder('Search this base').fill(query);
}

/** The fake transcription has segments at 0:00, 1:00 and 2:00. */
async function addTranscribedAudio(device, t) {
  await addFiles(device, t, [buildAudioFile('Visit.wav', 180)]);
  await device.pressButton('Transcribe');
  await device.pressButton('Allow audio');
  await expect(device.getText('3:00')).toBeVisible();
}

test('acceptance 8: a search result opens the PDF viewer at page 4', async ({
  browser,
  device,
  page,
  t,
}) => {
  await addFiles(device, t, [await printPdfFile(browser, 'Contract.pdf', CONTRACT_PAGES)]);
  await expect(device.getText('6 pages')).toBeVisible();

  await searchBase(device, 'deposit is refundable');
  await device.pressButton('Contract.pdf, Page 4');

  await expect(device.getText('Page 4 of 6')).toBeVisible();
  await expect(
    page.frameLocator('iframe').getByRole('img', { name: /deposit is refundable/ }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('a search result plays audio from its timestamp', async ({ device, t }) => {
  await addTranscribedAudio(device, t);

  await searchBase(device, 'revised budget');
  await device.pressButton('Visit.wav, 2:00');

  await expect(device.getControl('slider', 'Playback position')).toHaveAttribute(
    'aria-valuetext',
    /^2:0[1-9]$/,
  );
});

test('dragging along the track seeks', async ({ device, t }) => {
  await addTranscribedAudio(device, t);
  await device.pressButton('Visit.wav');
  const track = device.getControl('slider', 'Playback position');

  await device.dragBy(track, (await track.boundingBox()).width / 4, 0);

  await expect(track).toHaveAttribute('aria-valuetext', /^2:1[3-7]$/);
});

test('a note that is written offline in a base is indexed after reconnecting', async ({
  device,
}) => {
  await device.setOffline(true);
  await device.pressButton('Add to this base');
  await device.pressButton('New note');
  await device.getField('Note title').fill('Questions');
  await device.pressButton('Back');
  await expect(device.getButton('Questions')).toBeVisible();

  await device.setOffline(false);

  await expect
    .poll(() => account.listRecords('/knowledge-items'))
    .toMatchObject([{ type: 'note', title: 'Questions', indexStatus: 'ready' }]);
});

test("the preview's PDF viewer reports that it cannot load offline", async ({
  browser,
  device,
  t,
}) => {
  await addFiles(device, t, [await printPdfFile(browser, 'Contract.pdf', CONTRACT_PAGES)]);
  await device.getText('6 pages').waitFor();
  await device.setOffline(true);

  await device.pressButton('Contract.pdf');

  await expect(device.getText('Couldn’t load this file')).toBeVisible();
});
