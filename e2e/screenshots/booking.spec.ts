import {
  DEMO_GUESTS,
  INTRO_CALL_TITLE,
  REVIEW_TITLE,
  STUDIO_VISIT_TITLE,
} from '../../server/dev/seed/demo-booking';
import { test } from '../support/fixtures';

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
