import { randomUUID } from 'node:crypto';

/** A knowledge base of a new user. */
class TestBase {
  constructor(server, user, id) {
    this.server = server;
    this.user = user;
    this.id = id;
  }

  addItem(fields) {
    return this.user.createRecord('/knowledge-items', { baseId: this.id, ...fields });
  }

  /** Like `addItem`, but returns the response whatever its status. */
  sendItem(fields) {
    return this.user.http
      .patch(`/knowledge-items/${randomUUID()}`)
      .send({ baseId: this.id, ...fields });
  }

  async addNote(text = 'Some text', noteFields = {}) {
    const note = await this.user.createRecord('/notes', {
      blocks: [{ type: 'paragraph', text }],
      ...noteFields,
    });
    return this.addItem({ type: 'note', noteId: note.id });
  }

  async addFile(fileName, content) {
    const { body: media } = await this.user.http
      .post('/media')
      .attach('file', Buffer.from(content), fileName);
    return this.addItem({ type: media.kind, mediaId: media.id });
  }

  async indexFile(fileName, content) {
    return this.getIndexedItem(await this.addFile(fileName, content));
  }

  async indexLink(url) {
    return this.getIndexedItem(await this.addItem({ type: 'link', url }));
  }

  /** Runs the due jobs, and returns the item as a device receives it, with its `sections` and `text`. */
  async getIndexedItem({ id }) {
    await this.server.runDueJobs();
    const { body } = await this.user.http.get(`/knowledge-items/${id}/text`).expect(200);
    return {
      ...(await this.user.pullRecord('knowledgeItem', id)),
      sections: body.items,
      text: body.items.map(section => section.text).join('\n'),
    };
  }
}

export async function createTestBase(server, userSettings = {}) {
  const user = await server.createUser(userSettings);
  const { id } = await user.createRecord('/knowledge-bases', { name: 'Venues' });
  return new TestBase(server, user, id);
}
