import { WEBSITE_PROJECT, WORKSHOP_PROJECT } from '../../server/dev/seed/demo-projects';
import { createTodayEvent } from '../support/createTodayEvent';
import { test } from '../support/fixtures';
import { openLibraryNote } from '../support/openLibraryNote';

const TASK_COUNT = 240;

test('very long titles', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const goal = `${translateText(WORKSHOP_PROJECT.goal)} ${translateText(WEBSITE_PROJECT.goal)}`;
  const buildTitle = key => `${t(key)}: ${goal}`;
  const project = await account.createRecord('/projects', {
    title: buildTitle('tasks.project'),
    goal,
  });
  const task = await account.createRecord('/tasks', {
    title: buildTitle('tasks.task'),
    projectId: project.id,
    dueDate: account.getDate(0),
  });
  const note = await account.createRecord('/notes', {
    title: buildTitle('notes.title'),
    projectId: project.id,
    blocks: [{ type: 'paragraph', text: goal }],
  });
  const base = await account.createRecord('/knowledge-bases', {
    name: buildTitle('knowledge.title'),
    description: goal,
  });
  const event = await createTodayEvent(account, buildTitle('events.event'), '11:00', '12:00');
  await createTodayEvent(account, goal, '12:30', '12:45');
  const saveDetailScreenshot = async (buttonName, screenshotName) => {
    await device.pressButton(buttonName);
    await saveScreenshot(screenshotName);
    await device.pressButton(t('common.back'));
  };

  await device.openApp(account);
  await saveDetailScreenshot(task.title, 'long-task');
  await saveDetailScreenshot(new RegExp(`^${event.title}`), 'long-event');
  await saveScreenshot('long-today');

  await device.openTab(t('projects.title'));
  await saveScreenshot('long-projects');
  await saveDetailScreenshot(project.title, 'long-project');

  await device.openTab(t('calendar.title'));
  await saveScreenshot('long-calendar');

  await device.openTab(t('library.title'));
  await saveScreenshot('long-library');
  await saveDetailScreenshot(base.name, 'long-base');
  await openLibraryNote(device, t, note.title);
  await saveScreenshot('long-note');
  await device.pressButton(t('sharing.share'));
  await saveScreenshot('long-sharing');
});

test('hundreds of tasks', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount();
  const titles = [...WEBSITE_PROJECT.tasks, ...WORKSHOP_PROJECT.tasks].map(task => task.title);
  for (let index = 0; index < TASK_COUNT; index++) {
    await account.createRecord('/tasks', {
      title: translateText(titles[index % titles.length]),
      dueDate: account.getDate(index % 2),
      priority: index % 3,
    });
  }
  await device.openApp(account);
  await device.getText(`${t('today.due')} · ${TASK_COUNT / 2}`).waitFor();
  await saveScreenshot('many-today');

  await device.openTab(t('calendar.title'));
  await device.pressButton(t('calendar.weekView'));
  await saveScreenshot('many-calendar');

  await device.openTab(t('projects.title'));
  await saveScreenshot('many-projects');

  await device.pressButton(t('projects.inbox'));
  await device.getButton(translateText(titles[2])).first().hover();
  await device.page.mouse.wheel(0, 420);
  await saveScreenshot('many-inbox-scrolled');
});

test('a screen that throws', async ({ device, createAccount, t, saveScreenshot }) => {
  const account = await createAccount();
  await account.createRecord('/tasks', { title: 'malformed', dueDate: account.getDate(0) });
  // React throws when it renders an object as text.
  await device.page.route(
    '**/sync?*',
    async route => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replace('"malformed"', '{}') });
    },
    { times: 1 },
  );
  await device.openApp(account);
  await device.getText(t('common.crashTitle')).waitFor();
  await saveScreenshot('error-boundary');
});
