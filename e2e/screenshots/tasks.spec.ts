import { WEBSITE_PROJECT } from '../../server/dev/seed/demo-projects';
import { createShare } from '../support/createShare';
import { test } from '../support/fixtures';

test('a task', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const [task] = WEBSITE_PROJECT.tasks;
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.pressButton(translateText(task.title));
  await saveScreenshot('task');

  await device.pressButton(t('common.more'));
  await saveScreenshot('task-menu');
  await device.dismissSheet();

  for (const field of ['due', 'status', 'priority', 'estimate', 'project']) {
    await device.pressButton(new RegExp(`^${t(`tasks.${field}`)}:`));
    await saveScreenshot(`task-${field}`);
    await device.dismissSheet();
  }
  await device.pressButton(new RegExp(`^${t('tasks.repeat')}:`));
  await device.getControl('radio', t('dates.weekly')).click();
  await saveScreenshot('task-repeat');
  await device.dismissSheet();

  await device.pressButton(translateText(task.subtasks[1].title));
  await saveScreenshot('task-subtask');
});

test('an overdue repeating task', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const [account, owner] = [await createAccount({ aiEnabled: false }), await createAccount()];
  const project = await owner.createRecord('/projects', {
    title: translateText(WEBSITE_PROJECT.title),
  });
  await createShare(owner, 'project', project, account, 'editor');
  const { title } = await account.createRecord('/tasks', {
    title: translateText(WEBSITE_PROJECT.tasks[1].title),
    dueDate: account.getDate(-3),
    dueTime: '17:00',
    repeatRule: 'monthly:31',
  });
  await device.openApp(account);
  await device.pressButton(title);
  await saveScreenshot('task-overdue');

  await device.pressButton(new RegExp(`^${t('tasks.repeat')}:`));
  await saveScreenshot('task-repeat-monthly');
  await device.dismissSheet();

  await device.pressButton(new RegExp(`^${t('tasks.project')}:`));
  await device.getControl('radio', project.title).click();
  await saveScreenshot('task-transfer');
  await device.dismissSheet();

  await device.pressButton(new RegExp(`^${t('tasks.repeat')}:`));
  await device.getControl('radio', t('dates.daily')).click();
  await device.dismissSheet();
  await device.getControl('checkbox', title).click();
  await device.getButton(t('common.undo')).waitFor();
  await saveScreenshot('task-completed');
});
