import { expect, test } from './support/fixtures';

const INPUT_LABEL = 'What’s on your mind?';

test('acceptance 7: Smart Capture shows two drafts and saves nothing until Save all', async ({
  device,
  createAccount,
}) => {
  const account = await createAccount({ aiConsentCategories: ['tasks'] });
  const listSavedRecords = () =>
    Promise.all([account.listRecords('/tasks'), account.listRecords('/notes')]);
  const hasSyncedCapture = async () =>
    (await account.sendRequest('GET', '/sync')).changes.some(
      change => change.entityType === 'capture',
    );
  await device.openApp(account);

  await device.pressButton('Capture');
  await device.getField(INPUT_LABEL).fill('call the plumber tomorrow and note the budget');
  await device.pressButton('Smart Capture');

  await expect(device.getField('Title')).toHaveCount(2);
  await expect.poll(hasSyncedCapture).toBe(true);
  expect(await listSavedRecords()).toEqual([[], []]);

  await device.pressButton('Save all');

  await expect
    .poll(listSavedRecords)
    .toMatchObject([
      [{ title: 'Call the plumber', dueDate: account.getDate(1) }],
      [{ title: 'The budget' }],
    ]);
});

test('dictation puts the transcript into the field', async ({ device, createAccount }) => {
  await device.page.context().grantPermissions(['microphone']);
  await device.openApp(await createAccount());
  await device.pressButton('Capture');

  await device.pressButton('Dictate');
  await device.getText(/^0:0[1-9]$/).waitFor();
  await device.pressButton('Done');
  await device.pressButton('Allow audio');

  await expect(device.getField(INPUT_LABEL)).toHaveValue(/sample transcript/);
});

test('a toast does not cover the open sheet', async ({ device, createAccount }) => {
  await device.openApp(await createAccount());
  await device.pressButton('Capture');
  await device.getField('What’s on your mind?').fill('Call the bank');
  await device.setOffline(true);

  await device.pressButton('Smart Capture');

  const toastBox = await device.getText(/^Needs connection/).boundingBox();
  const fieldBox = await device.getField('What’s on your mind?').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(fieldBox.y);
});
