import { test } from '../support/fixtures';
import { createTestEmail, fetchSignInCode } from '../support/TestAccount';

test('sign-in', async ({ device, t, saveScreenshot }) => {
  const email = createTestEmail();
  await device.openApp();
  await device.getField(t('signIn.email')).waitFor();
  await saveScreenshot('sign-in-email');

  await device.pressButton(t('signIn.server'));
  await saveScreenshot('sign-in-server');
  await device.dismissSheet();

  await device.setOffline(true);
  await device.submitText(t('signIn.email'), email);
  await saveScreenshot('sign-in-offline');
  await device.setOffline(false);

  await device.pressButton(t('signIn.sendCode'));
  await device.getField(t('signIn.code')).fill('4820');
  await saveScreenshot('sign-in-code');

  const code = await fetchSignInCode(email);
  await device.getField(t('signIn.code')).fill(code === '482000' ? '482001' : '482000');
  await device.getText(t('errors.invalid_code')).waitFor();
  await saveScreenshot('sign-in-code-refused');

  await device.getField(t('signIn.code')).fill(code);
  await device.getText(t('signIn.languageTitle')).waitFor();
  await saveScreenshot('sign-in-language');
});
