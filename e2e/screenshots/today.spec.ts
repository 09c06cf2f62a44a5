import { WEBSITE_PROJECT } from '../../server/dev/seed/demo-projects';
import { test } from '../support/fixtures';

test('Today with data', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const title = translateText(WEBSITE_PROJECT.tasks[0].title);
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.getButton(title).waitFor();
  await saveScreenshot('today');

  await device.pressButton(t('tasks.reschedule'));
  await saveScreenshot('today-reschedule');
  await device.dismissSheet();

  await device.getButton(title).click({ delay: 700 });
  await saveScreenshot('today-task-menu');
  await device.dismissSheet();

  await device.setOffline(true);
  await device.getControl('checkbox', title).click();
  await saveScreenshot('today-complete-subtasks');
  await device.pressButton(t('tasks.completeAll'));
  await device.getButton(t('common.undo')).waitFor();
  await device.page.mouse.move(180, 300);
  await device.page.mouse.wheel(0, -1000);
  await saveScreenshot('today-offline');
});

test('Today before the first sync', async ({ device, createAccount, t, saveScreenshot }) => {
  await device.page.route('**/sync?*', () => undefined);
  await device.openApp(await createAccount());
  await device.getControl('progressbar', t('common.loading')).waitFor();
  await saveScreenshot('today-loading');

  await device.setOffline(true);
  await saveScreenshot('today-error');

  await device.page.unrouteAll();
  await device.setOffline(false);
  await device.getText(t('today.emptyTitle')).waitFor();
  await saveScreenshot('today-empty');
});

test('Today with one long task', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount();
  const title = `${translateText(WEBSITE_PROJECT.goal)} `.repeat(6).trim();
  await account.createRecord('/tasks', { title, dueDate: account.getDate(0) });
  await device.openApp(account);
  await device.dragBy(device.getButton(title), -180, 0);
  await saveScreenshot('today-swipe');

  await device.page.reload();
  await device.getControl('checkbox', title).click();
  await device.getText(t('today.allDoneTitle')).waitFor();
  await saveScreenshot('today-all-done');
});

test('a rejected change', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const project = await account.createRecord('/projects', {
    title: translateText(WEBSITE_PROJECT.title),
  });
  await device.openApp(account);
  await device.openTab(t('projects.title'));
  await device.pressButton(project.title);
  await device.page.route('**/sync', route =>
    account.sendRequest('DELETE', `/projects/${project.id}`).then(() => route.continue()),
  );
  await device.submitText(t('tasks.add'), translateText(WEBSITE_PROJECT.tasks[1].title));
  await device.getText(t('common.missingTitle')).waitFor();
  await saveScreenshot('record-missing');

  await device.pressButton(t('common.back'));
  await device.pressButton(`${t('sync.rejectedTitle')} · 1`);
  await saveScreenshot('sync-rejected');

  await device.pressButton(t('sync.discard'));
  await saveScreenshot('sync-rejected-discard');
  await device.pressButton(t('sync.discard'));
  await saveScreenshot('sync-rejected-empty');
});

test('an unreachable server', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  await device.openApp(await createAccount());
  await device.pressButton(t('tasks.add'));
  await device.page.route('**/sync', route => route.abort());
  await device.page.getByRole('textbox').fill(translateText(WEBSITE_PROJECT.tasks[1].title));
  await device.page.keyboard.press('Enter');
  await device.getText(t('sync.unreachableWithQueue', { count: 1 })).waitFor();
  await saveScreenshot('today-unreachable');
});
