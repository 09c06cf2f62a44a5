import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSearchFixtures, createTextNote } from '../support/search-fixtures.js';
import { createShare } from '../support/shares.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const { createIndexedItem, findResults, findTitles } = createSearchFixtures(server);
afterEach(() => server.database.query('DELETE FROM users'));

const listEmbeddedTexts = () => server.fakes.ai.embeddingRequests.flatMap(request => request.input);
const listEmbeddings = () =>
  server.database.query('SELECT entity_type AS "entityType", model FROM search_embeddings');
const updateAccount = (user, settings) => user.http.patch('/account').send(settings).expect(200);

async function createUserWithRecords(aiConsentCategories) {
  const user = await server.createUser({ aiConsentCategories });
  await user.createRecord('/tasks', { title: 'Send the deposit' });
  await createTextNote(user, 'Budget', '');
  return user;
}

describe('vector retrieval', () => {
  it('finds a passage that shares no word with the query', async () => {
    server.fakes.ai.embedText = text =>
      /refundable|money back/.test(text) ? [3, -1, 0] : [-1, 0, 2];
    const user = await server.createUser({ aiConsentCategories: ['knowledge'] });
    await createIndexedItem(user, {
      passages: [
        { text: 'Six tables are included.', page: 2 },
        { text: 'The deposit is refundable.', page: 4 },
      ],
    });

    expect(await findResults(user, 'money back')).toMatchObject([
      { excerpt: 'The deposit is refundable.', highlights: [], page: 4 },
    ]);
  });

  it("does not find a sharing user's private records", async () => {
    server.fakes.ai.embedText = () => [1, 0];
    const owner = await createUserWithRecords(['tasks', 'notes']);
    const guest = await server.createUser({ aiConsentCategories: ['notes'] });
    await createShare(owner, 'note', await createTextNote(owner, 'Shared', ''), guest);

    expect(await findTitles(guest, 'anything')).toEqual(['Shared']);
  });

  it.each([
    ['fails', { status: 500 }],
    ['exceeds its timeout', { waitUntil: new Promise(() => undefined) }],
  ])('returns the keyword results if the embedding call %s', async (_name, reply) => {
    const user = await createUserWithRecords(['tasks']);
    await server.runDueJobs();
    server.fakes.ai.scriptedEmbeddingReplies.push(reply);

    expect(await findTitles(user, 'deposit')).toEqual(['Send the deposit']);
  });

  it('ignores stored vectors of another dimension', async () => {
    const user = await createUserWithRecords(['tasks']);
    await server.runDueJobs();
    server.fakes.ai.embedText = () => [1, 0];

    expect(await findTitles(user, 'deposit')).toEqual(['Send the deposit']);
  });
});

describe('consent', () => {
  it('sends neither text nor queries without consent', async () => {
    await findTitles(await createUserWithRecords([]), 'deposit');

    expect(listEmbeddedTexts()).toEqual([]);
  });

  it('backfills only the category to which the user consents', async () => {
    const user = await createUserWithRecords([]);
    await server.runDueJobs();

    await updateAccount(user, { aiConsentCategories: ['notes'] });
    await server.runDueJobs();

    expect(listEmbeddedTexts()).toEqual(['Budget']);
  });

  it.each([
    ['one category is withdrawn', { aiConsentCategories: ['tasks'] }, [{ entityType: 'task' }]],
    ['AI is turned off', { aiEnabled: false }, []],
  ])('deletes embeddings at once when %s', async (_name, settings, expectedEmbeddings) => {
    const user = await createUserWithRecords(['tasks', 'notes']);
    await server.runDueJobs();

    await updateAccount(user, settings);

    expect(await listEmbeddings()).toMatchObject(expectedEmbeddings);
  });

  it('discards embeddings that arrive after a withdrawal', async () => {
    const user = await createUserWithRecords(['tasks']);
    const withdrawal = vi
      .waitUntil(() => listEmbeddedTexts().length > 0, { timeout: 10_000 })
      .then(() => updateAccount(user, { aiConsentCategories: [] }));
    server.fakes.ai.scriptedEmbeddingReplies.push({ waitUntil: withdrawal });

    await Promise.all([server.runDueJobs(), withdrawal]);

    expect(await listEmbeddings()).toEqual([]);
  });
});

describe('backfill', () => {
  it('embeds every chunk of a document that needs several batches', async () => {
    const user = await server.createUser({ aiConsentCategories: ['knowledge'] });
    const passages = Array.from({ length: 70 }, (_, page) => ({ text: `Page ${page}`, page }));
    await createIndexedItem(user, { title: '', passages });

    await server.runDueJobs();

    expect(await listEmbeddings()).toHaveLength(70);
  });

  it('embeds only the new title after a rename', async () => {
    const user = await server.createUser({ aiConsentCategories: ['notes'] });
    const note = await createTextNote(user, 'Draft', 'Venue and catering');
    await server.runDueJobs();
    server.fakes.ai.resetState();

    await user.updateRecord('/notes', note.id, { title: 'Budget' });
    await server.runDueJobs();

    expect(listEmbeddedTexts()).toEqual(['Budget']);
  });

  it('embeds the rest of a batch if the model rejects one chunk', async () => {
    await createUserWithRecords(['tasks', 'notes']);
    server.fakes.ai.scriptedEmbeddingReplies.push({ status: 400 }, { status: 400 });

    await server.runDueJobs();

    expect(await listEmbeddings()).toHaveLength(1);
  });

  it('replaces the embeddings after a change of EMBEDDING_MODEL', async () => {
    await createUserWithRecords(['tasks']);
    await server.runDueJobs();
    const { EMBEDDING_MODEL } = server.config;
    onTestFinished(() => Object.assign(server.config, { EMBEDDING_MODEL }));

    server.config.EMBEDDING_MODEL = 'new-model';
    await server.runScheduledJob('backfill_embeddings');

    expect(await listEmbeddings()).toMatchObject([{ model: 'new-model' }]);
  });
});
