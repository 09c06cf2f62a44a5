import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  callTool,
  connectClient,
  createMcpToken,
  getToolError,
  listAllPages,
  listTitles,
} from '../support/mcp-client.js';
import { createSearchFixtures, createTextNote } from '../support/search-fixtures.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const { createIndexedItem } = createSearchFixtures(server);
let user;
let client;
beforeEach(async () => {
  user = await server.createUser({ tz: 'Europe/Madrid' });
  client = await connectClient(await createMcpToken(user));
});

const getMaxByteCount = pages =>
  Math.max(...pages.map(page => Buffer.byteLength(JSON.stringify(page))));

describe('notes', () => {
  it('converts the text of a new note to blocks', async () => {
    const { note } = await callTool(client, 'create_note', {
      title: 'Visit',
      text: '# Hall\n\nBright\n- [x] Measure',
    });

    expect((await user.pullRecord('note', note.id)).blocks).toMatchObject([
      { type: 'heading', text: 'Hall' },
      { type: 'paragraph', text: 'Bright' },
      { type: 'checklist', text: 'Measure', checked: true },
    ]);
  });

  it('refuses a note with too many lines', async () => {
    expect(
      await getToolError(client, 'create_note', { title: 'Log', text: 'x\n'.repeat(2001) }),
    ).toContain('Split it into several notes');
  });

  it('lists blocks as Markdown', async () => {
    await user.createRecord('/notes', {
      blocks: [
        { type: 'heading', text: 'Hall' },
        { type: 'checklist', text: 'Measure' },
      ],
    });

    expect((await callTool(client, 'list_notes')).items).toMatchObject([
      { text: '## Hall\n- [ ] Measure', nextTextOffset: null },
    ]);
  });

  it('returns a long note in parts without splitting a surrogate pair', async () => {
    const text = `x${'😀'.repeat(2000)}`;
    const { id } = await createTextNote(user, 'Long', text);

    const [firstPart] = (await callTool(client, 'list_notes', { id })).items;
    const [lastPart] = (
      await callTool(client, 'list_notes', { id, textOffset: firstPart.nextTextOffset })
    ).items;

    expect(firstPart.text + lastPart.text).toBe(text);
  });

  it("does not return another user's note", async () => {
    const { id } = await createTextNote(await server.createUser(), 'Private', 'Text');

    expect(await getToolError(client, 'list_notes', { id })).toMatch(/^not_found/);
  });
});

describe('list_events', () => {
  const createEvents = starts =>
    Promise.all(starts.map(start => user.createRecord('/events', { title: start, start })));

  it("returns times with the user's offset", async () => {
    await user.createRecord('/events', {
      start: '2027-02-28T23:30:00Z',
      end: '2027-03-01T00:30:00Z',
    });

    const { items } = await callTool(client, 'list_events', {
      from: '2027-03-01',
      to: '2027-03-01',
    });

    expect(items).toMatchObject([
      { start: '2027-03-01T00:30:00+01:00', end: '2027-03-01T01:30:00+01:00' },
    ]);
  });

  it('orders events by start across pages', async () => {
    const starts = [
      '2027-03-01T09:00:00Z',
      '2027-03-02',
      '2027-03-01T23:30:00Z',
      '2027-03-03',
      '2027-03-04',
    ];
    await createEvents(starts);

    expect(await listTitles(client, 'list_events', { from: '2027-03-01', limit: 2 })).toEqual(
      starts,
    );
  });

  it('covers seven days from today by default', async () => {
    await createEvents(['2027-02-28', '2027-03-01', '2027-03-07', '2027-03-08']);
    vi.setSystemTime('2027-02-28T23:30:00Z');
    onTestFinished(() => vi.useRealTimers());

    expect(await listTitles(client, 'list_events')).toEqual(['2027-03-01', '2027-03-07']);
  });

  it('refuses a reversed range', async () => {
    expect(
      await getToolError(client, 'list_events', { from: '2027-03-02', to: '2027-03-01' }),
    ).toContain('to must be after from 2027-03-02');
  });

  it('asks to start again when the event at the cursor was deleted', async () => {
    const [{ id }] = await createEvents(['2027-03-01']);
    await user.deleteRecord('/events', id);

    expect(await getToolError(client, 'list_events', { from: '2027-03-01', cursor: id })).toContain(
      'Start again without cursor',
    );
  });
});

describe('search_knowledge', () => {
  const text = `The deposit is 600. ${'Tables and chairs are included. '.repeat(20)}It is refundable.`;
  const createContract = (owner, title = 'Contract') =>
    createIndexedItem(owner, { title, passages: [{ text, page: 7 }] });
  const findResults = async filters => {
    await server.runDueJobs();
    return (await callTool(client, 'search_knowledge', { query: 'deposit', ...filters })).results;
  };

  it('returns the whole passage with its page and base', async () => {
    const { id, baseId } = await createContract(user);

    expect(await findResults()).toMatchObject([
      { entityId: id, baseId, title: 'Contract', page: 7, excerpt: text },
    ]);
  });

  it('filters by base', async () => {
    await createContract(user, 'Mill');
    const { baseId } = await createContract(user, 'Barn');

    expect(await findResults({ baseId })).toMatchObject([{ title: 'Barn' }]);
  });

  it('filters by entity type', async () => {
    await createContract(user);
    await user.createRecord('/tasks', { title: 'Pay the deposit' });

    expect(await findResults({ entityType: 'task' })).toMatchObject([
      { title: 'Pay the deposit', baseId: null },
    ]);
  });

  it("does not find another user's item", async () => {
    await createContract(await server.createUser());

    expect(await findResults()).toEqual([]);
  });

  it('splits many passages into pages of under 13 KB', async () => {
    for (let index = 0; index < 20; index++) {
      await createContract(user);
    }

    const pages = await listAllPages(client, 'search_knowledge', { query: 'deposit' });

    expect(new Set(pages.flatMap(page => page.results.map(result => result.entityId))).size).toBe(
      20,
    );
    expect(getMaxByteCount(pages)).toBeLessThan(13_000);
  });
});

describe('page size', () => {
  const text = 'Длинный текст. '.repeat(1300);

  it.each([
    ['list_tasks', '/tasks', { notes: text }, {}],
    ['list_notes', '/notes', { blocks: [{ type: 'paragraph', text }] }, {}],
    ['list_projects', '/projects', { goal: text }, {}],
    ['list_events', '/events', { start: '2027-03-01', notes: text }, { from: '2027-03-01' }],
  ])(
    '%s returns 25 long records in pages of under 13 KB',
    async (name, collectionPath, fields, input) => {
      const records = await Promise.all(
        Array.from({ length: 25 }, () => user.createRecord(collectionPath, fields)),
      );

      const pages = await listAllPages(client, name, input);

      const listedIds = pages.flatMap(page => page.items.map(item => item.id));
      expect(listedIds.toSorted()).toEqual(records.map(record => record.id).toSorted());
      expect(getMaxByteCount(pages)).toBeLessThan(13_000);
    },
  );
});
