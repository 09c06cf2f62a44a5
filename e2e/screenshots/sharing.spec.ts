import { WORKSHOP_PROJECT } from '../../server/dev/seed/demo-projects';
import { PRICE_LIST_NOTE, STUDIO_PROJECT } from '../../server/dev/seed/demo-shares';
import { createShare } from '../support/createShare';
import { test } from '../support/fixtures';
import { holdNextRequest } from '../support/holdNextRequest';
import { openLibraryNote } from '../support/openLibraryNote';

test("the owner's sheet", async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.openTab(t('projects.title'));
  await device.pressButton(translateText(WORKSHOP_PROJECT.title));
  await device.pressButton(t('sharing.share'));
  await saveScreenshot('sharing');

  await device.pressButton(`print@daykeel.test: ${t('projects.roles.viewer')}`);
  await saveScreenshot('sharing-role');
  await device.pressButton(t('sharing.remove'));
  await saveScreenshot('sharing-remove');
  await device.pressButton(t('common.cancel'));

  const heldRoute = holdNextRequest(device, '/shares');
  await device.submitText(t('sharing.email'), 'sam@example.com');
  await saveScreenshot('sharing-loading');
  await (await heldRoute).abort();
  await saveScreenshot('sharing-error');

  await device.getField(t('sharing.email')).clear();
  await device.setOffline(true);
  await saveScreenshot('sharing-offline');
});

test("a viewer's note", async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await openLibraryNote(device, t, translateText(PRICE_LIST_NOTE.title));
  await saveScreenshot('sharing-note-view-only');

  await device.pressButton(t('sharing.people'));
  await saveScreenshot('sharing-collaborator');
  await device.pressButton(t('sharing.leave.note'));
  await saveScreenshot('sharing-leave');
});

test.describe('a shared project', () => {
  let owner, invitee, project, task, share;
  test.beforeEach(async ({ createAccount, translateText }) => {
    owner = await createAccount({ name: translateText(['Maya Lin', 'Майя Ильина', 'Maya Lin']) });
    invitee = await createAccount({ aiConsentCategories: ['tasks'] });
    project = await owner.createRecord('/projects', {
      title: translateText(STUDIO_PROJECT.title),
      goal: translateText(STUDIO_PROJECT.goal),
    });
    for (const { title } of STUDIO_PROJECT.tasks) {
      task = await owner.createRecord('/tasks', {
        title: translateText(title),
        projectId: project.id,
      });
    }
    share = await createShare(owner, 'project', project, invitee, 'editor');
  });

  test("the sheet of the project's note", async ({ device, t, translateText, saveScreenshot }) => {
    const title = translateText(PRICE_LIST_NOTE.title);
    await owner.createRecord('/notes', { title, projectId: project.id });
    await device.openApp(owner);
    await openLibraryNote(device, t, title);
    await device.pressButton(t('sharing.share'));
    await saveScreenshot('sharing-note');
  });

  test('many members', async ({ device, t, saveScreenshot }) => {
    for (let index = 1; index <= 25; index++) {
      const email = `printmaking.workshop.guest.${index}@example.test`;
      await createShare(owner, 'project', project, { email }, 'viewer');
    }
    await device.openApp(owner);
    await device.openTab(t('projects.title'));
    await device.pressButton(project.title);
    await device.pressButton(t('sharing.share'));
    await device.submitText(t('sharing.email'), invitee.email);
    await saveScreenshot('sharing-many-members');
  });

  test("the collaborator's screens", async ({ device, t, saveScreenshot }) => {
    const openProjectList = async () => {
      await device.openApp(invitee);
      await device.openTab(t('projects.title'));
      await device.getButton(project.title).waitFor();
    };
    await openProjectList();
    await saveScreenshot('sharing-shared-with-me');
    await device.pressButton(project.title);
    await device.pressButton(t('projectPlan.title'));
    await device.pressButton(t('projectPlan.draft'));
    await device.getText(t('errors.ai_owner_consent_required')).waitFor();
    await saveScreenshot('sharing-ai-refused');

    await owner.sendRequest('PATCH', `/shares/${share.id}`, { role: 'viewer' });
    await openProjectList();
    await device.pressButton(project.title);
    await device.getText(t('common.viewOnly')).waitFor();
    await saveScreenshot('sharing-project-view-only');
    await device.pressButton(task.title);
    await saveScreenshot('sharing-task-view-only');

    await owner.sendRequest('DELETE', `/shares/${share.id}`);
    await device.getText(t('common.missingTitle')).waitFor();
    await saveScreenshot('sharing-access-ended');
  });
});
