import { test } from '../support/fixtures';

test('settings', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.openApp(
    await createAccount({ name: 'Alex Rivera', aiConsentCategories: ['tasks', 'calendar'] }),
  );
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

test('the AI request limit', async ({ device, createAccount, t, saveScreenshot }) => {
  const account = await createAccount();
  await account.addUsage('aiRequests', 50);
  await device.openApp(account);
  await device.pressButton(t('projectPlan.title'));
  await saveScreenshot('plans-ai-limit');
});
