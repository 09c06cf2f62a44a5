import { PAGE_STRINGS } from '../../server/src/booking/pages/page-strings';

/** Creates a link with 30-minute slots from 09:00 to 12:00, for two weeks from tomorrow. */
export function createBookingLink(account, fields = {}) {
  return account.createRecord('/booking-links', {
    title: 'Intro call',
    durationMin: 30,
    fromDate: account.getDate(1),
    toDate: account.getDate(14),
    dayStart: '09:00',
    dayEnd: '12:00',
    ...fields,
  });
}

export async function fillGuestForm(
  page,
  { time, name = 'Ada', contact = 'ada@example.test', language = 'en' },
) {
  const { guestName, guestContact } = PAGE_STRINGS[language].fields;
  await page.getByRole('radio', { name: time }).check();
  await page.getByLabel(guestName.label).fill(name);
  await page.getByLabel(guestContact.label).fill(contact);
}
