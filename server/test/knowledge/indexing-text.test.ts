import { beforeEach, describe, expect, it } from 'vitest';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let base;
beforeEach(async () => {
  base = await createTestBase(server);
});

const encodeUtf16 = text => Buffer.from(text, 'utf16le');
const encodeBytes = text => Buffer.from(text, 'latin1');

describe('text files', () => {
  it.each([
    ['utf-8-bom.txt', '\ufeffОтчёт', 'Отчёт'],
    ['utf-16le.csv', encodeUtf16('\ufeffaño;цена\r\n1;2'), 'año;цена\n1;2'],
    ['utf-16be.md', encodeUtf16('\ufeff# Отчёт').swap16(), '# Отчёт'],
    ['cr.txt', 'one\rtwo', 'one\ntwo'],
    ['nul.txt', 'invoice\0 4821', 'invoice 4821'],
    ['replacement-character.txt', 'caf\ufffd menu', 'caf\ufffd menu'],
    ['quoted-charset.md', 'Añade <meta charset="koi8-r">', 'Añade <meta charset="koi8-r">'],
    [
      'windows-1251.html',
      encodeBytes('<meta charset="windows-1251"><p>\xce\xf2\xf7\xb8\xf2'),
      'Отчёт',
    ],
    ['utf-16.html', encodeUtf16('\ufeff<p>Reunión</p>'), 'Reunión'],
    [
      'markup.html',
      '<style>p{}</style><h1>Menu</h1><script>run()</script><table><tr><td>Tea &amp; cake<td>9</table>',
      'Menu\n\nTea & cake\n9',
    ],
  ])('decodes %s', async (fileName, content, text) => {
    expect(await base.indexFile(fileName, content)).toMatchObject({ indexStatus: 'ready', text });
  });

  it.each([
    ['undeclared-windows-1251.txt', encodeBytes('\xce\xf2\xf7\xb8\xf2')],
    ['undeclared-windows-1252.html', encodeBytes('<p>Reuni\xf3n</p>')],
    ['utf-16-without-bom.txt', encodeUtf16('Отчет за год')],
  ])('refuses to index %s garbled', async (fileName, content) => {
    expect(await base.indexFile(fileName, content)).toMatchObject({
      indexStatus: 'failed',
      indexReason: 'undecodable_text',
      sections: [],
    });
  });
});

describe('GET /knowledge-items/:id/text', () => {
  const paragraphs = ['a'.repeat(5000), 'b'.repeat(5000), 'c'.repeat(5000)];

  it('splits long text between paragraphs', async () => {
    const item = await base.indexFile('long.txt', paragraphs.join('\n\n'));

    expect(item.sections.map(section => section.text)).toEqual(paragraphs);
  });

  it('paginates the sections', async () => {
    const item = await base.indexFile('long.txt', paragraphs.join('\n\n'));

    const response = await base.user.http.get(`/knowledge-items/${item.id}/text?cursor=1&limit=1`);

    expect(response.body).toMatchObject({ items: [{ text: paragraphs[1] }], nextCursor: '2' });
  });
});

describe('a file that is uploaded after its item', () => {
  let item;
  beforeEach(async () => {
    const media = await base.user.createRecord('/media', { fileName: 'menu.txt' });
    item = await base.getIndexedItem(await base.addItem({ mediaId: media.id }));
  });

  it('is pending before the upload', () => {
    expect(item.indexStatus).toBe('pending');
  });

  it('is indexed after the upload', async () => {
    await base.user.http
      .post('/media')
      .query({ id: item.mediaId })
      .attach('file', Buffer.from('Soup'), 'menu.txt');

    expect(await base.getIndexedItem(item)).toMatchObject({
      indexStatus: 'ready',
      title: 'menu.txt',
      mime: 'text/plain',
      text: 'Soup',
    });
  });
});

describe('notes', () => {
  let item;
  beforeEach(async () => {
    item = await base.getIndexedItem(await base.addNote('First draft', { title: 'Outline' }));
  });

  const editNote = text =>
    base.user.updateRecord('/notes', item.noteId, { blocks: [{ type: 'paragraph', text }] });

  it('indexes a note again when it changes', async () => {
    await editNote('Second draft');

    expect((await base.getIndexedItem(item)).text).toBe('Second draft');
  });

  it('indexes an edit made while the item was deleted', async () => {
    await base.user.deleteRecord('/knowledge-items', item.id);
    await editNote('Second draft');
    await server.runDueJobs();

    await base.user.updateRecord('/knowledge-items', item.id, { deletedAt: null });

    expect((await base.getIndexedItem(item)).text).toBe('Second draft');
  });

  it("indexes an edit made just before the note's project was deleted", async () => {
    const project = await base.user.createRecord('/projects');
    await base.user.updateRecord('/notes', item.noteId, { projectId: project.id });
    await editNote('Second draft');
    await base.user.deleteRecord('/projects', project.id);
    await server.runDueJobs();

    await base.user.updateRecord('/projects', project.id, { deletedAt: null });

    expect((await base.getIndexedItem(item)).text).toBe('Second draft');
  });

  it("follows the note's title", async () => {
    await base.user.updateRecord('/notes', item.noteId, { title: 'Schedule' });

    expect((await base.getIndexedItem(item)).title).toBe('Schedule');
  });

  it('hides the item while its note is deleted', async () => {
    await base.user.deleteRecord('/notes', item.noteId);

    expect(await base.user.listRecords('/knowledge-items')).toEqual([]);
  });

  it("removes the item when its note moves to another user's project", async () => {
    const projectOwner = await server.createUser();
    const project = await projectOwner.createRecord('/projects');
    await projectOwner.http
      .post('/shares')
      .send({ itemType: 'project', itemId: project.id, email: base.user.email, role: 'editor' });

    await base.user.updateRecord('/notes', item.noteId, { projectId: project.id });

    expect(await base.user.pullRecord('knowledgeItem', item.id)).toBeNull();
  });
});
