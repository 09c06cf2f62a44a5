import { test } from '../support/fixtures';
import { overrideCapabilities } from '../support/overrideCapabilities';
import { createTestEmail, fetchSignInCode } from '../support/TestAccount';
import { TestGoogleAccount } from '../support/TestGoogleAccount';

test('sign-in', async ({ device, page, t, saveScreenshot }) => {
  const email = createTestEmail();
  await overrideCapabilities(page, { privacyPolicyUrl: 'https://example.test/privacy' });
  await device.openApp();
  await device.getButton(t('settings.privacyPolicy')).waitFor();
  await saveScreenshot('sign-in-email');

  await device.pressButton(t('signIn.server'));
  await saveScreenshot('sign-in-server');
  await device.dismissSheet();

  await device.submitText(t('signIn.email'), 'alex@');
  await saveScreenshot('sign-in-email-invalid');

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

test('an ended session, and a Google address that needs a code', async ({
  device,
  createAccount,
  t,
  saveScreenshot,
}) => {
  const google = await TestGoogleAccount.addToDevice(device, 'example.test');
  const account = await createAccount({ email: google.email });
  await account.sendRequest('POST', '/auth/sign-out');
  await device.openApp(account);
  await device.getText(t('signIn.sessionExpired')).waitFor();
  await saveScreenshot('sign-in-session-ended');

  await device.pressButton(t('google.signIn'));
  await device.getField(t('signIn.code')).waitFor();
  await saveScreenshot('sign-in-google-code');
});
