import { CONTRACT_PAGES } from '../../server/dev/seed/demo-contract';
import { RESEARCH_BASE, TRAINING_BASE, VENUES_BASE } from '../../server/dev/seed/demo-knowledge';
import { DEMO_NOTES } from '../../server/dev/seed/demo-notes';
import { test } from '../support/fixtures';
import { addFiles, createBase, openBase, waitUntilIndexed } from '../support/knowledge';
import { openLibraryNotes } from '../support/openLibraryNote';
import { waitForSearchResult } from '../support/waitForSearchResult';

const RECORD_COUNT = 200;
const BASES = [TRAINING_BASE, RESEARCH_BASE];

test('hundreds of records', async ({ device, createAccount, t, translateText, saveScreenshot }) => {
  test.slow();
  const account = await createAccount();
  const indexes = [...Array(RECORD_COUNT).keys()];
  for (const index of indexes.slice(1)) {
    await createBase(account, translateText, BASES[index % BASES.length]);
  }
  const base = await createBase(account, translateText, VENUES_BASE);
  for (const index of indexes) {
    const { title, blocks } = DEMO_NOTES[index % DEMO_NOTES.length];
    const note = await account.createRecord('/notes', {
      title: `${translateText(title)} ${index + 1}`,
      blocks: [{ type: 'paragraph', text: translateText(blocks[0].text) }],
    });
    await account.createRecord('/knowledge-items', { baseId: base.id, noteId: note.id });
  }
  await waitUntilIndexed(account, RECORD_COUNT);

  await openBase(device, t, account, base);
  await saveScreenshot('many-items');
  await device.pressButton(new RegExp(` ${RECORD_COUNT}$`));
  await device.pressButton(t('knowledge.linkItems'));
  await saveScreenshot('many-link-items');
  await device.pressButton(t('common.done'));
  await device.pressButton(t('common.back'));
  await device.pressButton(t('common.back'));
  await saveScreenshot('many-bases');
  await openLibraryNotes(device, t);
  await saveScreenshot('many-notes');
  await device.pressButton(t('search.title'));
  await device.getField(t('search.workspaceField')).fill(translateText(DEMO_NOTES[1].title));
  await device.getControl('radio', `${t('search.filters.note')} 25`).waitFor();
  await saveScreenshot('many-search-results');
});

test('a very long item title', async ({
  device,
  createAccount,
  t,
  translateText,
  saveScreenshot,
}) => {
  const account = await createAccount();
  const [itemTitle, baseName, text, projectTitle] = CONTRACT_PAGES.map(page =>
    translateText(page.text),
  );
  const file = { name: `${itemTitle}txt`, mimeType: 'text/plain', buffer: Buffer.from(text) };
  await account.createRecord('/projects', { title: projectTitle });
  const base = await account.createRecord('/knowledge-bases', { name: baseName });
  await openBase(device, t, account, base);
  await device.pressButton(t('knowledge.attachTo'));
  await device.getControl('checkbox', projectTitle).click();
  await device.dismissSheet();
  await addFiles(device, t, [file]);
  await waitForSearchResult(account, text, { excerpt: text });
  await saveScreenshot('long-base-items');

  await device.pressButton(t('search.baseField'));
  await device.getField(t('search.baseField')).fill(text.split(' ').at(-1));
  await device.getText(text).waitFor();
  await saveScreenshot('long-search-result');
  await device.pressButton(file.name);
  await device.pressButton(t('common.more'));
  await saveScreenshot('long-item-menu');
});
