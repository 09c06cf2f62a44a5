import { DEMO_GUESTS, INTRO_CALL_TITLE } from '../../server/dev/seed/demo-booking';
import { PAGE_STRINGS } from '../../server/src/booking/pages/page-strings';
import { createBookingLink, fillGuestForm } from '../support/bookingHelpers';
import { test } from '../support/fixtures';

let account, link, guest;
test.beforeEach(async ({ page, createAccount, translateText, language }) => {
  account = await createAccount({
    name: translateText(['Alex Rivera', 'Саша Орлова', 'Álex Rivera']),
  });
  link = await createBookingLink(account, {
    title: translateText(INTRO_CALL_TITLE),
    dayEnd: '13:30',
    weekdays: ['MO', 'TU', 'WE', 'TH', 'FR'],
  });
  guest = { name: translateText(DEMO_GUESTS[0].name), contact: DEMO_GUESTS[0].contact, language };
  await page.goto(link.url);
});
test.use({ timezoneId: 'Europe/Madrid' });

test('a guest books and cancels', async ({ page, language, saveScreenshot }) => {
  const strings = PAGE_STRINGS[language];
  await page.getByRole('radio', { name: '11:30' }).check();
  await saveScreenshot('guest-slots');

  await fillGuestForm(page, { ...guest, time: '11:30', name: ' ', contact: 'hello@papermill' });
  await page.getByRole('button').click();
  await page.getByText(strings.fields.guestName.error).waitFor();
  await saveScreenshot('guest-invalid');

  await fillGuestForm(page, { ...guest, time: '11:30' });
  await account.createRecord('/events', {
    start: await page.getByRole('radio', { checked: true }).inputValue(),
  });
  await page.getByRole('button').click();
  await page.getByText(strings.errors.slot_unavailable).waitFor();
  await saveScreenshot('guest-slot-unavailable');

  await page.getByRole('radio', { name: '13:00' }).check();
  await page.getByRole('button').click();
  await page.getByText(strings.addToCalendar).waitFor();
  await saveScreenshot('guest-confirmed');

  await page.getByText(strings.cancel, { exact: true }).click();
  await saveScreenshot('guest-cancel');
  await page.getByText(strings.confirmCancel).click();
  await page.getByText(strings.bookAgain).waitFor();
  await saveScreenshot('guest-cancelled');
});

test('a booking that has ended', async ({ page, saveScreenshot }) => {
  await fillGuestForm(page, { ...guest, time: '11:30' });
  await page.getByRole('button').click();
  await page.waitForURL('**/manage/*');
  const [event] = await account.listRecords('/events');
  const date = account.getDate(-1);
  await account.sendRequest('PATCH', `/events/${event.id}`, {
    start: `${date}T10:00:00Z`,
    end: `${date}T10:30:00Z`,
  });

  await page.reload();
  await saveScreenshot('guest-ended');
});

test('a link that cannot be booked', async ({ page, saveScreenshot }) => {
  await page.context().setOffline(true);
  await page.getByRole('link').first().click();
  await saveScreenshot('guest-offline');
  await page.context().setOffline(false);

  await account.createRecord('/events', { start: link.fromDate, end: account.getDate(15) });
  const fieldsByState = {
    'no-slots': {},
    paused: { active: false },
    expired: { fromDate: account.getDate(-9), toDate: account.getDate(-2) },
    'not-found': { deletedAt: new Date() },
  };
  for (const [state, fields] of Object.entries(fieldsByState)) {
    await account.sendRequest('PATCH', `/booking-links/${link.id}`, fields);
    await page.reload();
    await saveScreenshot(`guest-${state}`);
  }
});

test('a request that the server does not handle', async ({ page, saveScreenshot }) => {
  await page.goto(`${process.env.E2E_CONTROL_URL}/guest-messages/rateLimited`);
  await saveScreenshot('guest-rate-limited');

  await page.goto(`${process.env.E2E_CONTROL_URL}/guest-messages/failed`);
  await saveScreenshot('guest-server-error');
});

test('the guest page on a desktop', async ({ page, saveScreenshot }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await fillGuestForm(page, { ...guest, time: '11:30' });
  await saveScreenshot('guest-desktop');
});
