import { expect, test } from '../support/fixtures';
import { holdNextRequest } from '../support/holdNextRequest';

async function startDictation(device, t) {
  await device.page.context().grantPermissions(['microphone']);
  await device.pressButton(t('capture.voice.start'));
  await device.getText(/^0:0[2-9]$/).waitFor();
}

test('capture', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({ hasDemoData: true });
  const [project] = (await account.listRecords('/projects'))
    .filter(({ ownerId, status }) => ownerId === account.id && status === 'active')
    .sort((left, right) => left.title.length - right.title.length);
  await device.openApp(account);
  await device.pressButton(t('capture.title'));
  await saveScreenshot('capture-empty');

  await device
    .getField(t('capture.input'))
    .fill(
      translateText([
        `Call the plumber tomorrow at 9 #${project.title} !high`,
        `Позвонить сантехнику завтра в 9 #${project.title} !важно`,
        `Llamar al fontanero mañana a las 9 #${project.title} !alta`,
      ]),
    );
  await saveScreenshot('capture');

  await device.getControl('radio', t('capture.types.event')).click();
  await device
    .getField(t('capture.input'))
    .fill(
      translateText([
        'Lunch with Maya on Friday at 1 for 90 min',
        'Обед с Майей в пятницу в час дня на 90 минут',
        'Comida con Maya el viernes a la una durante 90 min',
      ]),
    );
  await saveScreenshot('capture-event');

  await device.setOffline(true);
  await device.pressButton(t('capture.smartCapture'));
  await device.getText(t('errors.network_error')).waitFor();
  await saveScreenshot('capture-offline');
});

test('Smart Capture', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({ aiConsentCategories: [] });
  await device.openApp(account);
  await device.pressButton(t('capture.title'));
  await device
    .getField(t('capture.input'))
    .fill(
      translateText([
        'Call the plumber tomorrow, lunch with the printer on Friday at 1pm, and note the budget is 4,200',
        'Позвонить сантехнику завтра, обед с печатником в пятницу в 13:00 и записать, что бюджет — 4200',
        'Llamar al fontanero mañana, comida con la imprenta el viernes a las 13:00 y anotar que el presupuesto es 4200',
      ]),
    );
  const heldRoute = holdNextRequest(device, '/ai/capture');
  await device.pressButton(t('capture.smartCapture'));
  await saveScreenshot('capture-consent');

  await device.pressButton(t('ai.allow', { categories: t('ai.categoryObjects.tasks') }));
  await saveScreenshot('capture-loading');
  await (await heldRoute).abort();
  await saveScreenshot('capture-error');

  await device.pressButton(t('common.retry'));
  await device.getButton(t('capture.review.saveAll')).waitFor();
  await saveScreenshot('capture-review');

  await expect.poll(() => account.listRecords('/captures')).toHaveLength(1);
  const [capture] = await account.listRecords('/captures');
  await account.sendRequest('PATCH', `/captures/${capture.id}`, { state: 'saved' });
  await device.getText(t('capture.review.finishedTitle')).waitFor();
  await saveScreenshot('capture-nothing-to-review');

  await account.sendRequest('PATCH', `/captures/${capture.id}`, { state: 'draft' });
  await device.getButton(t('capture.review.saveAll')).waitFor();
  await device.pressButton(t('common.close'));
  await saveScreenshot('capture-unsaved-drafts');
});

test('a long capture', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const sentence = translateText([
    'Ask the landlord whether the deposit covers repainting the studio. ',
    'Спросить у арендодателя, покрывает ли залог покраску стен в студии. ',
    'Preguntar al casero si la fianza cubre volver a pintar el estudio. ',
  ]);
  await device.openApp(await createAccount());
  await device.pressButton(t('capture.title'));
  await device.getField(t('capture.input')).fill(sentence.repeat(20));
  await saveScreenshot('capture-long-text');
});

test('voice', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.page.context().grantPermissions([]);
  await device.openApp(await createAccount({ aiConsentCategories: ['audio'] }));
  await device.pressButton(t('capture.title'));
  await device.pressButton(t('capture.voice.start'));
  await device.getButton(t('media.openSettings')).waitFor();
  await saveScreenshot('capture-microphone-denied');

  await startDictation(device, t);
  await saveScreenshot('capture-listening');

  const heldRoute = holdNextRequest(device, '/ai/transcription');
  await device.pressButton(t('common.done'));
  await saveScreenshot('capture-transcribing');
  await (await heldRoute).abort();
  await saveScreenshot('capture-transcription-failed');
});

test('voice with AI off', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.openApp(await createAccount({ aiEnabled: false }));
  await device.pressButton(t('capture.title'));
  await startDictation(device, t);
  await device.pressButton(t('common.done'));
  await device.getButton(t('capture.voice.keep')).waitFor();
  await saveScreenshot('capture-ai-off');
});

test('voice without speech', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.page.route('**/ai/transcription', route => route.fulfill({ json: { text: '' } }));
  await device.openApp(await createAccount({ aiConsentCategories: ['audio'] }));
  await device.pressButton(t('capture.title'));
  await startDictation(device, t);
  await device.pressButton(t('common.done'));
  await device.getText(t('capture.voice.noSpeech')).waitFor();
  await saveScreenshot('capture-no-speech');
});

test('voice during a meeting', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.page.context().grantPermissions(['microphone']);
  await device.openApp(await createAccount());
  await device.pressButton(t('capture.title'));
  await device.pressButton(t('capture.recordMeeting'));
  await device.pressButton(t('recordings.record'));
  await device.pressButton(t('recordings.minimize'));
  await device.pressButton(t('capture.title'));
  await device.pressButton(t('capture.voice.start'));
  await device.getText(t('capture.voice.meetingInProgress')).waitFor();
  await saveScreenshot('capture-meeting-in-progress');
});
