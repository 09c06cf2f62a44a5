import { createBookingLink, fillGuestForm } from './support/bookingHelpers';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

const getSlotLabels = page => page.getByRole('radiogroup').locator('label');
const submitForm = page => page.getByRole('button', { name: /^Book/ }).click();

/** Creates an event from 10:00 to 11:00 on the link's first day. */
async function createBusyEvent(account, link) {
  const { slots } = await account.sendRequest('GET', `/booking/${link.slug}/slots`);
  const dayStartMs = Date.parse(slots[0]);
  await account.createRecord('/events', {
    title: 'Design review',
    start: new Date(dayStartMs + HOUR_MS),
    end: new Date(dayStartMs + 2 * HOUR_MS),
  });
}

test('acceptance 10: no slot overlaps an event, and booking a slot creates an event', async ({
  device,
  secondDevice,
  createAccount,
}) => {
  const account = await createAccount({ name: 'Sam' });
  const link = await createBookingLink(account);
  await createBusyEvent(account, link);
  const guestPage = secondDevice.page;

  await guestPage.goto(link.url);
  await expect(getSlotLabels(guestPage)).toHaveText(['09:00', '09:30', '11:00', '11:30']);
  await fillGuestForm(guestPage, { time: '11:30' });
  await submitForm(guestPage);
  await expect(guestPage.getByText('11:30 – 12:00')).toBeVisible();

  await device.openApp(account);
  await device.openTab('Calendar');
  await device.pressButton('Booking links');
  await device.pressButton('Intro call');
  await device.pressButton('Ada');
  await device.pressButton('Open event');
  await expect(device.page.getByRole('textbox').first()).toHaveValue('Intro call · Ada');
});

test('a guest cancels from the confirmation and can book the slot again', async ({
  page,
  createAccount,
}) => {
  await page.goto((await createBookingLink(await createAccount())).url);
  await fillGuestForm(page, { time: '11:30' });
  await submitForm(page);

  await page.getByText('Cancel booking').click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByRole('link', { name: 'Book another time' }).click();

  await expect(page.getByRole('radio', { name: '11:30' })).toBeEnabled();
});

test('the guest page keeps typed text when the week changes', async ({ page, createAccount }) => {
  await page.goto((await createBookingLink(await createAccount())).url);
  await page.getByLabel('Your name').fill('Ada');

  await page.getByRole('link', { name: 'Next week' }).click();

  await expect(page.getByRole('link', { name: 'Previous week' })).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('Ada');
});

test('the guest page keeps typed text when another week fails to load', async ({
  page,
  createAccount,
}) => {
  await page.goto((await createBookingLink(await createAccount())).url);
  await page.getByLabel('Your name').fill('Ada');
  await page.route('**/booking/*?date=*', route => route.fulfill({ status: 429 }));

  await page.getByRole('link', { name: 'Next week' }).click();

  await page.getByText('Couldn’t load the free times.').waitFor();
  await expect(page.getByLabel('Your name')).toHaveValue('Ada');
});

test('a guest whose slot was taken meanwhile books another without retyping', async ({
  page,
  secondDevice,
  createAccount,
}) => {
  const link = await createBookingLink(await createAccount());
  await page.goto(link.url);
  await fillGuestForm(page, { time: '11:30' });
  await secondDevice.page.goto(link.url);
  await fillGuestForm(secondDevice.page, { time: '11:30', name: 'Ben', contact: '555 0100' });
  await submitForm(secondDevice.page);
  await secondDevice.page.waitForURL('**/manage/*');

  await submitForm(page);
  await page.getByText('slot is no longer available').waitFor();
  await page.getByRole('radio', { name: '11:00' }).check();
  await submitForm(page);

  await expect(page.getByText('ada@example.test')).toBeVisible();
});

test.describe('a guest in a zone that is not listed', () => {
  test.use({ timezoneId: 'Asia/Qatar' });

  test('sees it selected under its generic name', async ({ page, createAccount }) => {
    await page.goto((await createBookingLink(await createAccount({ tz: 'UTC' }))).url);

    await expect(page.locator('option:checked')).toHaveText('Arabian Standard Time (GMT+3)');
  });
});

test.describe('a guest in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });
  test.beforeEach(async ({ page, createAccount }) => {
    const account = await createAccount({ tz: 'UTC' });
    await page.goto((await createBookingLink(account, { dayEnd: '10:00' })).url);
  });

  test("sees the slots in the browser's zone", async ({ page }) => {
    await expect(getSlotLabels(page)).toHaveText(['18:00', '18:30']);
  });

  test('can choose a different zone', async ({ page }) => {
    await page.getByLabel('Time zone').selectOption('Asia/Dubai');

    await expect(getSlotLabels(page)).toHaveText(['13:00', '13:30']);
  });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a guest books a slot', async ({ page, createAccount }) => {
    await page.goto((await createBookingLink(await createAccount())).url);

    await fillGuestForm(page, { time: '11:30' });
    await submitForm(page);

    await expect(page.getByRole('heading')).toHaveText('You’re booked');
  });
});
