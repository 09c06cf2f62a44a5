import { expect, test } from './support/fixtures';
import { fetchSignInCode } from './support/TestAccount';
import { TestGoogleAccount } from './support/TestGoogleAccount';

test('a Google account is confirmed by e-mail code and signed in', async ({ device }) => {
  const google = await TestGoogleAccount.addToDevice(device, 'example.test');
  await device.openApp();

  await device.pressButton('Continue with Google');
  await device.getText(google.email).waitFor();
  await device.getField('Six-digit code').fill(await fetchSignInCode(google.email));

  await expect(device.getText('Choose your language')).toBeVisible();
});

/** Connects a Google calendar that holds the event "Review", and opens the Calendar tab. */
async function connectCalendar(device, account) {
  const google = await TestGoogleAccount.addToDevice(device);
  const remoteEvent = await google.insertEvent('Review');
  await device.openApp(account);
  await device.pressButton('Settings');
  await device.getControl('switch', 'Google Calendar').click();
  await device.getText(google.email).waitFor();
  await device.pressButton('Back');
  await device.openTab('Calendar');
  await device.getButton(/^Review, /).waitFor();
  return { google, remoteEvent };
}

test('an event from Google is renamed in the app and changes at Google', async ({
  device,
  createAccount,
}) => {
  const { google } = await connectCalendar(device, await createAccount());

  await device.pressButton(/^Review, /);
  await device.getField('Title').fill('Budget review');
  await device.pressButton('Back');

  await expect.poll(() => google.listEvents()).toMatchObject([{ summary: 'Budget review' }]);
});

test('changes at Google appear when the app opens', async ({ device, page, createAccount }) => {
  const { google, remoteEvent } = await connectCalendar(device, await createAccount());
  await google.deleteEvent(remoteEvent.id);
  await google.insertEvent('Workshop');

  await page.reload();
  await device.openTab('Calendar');

  await expect(device.getButton(/^Workshop, /)).toBeVisible();
  await expect(device.getButton(/^Review, /)).toBeHidden();
});
