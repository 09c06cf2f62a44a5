import { test } from '../support/fixtures';

test('Plan with AI', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ aiConsentCategories: [] }));
  await device.openTab(t('projects.title'));
  await device.pressButton(t('projectPlan.title'));
  await saveScreenshot('plan-consent');

  await device.pressButton(t('ai.allow', { categories: t('ai.categoryObjects.tasks') }));
  await device.getField(t('projects.goal')).waitFor();
  await saveScreenshot('plan-goal');

  const heldRoute = new Promise(resolve =>
    device.page.route('**/ai/project-plan', resolve, { times: 1 }),
  );
  await device.getField(t('projects.goal')).fill(t('projectPlan.placeholder'));
  await device.pressButton(t('projectPlan.draft'));
  await saveScreenshot('plan-loading');
  await (await heldRoute).abort();
  await saveScreenshot('plan-error');

  await device.pressButton(t('common.retry'));
  await device.getButton(t('projectPlan.accept')).waitFor();
  await saveScreenshot('plan-review');

  await device.pressButton(
    translateText(['Book a venue', 'Забронировать площадку', 'Reservar el local']),
  );
  await saveScreenshot('plan-edit-task');
  await device.pressButton(t('common.done'));

  await device.pressButton(t('projectPlan.accept'));
  await saveScreenshot('plan-accepted');
});
