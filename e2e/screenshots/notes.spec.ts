import { WORKSHOP_NOTE } from '../../server/dev/seed/demo-notes';
import { MARATHON_PROJECT, WORKSHOP_PROJECT } from '../../server/dev/seed/demo-projects';
import { PRICE_LIST_NOTE } from '../../server/dev/seed/demo-shares';
import { test } from '../support/fixtures';
import { openLibraryNotes } from '../support/openLibraryNote';

test('the library', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await openLibraryNotes(device, t);
  await saveScreenshot('library-notes');

  await device.pressButton(translateText(PRICE_LIST_NOTE.title));
  await saveScreenshot('note-read-only');
  await device.pressButton(t('common.back'));
  await saveScreenshot('library-notes-shared');
});

test('a note', async ({ device, page, createAccount, t, translateText, saveScreenshot }) => {
  const title = translateText(WORKSHOP_NOTE.title);
  const account = await createAccount({ hasDemoData: true });
  await device.openApp(account);
  await openLibraryNotes(device, t);
  await device.pressButton(title);
  await device.getControl('img', t('media.image')).first().waitFor();
  await saveScreenshot('note');

  await device.pressButton(t('media.openImage'));
  await saveScreenshot('media-image');
  await device.pressButton(t('common.close'));

  await device.pressButton(t('common.more'));
  await saveScreenshot('note-menu');
  await device.dismissSheet();

  const note = (await account.listRecords('/notes')).find(other => other.title === title);
  for (const blockCount of [5, 4]) {
    await account.sendRequest('PATCH', `/notes/${note.id}`, {
      blocks: note.blocks.slice(0, blockCount),
      baseVersionId: note.versionId,
    });
  }
  await page.getByText(t('notes.conflictNotice')).waitFor();
  await saveScreenshot('note-conflict');
  await device.pressButton(t('notes.reviewVersion'));
  await saveScreenshot('note-versions');
});

test('a new note', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount());
  await openLibraryNotes(device, t);
  await saveScreenshot('library-notes-empty');

  await device.pressButton(t('notes.new'));
  await saveScreenshot('note-new');

  await device.setOffline(true);
  await device.getField(t('notes.titleLabel')).fill(translateText(WORKSHOP_NOTE.title));
  await device
    .getField(t('notes.blocks.paragraph'))
    .fill(`${translateText(WORKSHOP_NOTE.blocks[0].text)}\n[] `);
  await device.getText(t('notes.saveStatuses.onDevice')).waitFor();
  await saveScreenshot('note-offline');

  await device.getField(t('notes.blocks.checklist')).fill('a'.repeat(520_000));
  await saveScreenshot('note-limit');
});

test("a project's notes", async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  await device.openApp(await createAccount({ hasDemoData: true }));
  await device.openTab(t('projects.title'));
  for (const [project, name] of [
    [WORKSHOP_PROJECT, 'project-notes'],
    [MARATHON_PROJECT, 'project-notes-empty'],
  ]) {
    await device.pressButton(translateText(project.title));
    await device.getControl('radio', new RegExp(`^${t('notes.title')}`)).click();
    await saveScreenshot(name);
    await device.pressButton(t('common.back'));
  }
});
