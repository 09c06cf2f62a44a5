import { VOICE_MEMO_TITLE } from '../../server/dev/seed/demo-recordings';
import { test } from '../support/fixtures';
import { addFiles, buildAudioFile, openBase } from '../support/knowledge';
import { overrideCapabilities } from '../support/overrideCapabilities';
import { openRecordings } from '../support/recordings';
import { createSubscriptionCode, grantTier } from '../support/subscriptions';

test('the AI request limit and an upgrade', async ({
  device,
  createAccount,
  t,
  saveScreenshot,
}) => {
  const account = await createAccount();
  await account.addUsage('aiRequests', 50);
  await device.openApp(account);
  await device.pressButton(t('projectPlan.title'));
  await saveScreenshot('plans-ai-limit');

  await device.pressButton(t('plans.upgradeTo', { tier: 'Starter' }));
  await saveScreenshot('plans-code');

  await device.submitText(t('plans.code'), '7KQ4-M2XD-91BC');
  await device.getText(t('plans.codeErrors.invalid_code')).waitFor();
  await saveScreenshot('plans-code-error');

  await device.submitText(t('plans.code'), await createSubscriptionCode('pro', 12));
  await device.getButton(t('plans.upgradeTo', { tier: 'Max' })).waitFor();
  await saveScreenshot('plans-upgraded');
});

test('the transcription limit', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount({ hasDemoData: true });
  await account.addUsage('transcriptionMinutes', 30);
  await device.openApp(account);
  await openRecordings(device, t);
  await device.pressButton(translateText(VOICE_MEMO_TITLE));
  await device.pressButton(t('media.seePlans'));
  await saveScreenshot('plans-transcription-limit');
});

test('a file that exceeds the remaining minutes', async ({
  device,
  createAccount,
  t,
  saveScreenshot,
}) => {
  const account = await createAccount({ aiConsentCategories: ['audio', 'knowledge'] });
  await account.addUsage('transcriptionMinutes', 28);
  await openBase(
    device,
    t,
    account,
    await account.createRecord('/knowledge-bases', { name: 'Calls' }),
  );
  await addFiles(device, t, [buildAudioFile('call.wav', 240)]);
  await device.pressButton('call.wav');
  await device.pressButton(t('media.seePlans'));
  await saveScreenshot('plans-remaining-minutes');
});

test('the highest tier', async ({ device, page, createAccount, t, saveScreenshot }) => {
  const account = await createAccount();
  await grantTier(account, 'starter', 1);
  await grantTier(account, 'max', 3);
  await overrideCapabilities(page, { upgradeUrl: 'https://shop.example.test' });
  await device.openApp(account);
  await device.pressButton(t('settings.title'));
  await device.getText('Max').waitFor();
  await device.pressButton(t('plans.title'));
  await saveScreenshot('plans-max');

  await device.pressButton(t('plans.extend', { tier: 'Max' }));
  await saveScreenshot('plans-code-link');

  await device.setOffline(true);
  await device.submitText(t('plans.code'), await createSubscriptionCode('max', 1));
  await device.getText(t('errors.network_error')).waitFor();
  await saveScreenshot('plans-code-offline');
});
