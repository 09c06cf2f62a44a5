import { expect, test } from './support/fixtures';

const getDayColumn = device => device.page.getByRole('button', { name: /^New event: / });
const getSelectedDay = device => device.page.getByRole('radio', { checked: true });
const getDayOfMonth = date => String(Number(date.slice(-2)));

async function openCalendar(device, account) {
  await device.openApp(account);
  await device.openTab('Calendar');
  await getDayColumn(device).waitFor();
}

test('an event created offline at a tapped time reaches a second device', async ({
  device,
  secondDevice,
  createAccount,
}) => {
  const account = await createAccount();
  await openCalendar(device, account);
  await device.setOffline(true);

  const hourLabel = await device.page.getByText('13:00').boundingBox();
  await device.page.touchscreen.tap(200, hourLabel.y + 50);
  await device.getField('Title').fill('Dentist');
  await device.pressButton('Add event');
  await device.getButton('Dentist, 13:30 – 14:30').waitFor();
  await device.setOffline(false);

  await openCalendar(secondDevice, account);
  await expect(secondDevice.getButton('Dentist, 13:30 – 14:30')).toBeVisible();
});

test('a swipe on the timeline shows the next day', async ({ device, createAccount }) => {
  const account = await createAccount();
  await account.createRecord('/tasks', {
    title: 'Call',
    dueDate: account.getDate(0),
    dueTime: '12:00',
  });
  await openCalendar(device, account);

  await device.dragBy(device.getButton('Call, 12:00 · Task'), -205, 0);

  await expect(getSelectedDay(device)).toContainText(getDayOfMonth(account.getDate(1)));
});

test('a drag with a mouse shows the previous week', async ({ device, createAccount }) => {
  const account = await createAccount();
  await openCalendar(device, account);
  await device.pressButton('Week view');
  await expect(getDayColumn(device)).toHaveCount(7);

  await device.page.mouse.move(80, 500);
  await device.page.mouse.down();
  await device.page.mouse.move(340, 500, { steps: 20 });
  await device.page.mouse.up();

  await expect(getSelectedDay(device)).toContainText(getDayOfMonth(account.getDate(-7)));
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an all-day event is shown on its date only', async ({ device, createAccount }) => {
      const account = await createAccount();
      await account.createRecord('/events', {
        title: 'Fair',
        start: '2027-09-05',
        end: '2027-09-06',
      });
      await device.page.clock.setSystemTime('2027-09-02T00:00:00Z');
      await openCalendar(device, account);

      const chipCounts = [];
      for (const day of ['Saturday, 4', 'Sunday, 5', 'Monday, 6']) {
        await device.pressButton('Go to date: September');
        await device.page
          .getByRole('dialog')
          .getByRole('radio', { name: `${day} September` })
          .click();
        await device.getButton(`New event: ${day} September`).waitFor();
        chipCounts.push(await device.getButton('Fair, All day').count());
      }

      expect(chipCounts).toEqual([0, 1, 0]);
    });
  });
}
