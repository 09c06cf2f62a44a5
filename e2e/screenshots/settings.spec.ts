import { test } from '../support/fixtures';
import { overrideCapabilities } from '../support/overrideCapabilities';
import { grantTier } from '../support/subscriptions';
import { createTestEmail } from '../support/TestAccount';

test('settings', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({
    name: 'Alex Rivera',
    aiConsentCategories: ['tasks', 'calendar'],
  });
  await grantTier(account, 'starter', 6);
  await account.addUsage('aiRequests', 112);
  await account.addUsage('transcriptionMinutes', 24);
  await account.addUsage('storageBytes', 3_300_000_000);
  await device.openApp(account);
  await device.pressButton(t('capture.title'));
  await device
    .getField(t('capture.input'))
    .fill(
      translateText(['Ask about parking', 'Узнать про парковку', 'Preguntar por el aparcamiento']),
    );
  await device.dismissSheet();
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

test('settings at the limits, on a server without AI', async ({
  device,
  page,
  createAccount,
  t,
  saveScreenshot,
}) => {
  const account = await createAccount({
    name: 'Alexandra Konstantinovna Rivera-Montenegro de la Fuente',
    email: `printmaking.studio.and.workshops.${createTestEmail()}`,
  });
  await account.addUsage('aiRequests', 50);
  await account.addUsage('storageBytes', 500 * 1024 * 1024);
  await overrideCapabilities(page, { ai: false });
  await device.openApp(account);
  await device.pressButton(t('settings.title'));
  await device.getText(t('settings.aiNotConfigured')).waitFor();
  await saveScreenshot('settings-limits-no-ai');

  await device.pressButton(new RegExp(`^${t('settings.language')}:`));
  await saveScreenshot('settings-language');

  await device.dismissSheet();
  await device.pressButton(new RegExp(`^${t('settings.appearance')}:`));
  await saveScreenshot('settings-appearance');
});

test('export and account deletion', async ({ device, page, createAccount, t, saveScreenshot }) => {
  await overrideCapabilities(page, { privacyPolicyUrl: 'https://example.test/privacy' });
  await device.openApp(await createAccount());
  await device.pressButton(t('settings.title'));
  await device.getButton(t('settings.deletion.action')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-account');

  await device.pressButton(t('settings.export.title'));
  await saveScreenshot('settings-export');

  const pausedRoute = new Promise(resolve => page.route('**/account/export', resolve));
  await device.pressButton(t('settings.export.start'));
  await saveScreenshot('settings-export-progress');

  await (await pausedRoute).abort();
  await device.getButton(t('common.retry')).waitFor();
  await saveScreenshot('settings-export-error');

  await device.dismissSheet();
  await device.pressButton(t('settings.deletion.action'));
  await saveScreenshot('settings-delete-account');

  await device.setOffline(true);
  await device.getControl('switch', t('settings.deletion.acknowledge')).click();
  await device.pressButton(t('settings.deletion.confirm'));
  await device.getText(t('errors.network_error')).waitFor();
  await saveScreenshot('settings-delete-account-offline');

  await device.setOffline(false);
  await device.pressButton(t('settings.deletion.confirm'));
  await device.getText(t('signIn.accountDeleted')).waitFor();
  await saveScreenshot('sign-in-account-deleted');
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
