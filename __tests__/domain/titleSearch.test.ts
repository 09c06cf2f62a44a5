import { searchTitles } from '../../src/store/search/localSearch';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildRecord } from '../../test-support/factories';
import { openTestWorkspace } from '../../test-support/openTestWorkspace';

const base = buildRecord({ name: 'Venues' });
const note = buildRecord({ title: 'La reunión', projectId: null, blocks: [] });
const noteItem = buildRecord({ title: note.title, baseId: base.id, noteId: note.id });

async function findResults(query, baseId) {
  const records = { knowledgeBase: [base], note: [note], knowledgeItem: [noteItem] };
  const { store } = await openTestWorkspace(createFakeApi({ records }));
  return searchTitles(store.getState(), { query, baseId });
}

it('returns a note that is also a knowledge item once', async () => {
  expect(await findResults('reunión')).toMatchObject([{ entityId: note.id }]);
});

it('returns only the items of the given base', async () => {
  expect(await findResults('reunión', base.id)).toMatchObject([{ entityId: noteItem.id }]);
});

it('highlights an accented word for a query without the accent', async () => {
  expect(await findResults('reunion')).toMatchObject([
    { titleHighlights: [{ start: 3, end: 10 }] },
  ]);
});
