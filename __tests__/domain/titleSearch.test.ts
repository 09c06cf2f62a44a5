import { createTitleSearch } from '../../src/store/search/createTitleSearch';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildRecord } from '../../test-support/factories';
import { openTestWorkspace } from '../../test-support/openTestWorkspace';

const base = buildRecord({ name: 'Venues' });
const note = buildRecord({ title: 'La reunión', projectId: null, blocks: [] });
const noteItem = buildRecord({ title: note.title, baseId: base.id, noteId: note.id });

async function searchTitles(query, baseId) {
  const records = { knowledgeBase: [base], note: [note], knowledgeItem: [noteItem] };
  const { store } = await openTestWorkspace(createFakeApi({ records }));
  return createTitleSearch(store.getState(), baseId)(query);
}

it('returns a note that is also a knowledge item once', async () => {
  expect(await searchTitles('reunión')).toMatchObject([{ entityId: note.id }]);
});

it('returns only the items of the given base', async () => {
  expect(await searchTitles('reunión', base.id)).toMatchObject([{ entityId: noteItem.id }]);
});

it('highlights an accented word for a query without the accent', async () => {
  expect(await searchTitles('reunion')).toMatchObject([
    { titleHighlights: [{ start: 3, end: 10 }] },
  ]);
});
