import { WEBSITE_PROJECT, WORKSHOP_PROJECT } from '../../server/dev/seed/demo-projects';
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

  await device.pressButton(t('common.show'));
  await device.page.mouse.wheel(0, 300);
  await saveScreenshot('project-scrolled');

  await device.pressButton(t('common.more'));
  await saveScreenshot('project-menu');
  await device.pressButton(t('projects.reorder'));
  await saveScreenshot('project-reorder');
  await device.pressButton(t('common.done'));

  await device.pressButton(t('common.more'));
  await device.pressButton(t('projects.delete'));
  await device.pressButton(t('projects.deleted'));
  await saveScreenshot('list-deleted');

  await device.pressButton(t('common.back'));
  await device.dragBy(device.getButton(translateText(WORKSHOP_PROJECT.title)), -160, 0);
  await saveScreenshot('projects-swipe');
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
