import { createShare } from '../support/createShare';
import { test } from '../support/fixtures';

const RESEARCHER = ['Researcher', 'Исследователь', 'Investigador'];
const PAUSED_TASK = [
  'Compare the catering menus',
  'Сравнить меню кейтеринга',
  'Comparar los menús del catering',
];
const DONE_TASK = [
  'Find the cancellation terms',
  'Найти условия отмены',
  'Buscar las condiciones de cancelación',
];
const NEW_TASK = ['List nearby hotels', 'Найти отели рядом', 'Buscar hoteles cercanos'];

async function openAgents(device, t, account) {
  await device.openApp(account);
  await device.openTab(t('projects.title'));
  await device.pressButton(t('agents.title'));
}

/** The fake model answers at once, so the first sync reports the paused run as it was before its question. */
function reportPausedRunAsRunning(page) {
  return page.route(
    url => url.pathname === '/sync' && !url.searchParams.has('since'),
    async route => {
      const response = await route.fetch();
      const json = await response.json();
      for (const { record } of json.changes ?? []) {
        if (record?.state === 'needs_input') {
          Object.assign(record, { state: 'running', question: null, log: record.log.slice(0, -1) });
        }
      }
      await route.fulfill({ response, json });
    },
  );
}

test('Agents', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({ hasDemoData: true });
  const [agent] = await account.listRecords('/agents');
  await account.createRecord('/tasks', {
    title: translateText(NEW_TASK),
    assigneeAgentId: agent.id,
  });
  await openAgents(device, t, account);
  await device.getButton(translateText(RESEARCHER)).waitFor();
  await saveScreenshot('agents');
  await device.pressButton(translateText(RESEARCHER));
  await saveScreenshot('agent');
  await device.pressButton(t('agents.edit'));
  await saveScreenshot('agent-editor');
  await device.pressButton(t('common.close'));

  await device.pressButton(translateText(DONE_TASK));
  await saveScreenshot('agent-run-result');
  await device.pressButton(t('agents.addAll'));
  await device
    .getButton(t('agents.saveNote'))
    .evaluate(button => button.scrollIntoView({ block: 'center' }));
  await saveScreenshot('agent-run-result-actions');
  await device.pressButton(t('common.back'));

  await device.pressButton(translateText(PAUSED_TASK));
  await saveScreenshot('agent-run-question');
  await device.pressButton(t('agents.cancelRun'));
  await device.getText(t('agents.failures.cancelled')).waitFor();
  await saveScreenshot('agent-run-cancelled');
  await device.pressButton(t('agents.runAgain'));
  await saveScreenshot('agent-consent');
});

test('A running agent', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await reportPausedRunAsRunning(device.page);
  await openAgents(device, t, await createAccount({ hasDemoData: true }));
  await device.pressButton(translateText(RESEARCHER));
  await saveScreenshot('agent-running');
  await device.pressButton(translateText(PAUSED_TASK));
  await saveScreenshot('agent-run-running');
});

test('A first agent', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  const account = await createAccount({ aiConsentCategories: ['tasks'] });
  await account.createRecord('/tasks', {
    title: translateText(NEW_TASK),
    dueDate: account.getDate(0),
  });
  await openAgents(device, t, account);
  await saveScreenshot('agents-empty');
  await device.getButton(t('agents.new')).first().click();
  await device.pressButton(t('agents.create'));
  await saveScreenshot('agent-editor-error');
  await device.getField(t('agents.name')).fill(translateText(RESEARCHER));
  await device.pressButton(t('agents.create'));
  await saveScreenshot('agent-empty');
  await device.pressButton(t('agents.assignTask'));
  await saveScreenshot('agent-assign-task');

  await device.setOffline(true);
  await device.pressButton(translateText(NEW_TASK));
  await device.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await device.pressButton(translateText(NEW_TASK));
  await saveScreenshot('agent-run-offline');
  await device.setOffline(false);
  await device.getField(t('agents.reply')).waitFor();
  await device.pressButton(`${t('agents.assignee')}: ${translateText(RESEARCHER)}`);
  await saveScreenshot('agent-assignee');

  await device.openApp(account);
  await device.getText(`${t('agents.states.needs_input')} · 1`).waitFor();
  await saveScreenshot('agent-today-prompt');

  await account.sendRequest('PATCH', '/account', { aiEnabled: false });
  await openAgents(device, t, account);
  await device.getText(t('agents.aiOff')).waitFor();
  await saveScreenshot('agents-ai-off');
});

test('The agent of another member', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const owner = await createAccount({ name: 'Maya Chen', aiConsentCategories: ['tasks'] });
  const member = await createAccount();
  const project = await owner.createRecord('/projects', {
    title: translateText(['Offsite', 'Выезд', 'Retiro']),
  });
  const agent = await owner.createRecord('/agents', { name: translateText(RESEARCHER) });
  const task = await owner.createRecord('/tasks', {
    title: translateText(NEW_TASK),
    projectId: project.id,
    assigneeAgentId: agent.id,
  });
  await createShare(owner, 'project', project, member, 'editor');
  await device.openApp(member);
  await device.openTab(t('projects.title'));
  await device.pressButton(project.title);
  await device.pressButton(task.title);
  await saveScreenshot('agent-other-member');
});
