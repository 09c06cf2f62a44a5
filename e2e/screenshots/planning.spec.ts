import { WEBSITE_PROJECT } from '../../server/dev/seed/demo-projects';
import { createTodayEvent } from '../support/createTodayEvent';
import { test } from '../support/fixtures';
import { holdNextRequest } from '../support/holdNextRequest';

const DEMO_ACCOUNT = { hasDemoData: true, aiConsentCategories: ['tasks'] };

function scrollBelowHeader(locator) {
  return locator.evaluate(element => {
    element.style.scrollMarginTop = '116px';
    element.scrollIntoView();
  });
}

test('Next steps', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount(DEMO_ACCOUNT));
  await device.pressButton(new RegExp(`^${t('nextSteps.freeTime')}`));
  await saveScreenshot('next-steps-free-time');
  await device.getControl('radio', t('dates.minutes', { minutes: 5 })).click();
  await saveScreenshot('next-steps-nothing-fits');

  await device.pressButton(new RegExp(`^${t('nextSteps.freeTime')}`));
  await device.getControl('radio', t('dates.hours', { hours: 1 })).click();
  await saveScreenshot('next-steps-card');
  await device.pressButton(t('nextSteps.title'));
  const heldRoute = holdNextRequest(device, '/ai/next-step');
  await device.pressButton(t('nextSteps.askAi'));
  await saveScreenshot('next-steps-choosing');
  await (await heldRoute).continue();
  await device.getText(t('nextSteps.choosing')).waitFor({ state: 'hidden' });
  await saveScreenshot('next-steps-ai-choice');
  await device.dismissSheet();

  await device.openTab(t('projects.title'));
  await device.pressButton(translateText(WEBSITE_PROJECT.title));
  await device.pressButton(t('nextSteps.projectTitle'));
  await saveScreenshot('next-steps-project');
});

test('Help me start', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount(DEMO_ACCOUNT));
  await device.pressButton(translateText(WEBSITE_PROJECT.tasks[0].title));
  const heldRoute = holdNextRequest(device, '/ai/task-steps');
  await device.pressButton(t('taskSteps.title'));
  await saveScreenshot('task-steps-loading');
  await (await heldRoute).abort();
  await saveScreenshot('task-steps-error');

  await device.pressButton(t('common.retry'));
  await device.page.getByRole('checkbox').nth(1).click();
  await saveScreenshot('task-steps');
});

test('the daily plan', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount(DEMO_ACCOUNT);
  await device.openApp(account);
  const heldRoute = holdNextRequest(device, '/ai/daily-plan');
  await device.pressButton(t('dailyPlan.build'));
  await saveScreenshot('daily-plan-loading');
  await (await heldRoute).abort();
  await saveScreenshot('daily-plan-error');

  await device.pressButton(t('common.retry'));
  await device.getButton(t('dailyPlan.accept')).waitFor();
  await saveScreenshot('daily-plan-review');
  await device.pressButton(t('dailyPlan.accept'));
  await scrollBelowHeader(device.getButton(t('dailyPlan.rebuild')));
  await saveScreenshot('daily-plan');

  await createTodayEvent(account, translateText(['Call', 'Звонок', 'Llamada']), '12:00', '14:00');
  await device.page.getByRole('alert').waitFor();
  await scrollBelowHeader(device.getButton(t('dailyPlan.rebuild')));
  await saveScreenshot('daily-plan-conflict');
  await device.pressButton(new RegExp(`^${translateText(WEBSITE_PROJECT.tasks[0].title)}, `));
  await saveScreenshot('daily-plan-block');
  await device.dismissSheet();

  await device.pressButton(t('dailyPlan.addBlock'));
  await saveScreenshot('daily-plan-pick-task');
  await device.dismissSheet();

  await device.submitText(
    t('dailyPlan.adjust'),
    translateText([
      'writing first, I leave at three',
      'сначала тексты, ухожу в три',
      'primero escribir, me voy a las tres',
    ]),
  );
  await device.getButton(t('dailyPlan.accept')).waitFor();
  await saveScreenshot('daily-plan-adjusted');
});

test('a day without room', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  await account.createRecord('/tasks', {
    title: translateText(WEBSITE_PROJECT.tasks[0].title),
    estimateMin: 600,
  });
  await device.openApp(account);
  await device.getButton(t('dailyPlan.build')).waitFor();
  await saveScreenshot('today-nothing-due');
  await device.pressButton(t('dailyPlan.build'));
  await saveScreenshot('daily-plan-consent');
  await device.pressButton(t('ai.allow', { categories: t('ai.categoryObjects.tasks') }));
  await device.getText(t('dailyPlan.empty.nothing_fits.title')).waitFor();
  await saveScreenshot('daily-plan-nothing-fits');
  await device.pressButton(t('common.cancel'));

  await account.sendRequest('PATCH', '/account', { workdayStart: '01:00', workdayEnd: '09:00' });
  await device.pressButton(t('dailyPlan.build'));
  await device.getText(t('dailyPlan.empty.day_over.title')).waitFor();
  await saveScreenshot('daily-plan-day-over');
});

test('nothing to plan', async ({ device, createAccount, t, saveScreenshot }) => {
  const account = await createAccount({ aiConsentCategories: ['tasks'] });
  const task = await account.createRecord('/tasks', { title: 'Write the brief' });
  const event = await createTodayEvent(account, 'Workshop', '08:00', '20:00');
  await device.openApp(account);
  await device.pressButton(t('dailyPlan.build'));
  await device.getText(t('dailyPlan.empty.no_free_time.title')).waitFor();
  await saveScreenshot('daily-plan-no-free-time');
  await device.pressButton(t('common.cancel'));

  // Today offers no plan without tasks, so the last task is deleted during the request.
  const heldRoute = holdNextRequest(device, '/ai/daily-plan');
  await device.pressButton(t('dailyPlan.build'));
  await account.sendRequest('DELETE', `/events/${event.id}`);
  await account.sendRequest('DELETE', `/tasks/${task.id}`);
  await (await heldRoute).continue();
  await device.getText(t('dailyPlan.empty.no_tasks.title')).waitFor();
  await saveScreenshot('daily-plan-no-tasks');
});
