import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSearchFixtures, createTextNote } from '../support/search-fixtures.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
const { createIndexedItem, findResults, findTitles } = createSearchFixtures(server);
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const createTask = title => user.createRecord('/tasks', { title });

describe('matching', () => {
  it('highlights an accented word for a query without the accent', async () => {
    await createTextNote(user, 'Agenda', 'La reunión');

    expect(await findResults(user, 'reunion')).toMatchObject([
      { excerpt: 'La reunión', highlights: [{ start: 3, end: 10 }], page: null, startSec: null },
    ]);
  });

  it.each([
    ['отчет', 'Отчёт'],
    ['бюджет', 'Сверить бюджеты'],
    ['organizaciones', 'La organización'],
    ['running', 'Run errands'],
    ['depo', 'Send the deposit'],
    ['depoist', 'Send the deposit'],
    ['Estados', 'Viaje a Estados Unidos'],
    ['IT', 'Call IT'],
    [`'deposit' & !(\\:*`, 'Send the deposit'],
  ])('finds with "%s" the title "%s"', async (query, title) => {
    await createTask(title);
    await createTask('Unrelated');

    expect(await findTitles(user, query)).toEqual([title]);
  });

  it('ranks "мой" above "мои" for the query "мой"', async () => {
    await createTask('мой план');
    await createTask('мои планы');

    expect((await findTitles(user, 'мой'))[0]).toBe('мой план');
  });

  it('ranks a related word that the stemmer misses above an unrelated one', async () => {
    await createTask('Позвонить арендодателю');
    await createTask('Позвонить фотографу');

    expect((await findTitles(user, 'аренда позвонить'))[0]).toBe('Позвонить арендодателю');
  });

  it.each(['', ' ?! ', 'the xylophone', '4822'])('finds nothing with "%s"', async query => {
    await createTask('Pay the invoice 4821');

    expect(await findResults(user, query)).toEqual([]);
  });

  it('returns 400 for a query over 500 characters', async () => {
    const response = await user.http.post('/search').send({ query: 'a'.repeat(501) });

    expect(response.body).toMatchObject({ status: 400, detail: expect.stringContaining('500') });
  });
});

describe('locations', () => {
  it.each(['agreement', 'fixed-price'])(
    'returns the page on which "%s" is split by a line end',
    async query => {
      await createIndexedItem(user, {
        passages: [
          { text: 'Introduction', page: 1 },
          { text: 'This agree-\nment is fixed-\nprice.', page: 4 },
        ],
      });

      expect(await findResults(user, query)).toMatchObject([{ page: 4 }]);
    },
  );

  it('returns the start of the transcript segment that matches', async () => {
    await createIndexedItem(user, {
      passages: [
        { text: 'Welcome to the studio.', startSec: 760 },
        { text: 'We can refund it.', startSec: 768.4 },
      ],
    });

    expect(await findResults(user, 'refund')).toMatchObject([{ startSec: 768, page: null }]);
  });

  it('returns no page if only the title matches', async () => {
    await createIndexedItem(user, {
      title: 'Contract.pdf',
      passages: [{ text: 'Terms', page: 1 }],
    });

    expect(await findResults(user, 'contract')).toMatchObject([
      { titleHighlights: [{ start: 0, end: 8 }], page: null },
    ]);
  });

  it('returns one result for several matching chunks of a page', async () => {
    await createIndexedItem(user, {
      passages: [{ text: 'deposit terms apply '.repeat(70), page: 2 }],
    });

    expect(await findResults(user, 'deposit')).toHaveLength(1);
  });
});

describe('indexing', () => {
  it.each([
    ['task', '/tasks', { notes: 'Ask about parking' }],
    ['project', '/projects', { goal: 'Find parking' }],
    ['note', '/notes', { blocks: [{ type: 'checklist', text: 'Parking', checked: false }] }],
    [
      'event',
      '/events',
      {
        location: 'Parking lot',
        start: '2027-01-12T09:00:00Z',
        end: '2027-01-12T10:00:00Z',
        isAllDay: false,
      },
    ],
  ])('finds a %s by its text', async (entityType, collectionPath, fields) => {
    const record = await user.createRecord(collectionPath, { title: 'Visit', ...fields });

    expect(await findResults(user, 'parking')).toMatchObject([
      { entityType, entityId: record.id, title: 'Visit' },
    ]);
  });

  it('indexes extracted text that contains NUL', async () => {
    const base = await createTestBase(server);

    const item = await base.indexFile('scan.txt', 'invoice\0 4821');

    expect(item.indexStatus).toBe('ready');
    expect(await findResults(base.user, '4821')).toMatchObject([{ excerpt: 'invoice 4821' }]);
  });

  it('no longer finds text that an edit removed', async () => {
    const task = await createTask('Buy paper');
    await server.runDueJobs();

    await user.updateRecord('/tasks', task.id, { title: 'Buy ink' });

    expect(await findTitles(user, 'paper')).toEqual([]);
    expect(await findTitles(user, 'ink')).toEqual(['Buy ink']);
  });

  it('keeps the passages of a renamed item', async () => {
    const item = await createIndexedItem(user, {
      title: 'Draft',
      passages: [{ text: 'deposit', page: 4 }],
    });

    await user.updateRecord('/knowledge-items', item.id, { title: 'Contract' });

    expect(await findResults(user, 'deposit')).toMatchObject([{ title: 'Contract', page: 4 }]);
  });

  it('queues nothing for a write that changes no text', async () => {
    const task = await createTask('Buy paper');
    await server.runDueJobs();

    await user.updateRecord('/tasks', task.id, { priority: 3 });

    expect(await server.database.query('SELECT id FROM search_updates')).toEqual([]);
  });

  it('indexes the last of several queued edits', async () => {
    const taskId = randomUUID();

    await user.pushMutations(
      ...['Buy paper', 'Buy ink'].map(title => buildMutation('task', taskId, { title })),
    );

    expect(await findTitles(user, 'buy')).toEqual(['Buy ink']);
  });

  it("accepts a write while a job holds the owner's vocabulary", async () => {
    const task = await server.database.runTransaction(async transaction => {
      await transaction.lockKeys([`vocabulary:${user.id}`, 'search_updates']);
      return createTask('Buy paper');
    });

    expect(await findResults(user, 'paper')).toMatchObject([{ entityId: task.id }]);
  });

  it('removes the words of a purged record from the vocabulary', async () => {
    await createTask('Buy ink');
    const task = await createTask('Buy paper');
    await server.runDueJobs();
    await server.database.query('DELETE FROM tasks WHERE id = $1', [task.id]);

    await server.runScheduledJob('purge_search_chunks');

    expect(
      await server.database.query(
        'SELECT word, chunk_count FROM search_words WHERE owner_id = $1 ORDER BY word',
        [user.id],
      ),
    ).toEqual([
      { word: 'buy', chunk_count: 1 },
      { word: 'ink', chunk_count: 1 },
    ]);
  });
});
