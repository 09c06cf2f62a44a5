import { expect, test } from './support/fixtures';
import { createSubscriptionCode } from './support/subscriptions';
import { TestGoogleAccount } from './support/TestGoogleAccount';

test('Google sign-in after a sign-out opens the account of the same address', async ({
  device,
  createAccount,
}) => {
  const google = await TestGoogleAccount.addToDevice(device);
  const account = await createAccount({ email: google.email });
  await account.createRecord('/tasks', { title: 'Order paper', dueDate: account.getDate(0) });
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.pressButton('Sign out');

  await device.pressButton('Continue with Google');

  await expect(device.getControl('checkbox', 'Order paper')).toBeVisible();
});

test('a code upgrades the account on both devices', async ({
  device,
  secondDevice,
  createAccount,
}) => {
  const account = await createAccount();
  const code = await createSubscriptionCode('starter', 1);
  await secondDevice.openApp(account);
  await secondDevice.pressButton('Settings');
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.pressButton('Upgrade');
  await device.pressButton('Upgrade to Starter');

  await device.submitText('Subscription code', code.toLowerCase().replaceAll('-', ' '));

  await expect(device.getButton('Upgrade to Pro')).toBeVisible();
  await expect(secondDevice.getText('0 of 300')).toBeVisible();
});

test('the export ends in the share sheet', async ({ device, page, createAccount }) => {
  const account = await createAccount();
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.pressButton('Export my data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    device.pressButton('Export'),
  ]);

  expect(download.suggestedFilename()).toBe(`daykeel-${account.getDate(0)}.zip`);
});

test('deleting the account signs both devices out', async ({
  device,
  secondDevice,
  createAccount,
}) => {
  const account = await createAccount();
  await secondDevice.openApp(await createAccount({ email: account.email }));
  await secondDevice.getButton('Settings').waitFor();
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.pressButton('Delete account');

  await device.getControl('switch', 'I understand this can’t be undone').click();
  await device.pressButton('Delete my account');

  await expect(device.getButton('Continue with e-mail')).toBeVisible();
  await expect(secondDevice.getButton('Continue with e-mail')).toBeVisible();
});
