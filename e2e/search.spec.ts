import { expect, test } from './support/fixtures';
import { waitForSearchResult } from './support/waitForSearchResult';

test('a misspelled word from a goal finds and opens its project', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount();
  const project = await account.createRecord('/projects', {
    title: 'Workshop',
    goal: 'Teach printmaking to beginners',
  });
  await account.createRecord('/tasks', { title: 'Order ink', projectId: project.id });
  await waitForSearchResult(account, 'printmaking', { entityId: project.id });
  await device.openApp(account);

  await device.pressButton('Search');
  await device.getField('Search everything').fill('printmakng');
  await device.pressButton('Workshop');

  await expect(device.getButton('Order ink')).toBeVisible();
});
