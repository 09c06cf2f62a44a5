import { createShare } from './support/createShare';
import { expect, test } from './support/fixtures';
import { openLibraryNote } from './support/openLibraryNote';

let owner, invitee;
test.beforeEach(async ({ createAccount }) => {
  owner = await createAccount({ name: 'Ada' });
  invitee = await createAccount({ name: 'Grace', aiConsentCategories: ['tasks'] });
});

test.describe('a note', () => {
  let note;
  test.beforeEach(async () => {
    note = await owner.createRecord('/notes', {
      title: 'Outline',
      blocks: [
        { type: 'paragraph', text: 'Two mornings' },
        { type: 'checklist', text: 'Order paper' },
      ],
    });
  });

  test('acceptance 9: the editor is read-only for a viewer', async ({
    device,
    secondDevice,
    t,
  }) => {
    await Promise.all([device.openApp(owner), secondDevice.openApp(invitee)]);
    await openLibraryNote(device, t, 'Outline');
    await device.pressButton('Share');
    await device.pressButton('Invite as: Editor');
    await device.getControl('radio', 'Viewer').click();
    await device.submitText('Invite by e-mail', invitee.email);
    await openLibraryNote(secondDevice, t, 'Outline');

    await secondDevice.getText('Two mornings').click();
    await secondDevice.page.keyboard.type('Edited');

    await expect(secondDevice.getText('View only')).toBeVisible();
    await expect(secondDevice.getText('Two mornings')).toBeVisible();
    await expect(secondDevice.page.getByRole('textbox')).toHaveCount(0);
    await expect(secondDevice.getControl('checkbox', 'Order paper')).toBeDisabled();
    await expect(secondDevice.getButton('Add image')).toHaveCount(0);
  });

  for (const [change, method, body] of [
    ['demoted', 'PATCH', { role: 'viewer' }],
    ['removed', 'DELETE'],
  ]) {
    test(`an editor who is ${change} while offline keeps the rejected text`, async ({
      device,
      t,
    }) => {
      const share = await createShare(owner, 'note', note, invitee, 'editor');
      await device.openApp(invitee);
      await openLibraryNote(device, t, 'Outline');
      await device.setOffline(true);
      await device.getField('Paragraph').fill('Three mornings');
      await device.getText('Offline · 1 change queued').waitFor();
      await owner.sendRequest(method, `/shares/${share.id}`, body);

      await device.setOffline(false);
      await device.pressButton('Back');
      await device.pressButton('Couldn’t sync · 1');

      await expect(device.getText(/^Three mornings/)).toBeVisible();
      expect(await owner.listRecords('/notes')).toEqual([note]);
    });
  }
});

test.describe('a project', () => {
  test.beforeEach(async ({ device }) => {
    const project = await owner.createRecord('/projects', { title: 'Launch' });
    await owner.createRecord('/tasks', { title: 'Older task', projectId: project.id });
    await createShare(owner, 'project', project, invitee, 'editor');
    await openProject(device, invitee);
  });

  async function openProject(device, account) {
    await device.openApp(account);
    await device.openTab('Projects');
    await device.pressButton('Launch');
    await device.getButton('Older task').waitFor();
  }

  test('becomes read-only when the owner changes the role', async ({ device, secondDevice }) => {
    await openProject(secondDevice, owner);
    await secondDevice.pressButton('Share');

    await secondDevice.pressButton('Grace: Editor');
    await secondDevice.getControl('radio', 'Viewer').click();

    await expect(device.getText('View only')).toBeVisible();
  });

  test('leaves the device when the owner removes access', async ({ device, secondDevice }) => {
    await openProject(secondDevice, owner);
    await secondDevice.pressButton('Share');
    await secondDevice.pressButton('Grace: Editor');

    await secondDevice.pressButton('Remove access');
    await secondDevice.getText('Remove access?').waitFor();
    await secondDevice.pressButton('Remove access');

    await expect(device.getText('This is no longer here')).toBeVisible();
  });

  test('closes when the collaborator leaves', async ({ device }) => {
    await device.pressButton('People with access');

    await device.pressButton('Leave project');
    await device.getText('Leave “Launch”?').waitFor();
    await device.pressButton('Leave project');

    await expect(device.getButton('Inbox')).toBeVisible();
    await expect(device.getButton('Launch')).toHaveCount(0);
  });

  test("explains that AI needs the owner's consent", async ({ device }) => {
    await draftPlan(device);

    await expect(
      device.getText('The owner hasn’t allowed AI to see this, so nothing was sent.'),
    ).toBeVisible();
  });

  test('offers AI once the owner has consented', async ({ device }) => {
    await owner.sendRequest('PATCH', '/account', { aiConsentCategories: ['tasks'] });

    await draftPlan(device);

    await expect(device.getButton('Accept')).toBeVisible();
  });

  async function draftPlan(device) {
    await device.pressButton('Plan with AI');
    await device.getField('Goal').fill('Launch the shop');
    await device.pressButton('Draft a plan');
  }
});
