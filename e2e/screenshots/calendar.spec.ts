import { DESIGN_REVIEW_EVENT } from '../../server/dev/seed/demo-events';
import { test } from '../support/fixtures';
import { holdNextRequest } from '../support/holdNextRequest';

const findButton = (device, prefix) =>
  device.page.getByRole('button', { name: new RegExp(`^${prefix}`) });

test('the calendar with data', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount({ hasDemoData: true });
  const name = translateText(['Bank holiday', 'День города', 'Fiesta local']);
  await device.page.route(`**/holidays?*year=${account.getDate(0).slice(0, 4)}*`, async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [{ date: account.getDate(0), name }] },
    }),
  );
  await device.openApp(account);
  await device.getText(t('today.schedule')).waitFor();
  await saveScreenshot('today-schedule');

  await device.openTab(t('calendar.title'));
  await findButton(device, name).waitFor();
  await saveScreenshot('calendar-day');

  await findButton(device, name).click();
  await saveScreenshot('calendar-all-day');
  await device.dismissSheet();

  await device.pressButton(t('calendar.weekView'));
  await saveScreenshot('calendar-week');

  await findButton(device, t('calendar.goToDate')).click();
  await saveScreenshot('calendar-month-picker');
});

test('an empty calendar', async ({ device, createAccount, t, saveScreenshot }) => {
  const heldRoute = holdNextRequest(device, '/sync?*');
  await device.openApp(await createAccount());
  await device.openTab(t('calendar.title'));
  await saveScreenshot('calendar-loading');

  await (await heldRoute).continue();
  await device.getText(t('calendar.emptyDay')).waitFor();
  await device.setOffline(true);
  await findButton(device, t('calendar.goToDate')).click();
  await device.pressButton(t('dates.nextWeek'));
  await saveScreenshot('calendar-empty-offline');

  await findButton(device, t('events.new')).click();
  await saveScreenshot('event-new');

  await device.getControl('switch', t('events.allDay')).click();
  await device.pressButton(t('events.add'));
  await saveScreenshot('event-new-error');
});

test('an event', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await findButton(device, translateText(DESIGN_REVIEW_EVENT.title)).click();
  await saveScreenshot('event');

  await findButton(device, t('reminders.row')).click();
  await saveScreenshot('event-reminder');
  await device.dismissSheet();

  await device.page.evaluate(() => (window.services.pushService.isPermissionGranted = false));
  await findButton(device, t('events.startDate')).click();
  await device.pressButton(t('dates.nextWeek'));
  await device.getText(t('reminders.denied')).waitFor();
  await saveScreenshot('event-notifications-denied');
});

test('a task reminder', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const title = translateText(['Order flyers', 'Заказать листовки', 'Pedir folletos']);
  await account.createRecord('/tasks', { title, dueDate: account.getDate(0), reminderMin: 0 });
  await device.openApp(account);
  await device.pressButton(title);
  await saveScreenshot('task-reminder');

  await findButton(device, t('reminders.row')).click();
  await saveScreenshot('task-reminder-options');
});

test('a booked event', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const today = account.getDate(0);
  const { slug, title } = await account.createRecord('/booking-links', {
    title: translateText(['Intro call', 'Знакомство', 'Primera llamada']),
    fromDate: today,
    toDate: today,
    dayStart: '12:00',
    dayEnd: '13:00',
    durationMin: 60,
  });
  const { slots } = await account.sendRequest(
    'GET',
    `/booking/${slug}/slots?from=${today}&to=${today}`,
  );
  await account.sendRequest('POST', `/booking/${slug}`, {
    start: slots[0],
    guestName: 'Maya',
    guestContact: 'maya@example.test',
  });
  await device.openApp(account);
  await device.openTab(t('calendar.title'));
  const block = device.page.getByRole('button', { name: title });
  await block.waitFor();
  await saveScreenshot('calendar-booked');

  await block.click();
  await saveScreenshot('event-booked');
});

test('a read-only event', async ({ device, createAccount, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const { title } = await account.createRecord('/events', {
    title: translateText(DESIGN_REVIEW_EVENT.title),
    location: translateText(DESIGN_REVIEW_EVENT.location),
    notes: 'https://meet.example.test/abc-defg',
  });
  const markAsReadOnly = async route => {
    const response = await route.fetch();
    const json = await response.json();
    const { record } = json.changes.find(change => change.entityType === 'event');
    Object.assign(record, { source: 'google', isReadOnly: true });
    await route.fulfill({ response, json });
  };
  await device.page.route('**/sync?*', markAsReadOnly, { times: 1 });
  await device.openApp(account);
  await findButton(device, title).click();
  await saveScreenshot('event-read-only');
});

test('the holiday country', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.openApp(await createAccount());
  await device.pressButton(t('settings.title'));
  await device.page.getByLabel(t('calendar.workdayStart')).fill('19:00');
  await device.getText(t('calendar.workdayInvalid')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-workday-error');

  await device.setOffline(true);
  await findButton(device, t('calendar.holidays')).click();
  await device.getText(t('calendar.countriesFailed')).waitFor();
  await saveScreenshot('holidays-offline');

  await device.setOffline(false);
  await device.getControl('radio', t('calendar.noHolidays')).waitFor();
  await saveScreenshot('holidays');

  await device.page.getByLabel(t('calendar.searchCountries')).fill('Xanadu');
  await saveScreenshot('holidays-no-matches');
});
