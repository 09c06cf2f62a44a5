import {
  DEMO_GUESTS,
  INTRO_CALL_TITLE,
  REVIEW_TITLE,
  STUDIO_VISIT_TITLE,
} from '../../server/dev/seed/demo-booking';
import { WORKSHOP_PROJECT } from '../../server/dev/seed/demo-projects';
import { createBookingLink } from '../support/bookingHelpers';
import { test } from '../support/fixtures';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde de la Torre';
const LONG_PRESS_FRAME_COUNT = 45;

async function openBookingLinks(device, account, t) {
  await device.openApp(account);
  await device.openTab(t('calendar.title'));
  await device.pressButton(t('booking.title'));
}

test('booking links', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await openBookingLinks(device, await createAccount({ hasDemoData: true }), t);
  await saveScreenshot('booking-links');

  for (const [state, title] of Object.entries({
    paused: REVIEW_TITLE,
    expired: STUDIO_VISIT_TITLE,
  })) {
    await device.pressButton(translateText(title));
    await saveScreenshot(`booking-link-${state}`);
    await device.pressButton(t('common.back'));
  }

  await device.pressButton(translateText(INTRO_CALL_TITLE));
  await saveScreenshot('booking-link');
  await device.pressButton(translateText(DEMO_GUESTS[0].name));
  await saveScreenshot('booking-menu');
  await device.pressButton(t('booking.cancel'));
  await saveScreenshot('booking-cancel');
  await device.pressButton(t('booking.cancel'));
  await device.pressButton(t('common.show'));
  await saveScreenshot('booking-cancelled');
});

test('a new booking link', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await openBookingLinks(device, await createAccount(), t);
  await saveScreenshot('booking-links-empty');

  await device.getButton(t('booking.new')).first().click();
  await saveScreenshot('booking-editor');
  await device.page.getByLabel(t('booking.dayEnd')).fill('09:15');
  await device.pressButton(t('booking.create'));
  await saveScreenshot('booking-editor-errors');

  await device.page.getByLabel(t('booking.dayEnd')).fill('13:00');
  await device.getField(t('booking.linkTitle')).fill(translateText(INTRO_CALL_TITLE));
  await device.getField(t('booking.ownerName')).fill('Alex');
  await device.setOffline(true);
  await device.pressButton(t('booking.create'));
  await saveScreenshot('booking-link-offline');
});

test('a booking link with long text in another zone', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount({ name: LONG_NAME });
  const link = await createBookingLink(account, {
    title: translateText(WORKSHOP_PROJECT.goal),
    tz: 'America/Mexico_City',
  });
  const { slots } = await account.sendRequest('GET', `/booking/${link.slug}/slots`);
  await account.sendRequest('POST', `/booking/${link.slug}`, {
    start: slots[0],
    guestName: LONG_NAME,
    guestContact: 'maria.fernandez-villaverde.de.la.torre@procurement.example.test',
  });
  await openBookingLinks(device, account, t);
  await device.dragBy(device.getButton(link.title), 0, 0, LONG_PRESS_FRAME_COUNT);
  await saveScreenshot('booking-link-menu');

  await device.pressButton(t('booking.edit'));
  await saveScreenshot('booking-editor-other-zone');

  await device.pressButton(t('common.close'));
  await device.pressButton(link.title);
  await saveScreenshot('long-booking-link');

  await device.page.goto(`${link.url}?tz=America/Detroit`);
  await saveScreenshot('long-guest-slots');
});
