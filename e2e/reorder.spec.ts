import { expect, test } from './support/fixtures';

const TASK_COUNT = 6;
const ROW_HEIGHT = 64;
/** Long enough for a press on a handle, and for a long press on a row, at 60 frames a second. */
const PRESS_FRAME_COUNT = 20;
const LONG_PRESS_FRAME_COUNT = 45;

let account;
test.beforeEach(async ({ device, createAccount }) => {
  account = await createAccount();
  for (let index = 0; index < TASK_COUNT; index++) {
    await account.createRecord('/tasks', { title: `Task ${index}`, sortOrder: index });
  }
  await device.openApp(account);
  await device.openTab('Projects');
  await device.pressButton('Inbox');
  await device.pressButton('Reorder tasks');
});

async function getTaskIndex(title) {
  const tasks = await account.listRecords('/tasks');
  return tasks
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .findIndex(task => task.title === title);
}

test('dragging a handle moves the task', async ({ device }) => {
  await device.dragBy(device.getButton('Reorder Task 0'), 0, 3 * ROW_HEIGHT, PRESS_FRAME_COUNT);

  await expect.poll(() => getTaskIndex('Task 0')).toBe(3);
});

test('dragging a row after a long press moves the task', async ({ device }) => {
  await device.dragBy(device.getText('Task 5'), 0, -3 * ROW_HEIGHT, LONG_PRESS_FRAME_COUNT);

  await expect.poll(() => getTaskIndex('Task 5')).toBe(2);
});
