import { test } from '../support/fixtures';
import { sendControlRequest } from '../support/TestAccount';

const createCode = (tier, monthCount) =>
  sendControlRequest('/subscription-codes', { tier, monthCount });

test('settings', async ({ device, createAccount, t, saveScreenshot }) => {
  const account = await createAccount({
    name: 'Alex Rivera',
    aiConsentCategories: ['tasks', 'calendar'],
  });
  await account.sendRequest('POST', '/account/subscription', {
    code: await createCode('starter', 6),
  });
  await account.addUsage('aiRequests', 112);
  await account.addUsage('transcriptionMinutes', 24);
  await account.addUsage('storageBytes', 3_300_000_000);
  await device.openApp(account);
  await device.pressButton(t('settings.title'));
  await saveScreenshot('settings');

  await device.pressButton(new RegExp(`^${t('settings.aiConsent')}:`));
  await saveScreenshot('settings-ai-consent');

  await device.setOffline(true);
  await device.getControl('switch', t('ai.categories.notes')).click();
  await device.pressButton(t('common.back'));
  await device.pressButton(t('settings.signOut'));
  await saveScreenshot('settings-sign-out');
});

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

  await device.submitText(t('plans.code'), await createCode('pro', 12));
  await device.getButton(t('plans.upgradeTo', { tier: 'Max' })).waitFor();
  await saveScreenshot('plans-upgraded');
});

test('export and account deletion', async ({ device, page, createAccount, t, saveScreenshot }) => {
  await device.openApp(await createAccount());
  await device.pressButton(t('settings.title'));
  await device.getButton(t('settings.deletion.action')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-account');

  await device.pressButton(t('settings.export.title'));
  await saveScreenshot('settings-export');

  // The request is never answered, so the download stays in progress.
  await page.route('**/account/export', () => undefined);
  await device.pressButton(t('settings.export.start'));
  await saveScreenshot('settings-export-progress');

  await device.dismissSheet();
  await device.pressButton(t('settings.deletion.action'));
  await saveScreenshot('settings-delete-account');

  await device.setOffline(true);
  await device.getControl('switch', t('settings.deletion.acknowledge')).click();
  await device.pressButton(t('settings.deletion.confirm'));
  await device.getText(t('errors.network_error')).waitFor();
  await saveScreenshot('settings-delete-account-offline');
});

test('deleting permanently', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount();
  const title = translateText(['Order paper', 'Заказать бумагу', 'Pedir papel']);
  await account.createRecord('/tasks', { title, deletedAt: new Date().toISOString() });
  await device.openApp(account);
  await device.openTab(t('projects.title'));
  await device.pressButton(new RegExp(`^${t('projects.deleted')}`));
  await device.pressButton(t('settings.purge.action'));
  await saveScreenshot('recently-deleted-purge');

  await device.setOffline(true);
  await device.pressButton(t('settings.purge.action'));
  await device.getText(t('errors.network_error')).waitFor();
  await saveScreenshot('recently-deleted-purge-offline');
});
