import { expect, test } from './support/fixtures';
import { waitForSearchResult } from './support/waitForSearchResult';

const TASK_TITLE = 'Is the deposit refundable';
const QUESTION = 'What matters most here: the price, the timing or something else?';

async function openNewTask(device, account) {
  await account.createRecord('/tasks', { title: TASK_TITLE });
  await device.openApp(account);
  await device.openTab('Projects');
  await device.pressButton('Inbox');
  await device.pressButton(TASK_TITLE);
  await device.getButton('Assignee: Me').waitFor();
}

async function assignResearcher(device) {
  await device.pressButton('Assignee: Me');
  await device.getControl('radio', 'Researcher').click();
}

test('an agent shows progress, takes a reply and cites a page', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount({ hasDemoData: true });
  await waitForSearchResult(account, 'deposit', { page: 4 });
  await openNewTask(device, account);

  await assignResearcher(device);
  await device.pressButton('Allow');

  await expect(device.getText(`Searched for “${TASK_TITLE}”`)).toBeVisible();
  await expect(device.getText('Read Old Mill contract.pdf, page 4')).toBeVisible();
  await expect(device.getText(QUESTION)).toBeVisible();

  await device.getField('Reply').fill('The timing');
  await device.pressButton('Send reply');
  await device.pressButton('Old Mill contract.pdf, Page 4');

  await expect(device.getText('Page 4 of 5')).toBeVisible();
});

test('an offline assignment starts one run on reconnection', async ({ device, createAccount }) => {
  const account = await createAccount({ aiConsentCategories: ['tasks'] });
  await account.createRecord('/agents', { name: 'Researcher' });
  await openNewTask(device, account);
  await device.setOffline(true);
  await assignResearcher(device);

  await device.setOffline(false);

  await expect(device.getText(QUESTION)).toBeVisible();
  expect(await account.listRecords('/agent-runs')).toHaveLength(1);
});

test('a cancelled run can be run again', async ({ device, createAccount }) => {
  const account = await createAccount({ aiConsentCategories: ['tasks'] });
  await account.createRecord('/agents', { name: 'Researcher' });
  await openNewTask(device, account);
  await assignResearcher(device);
  await device.pressButton('Cancel run');

  await device.pressButton('Run again');

  await expect(device.getField('Reply')).toBeVisible();
});
