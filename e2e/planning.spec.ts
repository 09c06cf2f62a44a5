import { createTodayEvent } from './support/createTodayEvent';
import { expect, test } from './support/fixtures';

test('acceptance 3: with AI off, Help me start is hidden and tasks still work', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount({ aiEnabled: false });
  await device.openApp(account);
  await device.openTab('Projects');
  await device.pressButton(/^Inbox/);

  await device.submitText('Add task', 'Water the plants');
  await device.pressButton('Water the plants');
  await expect(device.getField('Title')).toBeVisible();
  await expect(device.getButton('Help me start')).toBeHidden();
  await device.page.getByRole('checkbox').click();

  await expect
    .poll(() => account.listRecords('/tasks'))
    .toMatchObject([{ title: 'Water the plants', status: 'done' }]);
  expect(device.requestedRoutes.filter(route => route.includes('/ai/'))).toEqual([]);
});

test('Help me start saves the chosen steps as subtasks', async ({ device, createAccount }) => {
  const account = await createAccount();
  await account.createRecord('/tasks', { title: 'Order paper', dueDate: account.getDate(0) });
  await device.openApp(account);
  await device.pressButton('Order paper');

  await device.pressButton('Help me start');
  await device.pressButton('Allow tasks and projects');
  await device.getField('Step 1').fill('Count the reams');
  await device.getControl('checkbox', 'Keep: Set a price limit').click();
  await device.pressButton('Add 3 subtasks');

  await expect
    .poll(async () => (await account.listRecords('/tasks')).map(task => task.title).sort())
    .toEqual([
      'Compare three offers',
      'Count the reams',
      'Order paper',
      'Pay and save the receipt',
    ]);
});

test.describe('the daily plan', () => {
  let account;
  test.beforeEach(async ({ device, createAccount }) => {
    account = await createAccount({ aiConsentCategories: ['tasks'] });
    const dueDate = account.getDate(0);
    await account.createRecord('/tasks', { title: 'Pay rent', dueDate, priority: 3 });
    await account.createRecord('/tasks', { title: 'Write the report', dueDate, estimateMin: 120 });
    await createTodayEvent(account, 'Workshop', '09:00', '11:00');
    await device.openApp(account);
  });

  test('is built around an event and saved on Accept', async ({ device }) => {
    await device.pressButton('Build plan');
    await expect(device.getButton('Pay rent, 11:00 – 11:30')).toBeVisible();
    expect(await account.listRecords('/daily-plans')).toEqual([]);

    await device.pressButton('Accept');

    await expect(device.getButton('Rebuild')).toBeVisible();
    await expect
      .poll(() => account.listRecords('/daily-plans'))
      .toMatchObject([{ blocks: [{ start: '11:00' }, { start: '11:30', end: '13:30' }] }]);
  });

  test('keeps an earlier instruction when it is adjusted again', async ({ device }) => {
    await device.pressButton('Build plan');
    await device.submitText('Adjust plan', 'keep lunch free');
    await expect(device.getButton('Write the report, 14:00 – 16:00')).toBeVisible();
    await device.pressButton('Accept');
    await device.getButton('Rebuild').waitFor();

    await device.submitText('Adjust plan', 'writing first, I leave at four');
    await device.pressButton('Accept');

    await expect(device.getButton('Write the report, 11:00 – 13:00')).toBeVisible();
    await expect(device.getButton('Pay rent, 14:00 – 14:30')).toBeVisible();
  });

  test('keeps the instructions when it is rebuilt', async ({ device }) => {
    await device.pressButton('Build plan');
    await device.submitText('Adjust plan', 'writing first, keep lunch free');
    await expect(device.getButton('Pay rent, 14:00 – 14:30')).toBeVisible();
    await device.pressButton('Accept');

    await device.pressButton('Rebuild');
    await device.getButton('Accept').waitFor();

    await expect(device.getButton('Pay rent, 14:00 – 14:30')).toBeVisible();
  });

  test('offers the last of many tasks by scrolling', async ({ device }) => {
    for (let number = 1; number <= 120; number++) {
      await account.createRecord('/tasks', { title: `Invoice ${number}`, priority: 1 });
    }
    await account.createRecord('/tasks', { title: 'Sweep the studio' });
    await device.pressButton('Add a time block');
    await device.getField('Find by name').click();

    await expect(async () => {
      await device.page.mouse.wheel(0, 2000);
      await expect(device.getButton('Sweep the studio')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
  });

  test('takes a block at a tapped time while offline', async ({ device }) => {
    await device.pressButton('Add a time block');
    await device.setOffline(true);
    await device.pressButton('Pay rent');
    await device.pressButton('Add to plan');
    await device.getButton('Pay rent, 11:00 – 11:30').click({ trial: true });
    const box = await device.getButton('Pay rent, 11:00 – 11:30').boundingBox();

    await device.page.mouse.click(box.x + 50, box.y + box.height * 1.5);
    await device.page.getByRole('dialog').getByRole('button', { name: 'Write the report' }).click();
    await device.pressButton('Add to plan');
    await device.setOffline(false);

    await expect
      .poll(() => account.listRecords('/daily-plans'))
      .toMatchObject([{ blocks: [{ start: '11:00' }, { start: '11:30' }] }]);
  });
});
