import { expect, test } from './support/fixtures';
import { createTestEmail, fetchSignInCode } from './support/TestAccount';

test('acceptance 1: a new account signs in to an empty Today', async ({ device }) => {
  const email = createTestEmail();
  await device.openApp();

  await device.submitText('E-mail', email);
  await device.getField('Six-digit code').waitFor();
  await device.getField('Six-digit code').fill(await fetchSignInCode(email));
  await expect(device.getControl('radio', 'English')).toBeChecked();
  await device.pressButton('Continue');

  await expect(device.getText('Nothing planned yet')).toBeVisible();
  await expect(device.getButton('Add task')).toBeVisible();
  await expect(device.page.getByRole('checkbox')).toHaveCount(0);
});

test('acceptance 2: a task due yesterday is listed under Overdue', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createRecord('/tasks', { title: 'Pay the rent', dueDate: account.getDate(-1) });

  await device.openApp(account);

  await expect(device.getText('Overdue · 1')).toHaveCSS('color', 'rgb(220, 38, 38)');
  await expect(device.getButton('Pay the rent')).toContainText('Yesterday');
});

test('acceptance 6: completing a weekly task creates one due 7 days later', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createRecord('/tasks', { title: 'Water the plants', dueDate: account.getDate(0) });
  await device.openApp(account);
  await device.pressButton('Water the plants');
  await device.pressButton('Repeat: Never');
  await device.getControl('radio', 'Weekly').click();
  await device.pressButton('Done');

  await device.getControl('checkbox', 'Water the plants').click();

  await expect
    .poll(() => account.listRecords('/tasks?status=open'))
    .toMatchObject([{ title: 'Water the plants', dueDate: account.getDate(7) }]);
});

test('acceptance 12: a task created offline appears on a second device', async ({
  device,
  secondDevice,
  createAccount,
}) => {
  const account = await createAccount();
  await Promise.all([device.openApp(account), secondDevice.openApp(account)]);
  await device.getButton('Add task').waitFor();
  await device.setOffline(true);
  await device.pressButton('Capture');
  await device.submitText('What’s on your mind?', 'Written on the plane');
  await expect(device.getText('Offline · 1 change queued')).toBeVisible();

  await device.setOffline(false);

  await expect(secondDevice.getButton('Written on the plane')).toBeVisible();
});

test('a rename and an offline completion from two devices both survive', async ({
  device,
  secondDevice,
  createAccount,
}) => {
  const account = await createAccount();
  await account.createRecord('/tasks', { title: 'Draft', dueDate: account.getDate(0) });
  await Promise.all([device.openApp(account), secondDevice.openApp(account)]);
  await secondDevice.getButton('Draft').waitFor();
  await secondDevice.setOffline(true);

  await device.pressButton('Draft');
  await device.getField('Title').fill('Final');
  await secondDevice.getControl('checkbox', 'Draft').click();
  await secondDevice.getText('Offline · 1 change queued').waitFor();
  await secondDevice.setOffline(false);

  await expect(device.getControl('checkbox', 'Final')).toBeChecked();
  await expect(secondDevice.getControl('checkbox', 'Final')).toBeChecked();
});

test("a successor's subtask that is checked offline is checked on the server", async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  const task = await account.createRecord('/tasks', {
    title: 'Review',
    dueDate: account.getDate(-1),
    repeatRule: 'daily',
  });
  await account.createRecord('/tasks', {
    title: 'Read notes',
    parentTaskId: task.id,
    status: 'done',
  });
  await device.openApp(account);
  await device.getButton('Review').waitFor();
  await device.setOffline(true);

  await device.getControl('checkbox', 'Review').click();
  await device.getText('Due today · 1').waitFor();
  await device.getButton('Review').filter({ hasText: '0/1' }).click();
  await device.getControl('checkbox', 'Read notes').click();
  await device.setOffline(false);

  await expect
    .poll(async () =>
      (await account.listRecords('/tasks?status=done')).filter(
        ({ title }) => title === 'Read notes',
      ),
    )
    .toHaveLength(2);
});

test('swiping a row reveals Delete', async ({ device, createAccount }) => {
  const account = await createAccount();
  await account.createRecord('/tasks', { title: 'Obsolete', dueDate: account.getDate(0) });
  await device.openApp(account);

  await device.dragBy(device.getButton('Obsolete'), -180, 0);
  await device.pressButton('Delete');

  await expect.poll(() => account.listRecords('/tasks')).toEqual([]);
});
