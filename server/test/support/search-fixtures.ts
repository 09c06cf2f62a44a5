import { randomUUID } from 'node:crypto';
import { SearchIndex } from '../../src/search/search-index.js';

export function createSearchFixtures(server) {
  /** Adds a knowledge item whose extraction produced `passages`, in a new base unless `baseId` is given. */
  async function createIndexedItem(
    user,
    { title = 'Document', passages = [], type = 'document', baseId },
  ) {
    const item = {
      id: randomUUID(),
      baseId: baseId ?? (await user.createRecord('/knowledge-bases')).id,
    };
    await server.database.runTransaction(async transaction => {
      await transaction.query(
        `INSERT INTO knowledge_items (id, owner_id, base_id, type, title, media_id, index_status, created_at, updated_at, field_updated_at)
         VALUES ($1, $2, $3, $4, $5, gen_random_uuid(), 'ready', now(), now(), '{}')`,
        [item.id, user.id, item.baseId, type, title],
      );
      const entity = { entityType: 'knowledgeItem', entityId: item.id, ownerId: user.id, title };
      await server.app.get(SearchIndex).replacePassages(transaction, entity, passages);
    });
    return item;
  }

  /** Runs the due jobs first, so that earlier writes are indexed. */
  async function findResults(user, query, baseId) {
    await server.runDueJobs();
    return (await user.http.post('/search').send({ query, baseId }).expect(200)).body.results;
  }

  async function findTitles(user, query, baseId) {
    return (await findResults(user, query, baseId)).map(result => result.title);
  }

  return { createIndexedItem, findResults, findTitles };
}

export function createTextNote(user, title, text, fields = {}) {
  return user.createRecord('/notes', { title, blocks: [{ type: 'paragraph', text }], ...fields });
}
