import { NoteEditor } from '../../src/screens/notes/editor/NoteEditor';
import { createNoteFromText } from '../../src/store/notes/noteActions';
import { NoteDraft } from '../../src/store/notes/NoteDraft';
import { createFakeApi } from '../../test-support/createFakeApi';
import { buildBlocks, buildNote, listLines } from '../../test-support/noteFactories';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';

const note = buildNote({ lines: ['a'], versionId: 'initial' });
const remoteNote = { ...note, blocks: buildBlocks(['remote']), versionId: 'remote' };

async function openEditor() {
  const api = createFakeApi({ records: { note: [note] } });
  const workspace = await openTestWorkspace(api);
  const editor = new NoteEditor(new NoteDraft(workspace.store, note.id, null), jest.fn());
  editor.draft.followWorkspace();
  const typeTexts = async (...texts) => {
    for (const text of texts) {
      editor.changeText('0', text);
      await runSync(2000);
    }
  };
  const listSentFields = () =>
    api
      .listRequests('POST /sync')
      .flatMap(({ body }) => body.mutations.map(({ fields }) => fields));
  const getLines = () => listLines(editor.draft.state.getState().blocks);
  return { ...workspace, api, editor, typeTexts, listSentFields, getLines };
}

it('bases each save on the version of the previous one', async () => {
  const { typeTexts, listSentFields } = await openEditor();

  await typeTexts('ab', 'abc');

  const [first, second] = listSentFields();
  expect([first.baseVersionId, second.baseVersionId]).toEqual(['initial', first.versionId]);
});

it('bases collapsed autosaves on the version that the server has', async () => {
  const { services, typeTexts, listSentFields } = await openEditor();
  services.connectivity.setOnline(false);
  await typeTexts('ab', 'abc', 'abcd');

  services.connectivity.setOnline(true);
  await runSync();

  expect(listSentFields()).toMatchObject([
    { baseVersionId: 'initial', blocks: [{ text: 'abcd' }] },
  ]);
});

it('bases the save after a collapse on the version that was sent', async () => {
  const { services, typeTexts, listSentFields } = await openEditor();
  services.connectivity.setOnline(false);
  await typeTexts('ab', 'abc');
  services.connectivity.setOnline(true);
  await runSync();

  await typeTexts('abcd');

  const [collapsed, next] = listSentFields();
  expect(next.baseVersionId).toBe(collapsed.versionId);
});

it('does not base an unsaved edit on a remote version that arrived after it', async () => {
  const { api, editor, listSentFields } = await openEditor();

  editor.changeText('0', 'ab');
  api.setRecord('note', remoteNote);
  await runSync(2000);

  expect(listSentFields()).toMatchObject([{ baseVersionId: 'initial', blocks: [{ text: 'ab' }] }]);
});

it('loads remote blocks that arrived while the title was being typed', async () => {
  const { api, editor } = await openEditor();

  editor.changeTitle('Renamed');
  api.setRecord('note', remoteNote);
  await runSync(2000);

  expect(editor.draft.state.getState()).toMatchObject({
    title: 'Renamed',
    blocks: [{ text: 'remote' }],
  });
});

it('does not undo a remote edit', async () => {
  const { api, editor, typeTexts, getLines } = await openEditor();
  await typeTexts('ab');
  api.setRecord('note', remoteNote);
  await runSync();

  editor.undoEdit();

  expect(getLines()).toEqual(['remote']);
});

it('does not duplicate text when a key follows Return before the focus has moved', async () => {
  const { editor, getLines } = await openEditor();
  editor.changeText('0', 'ab');

  editor.changeText('0', 'a\nb');
  editor.changeText('0', 'a\nxb');

  expect(getLines()).toEqual(['a', 'xb']);
});

it('creates a note from plain text', async () => {
  const { store } = await openEditor();

  const noteId = createNoteFromText(store, { title: 'Budget', text: 'Venue\n[] Pay' });

  expect(listLines(store.getState().records.note.get(noteId).blocks)).toEqual([
    'Venue',
    '- [ ] Pay',
  ]);
});
