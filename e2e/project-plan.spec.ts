import { expect, test } from './support/fixtures';

const PLAN_ROUTE = 'POST /ai/project-plan';

async function draftPlan(device) {
  await device.getField('Goal').fill('Run a pottery workshop for ten people');
  await device.pressButton('Draft a plan');
}

async function listTopLevelTitles(account) {
  const tasks = await account.listRecords('/tasks');
  return tasks
    .filter(task => task.parentTaskId === null)
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map(task => task.title);
}

test('acceptance 4: declining the consent prompt sends nothing', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  await device.openApp(account);

  await device.pressButton('Plan with AI');
  await expect(device.getText('Send this to AI?')).toBeVisible();
  await device.pressButton('Not now');

  await expect(device.getText('Nothing planned yet')).toBeVisible();
  expect(device.requestedRoutes).not.toContain(PLAN_ROUTE);
  expect((await account.sendRequest('GET', '/account')).aiConsentAt).toBeNull();
});

test('acceptance 5: accepting a plan creates only the remaining tasks', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  await device.openApp(account);
  await device.pressButton('Plan with AI');
  await device.pressButton('Allow tasks and projects');
  await draftPlan(device);

  await device.pressButton('Remove Write the programme');
  await device.pressButton('Accept');

  await expect(device.getText('Start here')).toBeVisible();
  await expect
    .poll(() => listTopLevelTitles(account))
    .toEqual([
      'Set the budget and guest count',
      'Book a venue',
      'Send the invitations',
      'Order food and supplies',
      'Send directions to guests',
    ]);
  expect(await account.listRecords('/projects')).toMatchObject([
    { title: 'Run a pottery workshop' },
  ]);
});

test('acceptance 11: at the limit the app shows the tiers and sends nothing', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount({ aiConsentCategories: ['tasks'] });
  await account.addUsage('aiRequests', 50);
  await device.openApp(account);

  await device.pressButton('Plan with AI');

  await expect(device.getText('You’ve used this month’s 50 AI requests')).toBeVisible();
  await expect(device.getText('Starter')).toBeVisible();
  expect(device.requestedRoutes).not.toContain(PLAN_ROUTE);
});

test.describe('the review', () => {
  let account;
  test.beforeEach(async ({ device, createAccount }) => {
    account = await createAccount({ aiConsentCategories: ['tasks'] });
    await device.openApp(account);
    await device.pressButton('Plan with AI');
    await draftPlan(device);
  });

  test('saves an edited title', async ({ device }) => {
    await device.pressButton('Book a venue');
    await device.getField('Title').fill('Book the old mill');
    await device.pressButton('Done');
    await device.pressButton('Accept');

    await expect.poll(() => listTopLevelTitles(account)).toContain('Book the old mill');
  });

  test('saves the order after a drag', async ({ device }) => {
    await device.dragBy(device.getButton('Reorder Book a venue'), 0, -80, 20);
    await expect(device.getButton(/^Reorder /).first()).toHaveAccessibleName(
      'Reorder Book a venue',
    );
    await device.pressButton('Accept');

    await expect.poll(async () => (await listTopLevelTitles(account))[0]).toBe('Book a venue');
  });
});
