import { test } from '../support/fixtures';
import { reconnectAndHoldTransfer, UPLOAD_URL } from '../support/media';
import {
  createIncompleteRecording,
  openRecordings,
  waitForRecordedSeconds,
} from '../support/recordings';

const MEETING_TITLE = ['Call with the Old Mill', 'Разговор о зале', 'Llamada con el Molino'];
const MEMO_TITLE = ['Poster ideas', 'Идеи для афиши', 'Ideas para el cartel'];
const LONG_TITLE = [
  'Quarterly planning with the venue, both caterers and the print shop on Mill Road',
  'Квартальное планирование с площадкой, обоими кейтерингами и типографией на Мельничной',
  'Planificación trimestral con el local, los dos servicios de catering y la imprenta',
];

/** Lets `window.interruptMicrophone()` end the latest track, as a phone call would. */
function installInterruption(page) {
  return page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.interruptMicrophone = () => stream.getTracks()[0].dispatchEvent(new Event('ended'));
      return stream;
    };
  });
}

/** Overrides server-only fields in pulled recordings, for states that the fake model passes too quickly or never reaches. */
function overrideRecordings(page, fieldsByTitle) {
  return page.route(/\/sync(\?|$)/, async route => {
    const request = route.request();
    if (request.method() !== 'GET' || request.url().includes('since=')) {
      return route.continue();
    }
    const response = await route.fetch();
    const json = await response.json();
    for (const { entityType, record } of json.changes) {
      if (entityType === 'recording') {
        Object.assign(record, fieldsByTitle[record.title]);
      }
    }
    return route.fulfill({ response, json });
  });
}

test('the recorder', async ({ device, page, context, createAccount, t, saveScreenshot }) => {
  await installInterruption(page);
  await device.openApp(await createAccount());
  await openRecordings(device, t);
  await saveScreenshot('recordings-empty');

  await device.pressButton(t('recordings.new'));
  await saveScreenshot('recorder-idle');

  await context.grantPermissions([]);
  await device.pressButton(t('recordings.record'));
  await device.getText(t('recordings.microphoneDenied')).waitFor();
  await saveScreenshot('recorder-denied');

  await context.grantPermissions(['microphone']);
  await device.pressButton(t('recordings.record'));
  await waitForRecordedSeconds(device, 2);
  await saveScreenshot('recorder');

  await device.pressButton(t('recordings.minimize'));
  await saveScreenshot('recording-indicator');

  await device.pressButton(t('recordings.untitled'));
  await device.getControl('switch', t('recordings.keepAudio')).click();
  await page.evaluate(() => window.interruptMicrophone());
  await saveScreenshot('recorder-interrupted');

  await device.setOffline(true);
  await device.pressButton(t('recordings.resume'));
  await device.getButton(t('recordings.pause')).waitFor();
  await device.waitForFrames(60);
  await device.pressButton(t('recordings.stop'));
  await saveScreenshot('recorder-consent');

  await device.pressButton(t('ai.allow', { categories: t('ai.categoryObjects.audio') }));
  await device.getText(t('recordings.uploadOffline')).waitFor();
  await saveScreenshot('recording-offline');

  await reconnectAndHoldTransfer(device, 'upload');
  await saveScreenshot('recording-uploading');

  await device.pressButton(t('common.cancel'));
  await saveScreenshot('recording-upload-cancelled');

  await page.route(UPLOAD_URL, route => route.abort(), { times: 1 });
  await device.pressButton(t('recordings.upload'));
  await device.getButton(t('common.retry')).waitFor();
  await saveScreenshot('recording-upload-failed');

  await device.pressButton(t('common.retry'));
  await device.getText(t('recordings.summary')).waitFor();
  await saveScreenshot('recording-audio-deleted');
});

test('saved recordings', async ({
  device,
  page,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount({ hasDemoData: true });
  await device.openApp(account);
  await openRecordings(device, t);
  await saveScreenshot('recordings');

  await device.pressButton(translateText(MEETING_TITLE));
  await page
    .getByRole('button', { name: `${t('recordings.addTask')}:` })
    .first()
    .click();
  await page.getByRole('button', { name: /^0:14/ }).click();
  await saveScreenshot('recording');

  await device.pressButton(t('media.player.pause'));
  await device.pressButton(t('common.more'));
  await saveScreenshot('recording-menu');

  await device.dismissSheet();
  await device.pressButton(t('common.back'));
  await device.pressButton(translateText(MEMO_TITLE));
  await saveScreenshot('recording-untranscribed');

  await account.addUsage('transcriptionMinutes', 30);
  await device.getText(t('recordings.notEnoughMinutes')).waitFor();
  await saveScreenshot('recording-limit');

  await account.sendRequest('PATCH', '/account', { aiEnabled: false });
  await device.getText(t('recordings.aiOff')).waitFor();
  await saveScreenshot('recording-ai-off');
});

test('unfinished processing', async ({
  device,
  page,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  await overrideRecordings(page, {
    [translateText(MEETING_TITLE)]: { state: 'processing', summary: null },
    [translateText(MEMO_TITLE)]: { state: 'failed', failureReason: 'transcription_failed' },
  });
  const account = await createAccount({ hasDemoData: true });
  await device.openApp(account);
  await openRecordings(device, t);
  await device.pressButton(translateText(MEETING_TITLE));
  await saveScreenshot('recording-processing');

  await device.pressButton(t('common.back'));
  await device.pressButton(translateText(MEMO_TITLE));
  await saveScreenshot('recording-failed');

  const recordings = await account.listRecords('/recordings');
  const projects = await account.listRecords('/projects');
  await device.pressButton(t('common.back'));
  await device.openTab(t('projects.title'));
  await device.pressButton(
    projects.find(({ id }) => recordings.some(recording => recording.projectId === id)).title,
  );
  await page.getByRole('radio', { name: t('recordings.title') }).click();
  await saveScreenshot('project-recordings');
});

test('audio on another phone', async ({
  device,
  request,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount({ aiConsentCategories: ['audio'] });
  const title = translateText(LONG_TITLE);
  const { uploadLastSegment } = await createIncompleteRecording(request, account, title);
  await device.openApp(account);
  await openRecordings(device, t);
  await device.pressButton(title);
  await saveScreenshot('recording-incomplete');

  await device.pressButton(t('recordings.transcribe'));
  await device.getText(t('recordings.summary')).waitFor();
  await uploadLastSegment();
  await device.getButton(t('recordings.transcribe')).waitFor();
  await saveScreenshot('recording-partial');

  await device.pressButton(t('common.back'));
  await saveScreenshot('recordings-long-title');
});
