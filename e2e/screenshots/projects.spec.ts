import { WEBSITE_PROJECT } from '../../server/dev/seed/demo-projects';
import { test } from '../support/fixtures';

for (const hasDemoData of [true, false]) {
  const suffix = hasDemoData ? '' : '-empty';

  test(`project lists${suffix}`, async ({ device, createAccount, t, saveScreenshot }) => {
    await device.openApp(await createAccount({ hasDemoData }));
    await device.openTab(t('projects.title'));
    await saveScreenshot(`projects${suffix}`);

    for (const list of hasDemoData
      ? ['inbox', 'upcoming', 'completed']
      : ['inbox', 'upcoming', 'completed', 'deleted']) {
      await device.pressButton(t(`projects.${list}`));
      await saveScreenshot(`list-${list}${suffix}`);
      await device.pressButton(t('common.back'));
    }
  });
}

test('a project', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.openTab(t('projects.title'));
  await device.pressButton(translateText(WEBSITE_PROJECT.title));
  await saveScreenshot('project');

  await device.pressButton(t('common.more'));
  await saveScreenshot('project-menu');
  await device.pressButton(t('projects.reorder'));
  await saveScreenshot('project-reorder');
  await device.pressButton(t('common.done'));

  await device.pressButton(t('common.more'));
  await device.pressButton(t('projects.delete'));
  await device.pressButton(t('projects.deleted'));
  await saveScreenshot('list-deleted');
});

test('a new project', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const title = translateText(WEBSITE_PROJECT.title);
  await device.openApp(await createAccount());
  await device.openTab(t('projects.title'));
  await device.getButton(t('projects.new')).first().click();
  await device.pressButton(t('projects.create'));
  await saveScreenshot('project-new');

  await device.submitText(t('projects.name'), title);
  await saveScreenshot('project-empty');

  await device.pressButton(t('common.more'));
  await device.pressButton(t('projects.archive'));
  await device.pressButton(t('common.show'));
  await device.pressButton(title);
  await saveScreenshot('project-archived');
});

test('a task', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const [task] = WEBSITE_PROJECT.tasks;
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.pressButton(translateText(task.title));
  await saveScreenshot('task');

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
