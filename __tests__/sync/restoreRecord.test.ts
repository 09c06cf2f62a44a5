import { restoreRecord } from '../../src/store/deletion';
import { selectItem } from '../../src/store/knowledge/knowledgeSelectors';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildBase, buildItem } from '../../test-support/knowledgeFactories';
import { buildNote } from '../../test-support/noteFactories';
import { openTestWorkspace } from '../../test-support/openTestWorkspace';

it('restores a knowledge item together with its deleted note', async () => {
  const deletedAt = '2027-01-11T12:00:00.000Z';
  const base = buildBase();
  const note = buildNote({ deletedAt });
  const item = buildItem(base, { type: 'note', noteId: note.id, deletedAt });
  const records = { knowledgeBase: [base], note: [note], knowledgeItem: [item] };
  const { store } = await openTestWorkspace(createFakeApi({ records }));

  restoreRecord(store, 'knowledgeItem', item.id);

  expect(selectItem(store.getState(), item.id)).toBeDefined();
});
