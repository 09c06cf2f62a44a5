import { expect, test } from './support/fixtures';
import {
  createIncompleteRecording,
  openRecordings,
  waitForRecordedSeconds,
} from './support/recordings';

test.use({ permissions: ['microphone'] });

async function startRecording(device, account, t) {
  await device.openApp(account);
  await openRecordings(device, t);
  await device.pressButton('Record a meeting');
  await device.pressButton('Start recording');
  await waitForRecordedSeconds(device, 2);
}

test('a recording goes from start to a summary whose action item becomes a task', async ({
  device,
  page,
  createAccount,
  t,
}) => {
  const account = await createAccount();
  await startRecording(device, account, t);
  await device.pressButton('Pause');
  await device.pressButton('Resume');
  await waitForRecordedSeconds(device, 5);

  await device.pressButton('Stop');
  await page.getByRole('button', { name: /^Allow/ }).click();
  await expect(page.getByText(/^Main points:.*refund the deposit/).last()).toBeVisible();
  await device.pressButton('Add task: Maya will send the revised budget tomorrow');

  await expect
    .poll(() => account.listRecords('/tasks'))
    .toMatchObject([{ title: 'Maya will send the revised budget tomorrow' }]);
  expect(await account.listRecords('/recordings')).toMatchObject([
    { state: 'ready', audioSegments: [{}, {}] },
  ]);
});

test('an offline recording with Keep audio off loses its audio after the transcription', async ({
  device,
  createAccount,
  t,
}) => {
  const account = await createAccount({ aiConsentCategories: ['audio'] });
  await startRecording(device, account, t);
  await device.setOffline(true);
  await device.getControl('switch', 'Keep audio').click();
  await device.pressButton('Stop');
  await expect(device.getButton('Play')).toBeVisible();

  await device.setOffline(false);

  await expect(device.getText('The audio was deleted.')).toBeVisible();
  expect(await account.listRecords('/media')).toEqual([]);
});

test('a recording that is transcribed before and after its last upload has all its lines', async ({
  device,
  request,
  createAccount,
  t,
}) => {
  const account = await createAccount({ aiConsentCategories: ['audio'] });
  const { uploadLastSegment } = await createIncompleteRecording(request, account, 'Site visit');
  await device.openApp(account);
  await openRecordings(device, t);
  await device.pressButton('Site visit');
  await device.pressButton('Transcribe');
  await device.getText('Summary').waitFor();

  await uploadLastSegment();
  await device.pressButton('Transcribe');

  const listStartTimes = async () =>
    (await account.listRecords('/recordings'))[0].transcript.map(line => line.startSec);
  await expect.poll(listStartTimes).toEqual([0, 10, 20, 30, 40, 50]);
});

test('a search result plays a recording from its second', async ({
  device,
  page,
  createAccount,
  t,
}) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.pressButton(t('search.title'));
  await page.getByLabel(t('search.workspaceField')).fill('sink in the side room');

  await page.getByRole('button', { name: /Call with the Old Mill/ }).click();

  await expect(device.getButton('Pause')).toBeVisible();
  await expect(device.getText('0:58')).toBeVisible();
});
