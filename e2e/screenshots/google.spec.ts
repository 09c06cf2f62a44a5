import { expect, test } from '../support/fixtures';
import { overrideCapabilities } from '../support/overrideCapabilities';
import { TestGoogleAccount } from '../support/TestGoogleAccount';

test('Google sign-in', async ({ device, t, saveScreenshot }) => {
  await device.openApp();
  await device.getButton(t('google.signIn')).waitFor();
  await saveScreenshot('google-sign-in');

  await device.setOffline(true);
  await device.pressButton(t('google.signIn'));
  await saveScreenshot('google-sign-in-failed');
});

test('Google Calendar', async ({ device, createAccount, t, saveScreenshot }) => {
  const google = await TestGoogleAccount.addToDevice(device);
  const toggle = device.getControl('switch', t('google.calendar'));
  await device.openApp(await createAccount({ name: 'Alex Rivera' }));
  await device.pressButton(t('settings.title'));
  await saveScreenshot('google-off');

  const heldRoute = new Promise(resolve =>
    device.page.route('**/google/connection', resolve, { times: 1 }),
  );
  await toggle.click();
  await device.getText(t('google.connecting')).waitFor();
  await saveScreenshot('google-connecting');

  await (await heldRoute).continue();
  await device.getText(google.email).waitFor();
  await expect(device.getText(t('google.firstSync'))).toBeHidden();
  await saveScreenshot('google-connected');

  await toggle.click();
  await saveScreenshot('google-disconnect');
  await device.dismissSheet();

  await device.setOffline(true);
  await device.pressButton(t('google.syncNow'));
  await saveScreenshot('google-offline');

  await google.revokeGrant();
  await device.pressButton(t('common.back'));
  await device.setOffline(false);
  await device.pressButton(t('settings.title'));
  await device.getButton(t('google.reconnect')).waitFor();
  await saveScreenshot('google-reconnect');

  await device.pressButton(t('common.back'));
  await device.openTab(t('calendar.title'));
  await device.pressButton(t('calendar.weekView'));
  await saveScreenshot('calendar-google-reconnect');
});

test('a server without Google', async ({ device, page, createAccount, t, saveScreenshot }) => {
  await overrideCapabilities(page, { googleCalendar: false });
  await device.openApp(await createAccount({ name: 'Alex Rivera' }));
  await device.pressButton(t('settings.title'));
  await device.getText(t('google.notConfigured')).waitFor();
  await saveScreenshot('google-not-configured');
});

test('the first Google sync', async ({ device, page, createAccount, t, saveScreenshot }) => {
  const account = await createAccount({ name: 'Alex Rivera' });
  // The fake answers at once, so the real first sync ends before a screenshot can be taken.
  const addUnsyncedConnection = async route => {
    const response = await route.fetch();
    const json = await response.json();
    const record = {
      id: account.id,
      email: 'alex@daykeel.test',
      status: 'connected',
      lastSyncedAt: null,
      updatedAt: new Date(),
    };
    json.changes.push({
      entityType: 'googleConnection',
      entityId: account.id,
      record,
      sequence: 1,
    });
    await route.fulfill({ response, json });
  };
  await page.route('**/sync?*', addUnsyncedConnection, { times: 1 });
  await device.openApp(account);
  await device.pressButton(t('settings.title'));
  await device.getText(t('google.firstSync')).scrollIntoViewIfNeeded();
  await saveScreenshot('google-first-sync');
});

test('an iOS build without a Google client', async ({
  device,
  page,
  createAccount,
  t,
  saveScreenshot,
}) => {
  await device.openApp(await createAccount({ name: 'Alex Rivera' }));
  await page.evaluate(() => (window.services.googleSignIn.isSupported = false));
  await device.pressButton(t('settings.title'));
  await device.getText(t('google.notSupported')).scrollIntoViewIfNeeded();
  await saveScreenshot('google-not-supported');
});
