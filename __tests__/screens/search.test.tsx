import { act, screen } from '@testing-library/react-native';
import { buildProblemResponse } from '../../dev/fakes/FakeApi';
import { buildProject, buildTask } from '../../test-support/factories';
import { buildBase, buildItem } from '../../test-support/knowledgeFactories';
import { buildNote } from '../../test-support/noteFactories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

const project = buildProject({ title: 'Deposit refunds' });
const task = buildTask({ title: 'Send the venue deposit' });
const base = buildBase();
const item = buildItem(base, { title: 'Contract.pdf' });

function buildResult(entityType, { id, title }, overrides = {}) {
  return {
    entityType,
    entityId: id,
    title,
    titleHighlights: [],
    excerpt: title,
    highlights: [],
    page: null,
    startSec: null,
    ...overrides,
  };
}

async function openSearch(results = [], tasks = [task]) {
  const app = await renderApp({
    records: { project: [project], task: tasks, knowledgeBase: [base], knowledgeItem: [item] },
  });
  app.api.scriptReply('POST /search', () => Response.json({ results }));
  await pressButton('Search');
  return app;
}

async function typeQuery(query, label = 'Search everything') {
  await enterText(label, query);
  await advanceTime();
  await advanceTime();
}

const queryButton = name => screen.queryByRole('button', { name });

describe('online', () => {
  it('sends one request for keystrokes in quick succession', async () => {
    const { api } = await openSearch();

    await enterText('Search everything', 'dep');
    await typeQuery('deposit ');

    expect(api.listRequests('POST /search')).toMatchObject([{ body: { query: 'deposit' } }]);
  });

  it('says that a full list of one type holds only the best matches', async () => {
    const tasks = Array.from({ length: 25 }, () => buildTask({ title: 'Send the deposit' }));
    await openSearch(
      [buildResult('project', project), ...tasks.map(match => buildResult('task', match))],
      tasks,
    );

    await typeQuery('deposit');

    expect(screen.getByText(/These are the best matches/)).toBeVisible();
  });

  it('ignores a late response to an earlier query', async () => {
    const { api } = await openSearch();
    let sendLateResponse;
    api.scriptReply('POST /search', () => new Promise(resolve => (sendLateResponse = resolve)));
    await typeQuery('contract');
    api.scriptReply('POST /search', () => Response.json({ results: [] }));
    await typeQuery('xylophone');

    sendLateResponse(Response.json({ results: [buildResult('knowledgeItem', item)] }));
    await advanceTime();

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it.each([
    [{ page: 4 }, 'Contract.pdf, Page 4'],
    [{ startSec: 0 }, 'Contract.pdf, 0:00'],
    [{}, 'Contract.pdf'],
  ])('labels a result at %j as "%s"', async (location, expectedLabel) => {
    await openSearch([buildResult('knowledgeItem', item, location)]);

    await typeQuery('deposit');

    expect(queryButton(expectedLabel)).toBeOnTheScreen();
  });

  it('highlights the matches in an excerpt', async () => {
    await openSearch([
      buildResult('knowledgeItem', item, {
        excerpt: 'La reunión',
        highlights: [{ start: 3, end: 10 }],
      }),
    ]);

    await typeQuery('reunion');

    expect(screen.getByText('reunión')).toHaveStyle({ fontWeight: '600' });
  });

  it('filters the results by type', async () => {
    await openSearch([buildResult('knowledgeItem', item), buildResult('task', task)]);
    await typeQuery('deposit');

    await pressControl('radio', 'Tasks 1');

    expect(queryButton(task.title)).toBeOnTheScreen();
    expect(queryButton(item.title)).toBeNull();
  });

  it('removes a result when its base is deleted', async () => {
    const { api } = await openSearch([buildResult('knowledgeItem', item)]);
    await typeQuery('contract');

    api.setRecord('knowledgeBase', { ...base, deletedAt: base.createdAt });
    await advanceTime();

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('with queued edits', () => {
  const note = buildNote({ title: 'Outline' });
  const noteItem = buildItem(base, { type: 'note', title: note.title, noteId: note.id });

  /** Edits the note while pushes fail. Returns a function that lets them succeed. */
  async function editNote(label, text, serverResults = []) {
    const records = { note: [note], knowledgeBase: [base], knowledgeItem: [noteItem, item] };
    const { api } = await renderApp({ records });
    api.scriptReply('POST /search', () => Response.json({ results: serverResults }));
    const allowPush = api.scriptReply('POST /sync', () =>
      buildProblemResponse(500, 'internal_error'),
    );
    await pressControl('tab', 'Library');
    await pressControl('radio', /^Notes/);
    await pressButton('Outline');
    await enterText(label, text);
    await pressButton('Back');
    return allowPush;
  }

  async function searchWorkspace(query) {
    await pressButton('Search');
    await typeQuery(query);
  }

  it('finds a record whose creation is queued', async () => {
    await editNote('Paragraph', 'Draft');
    await pressButton('New note');
    await enterText('Note title', 'Parking');
    await pressButton('Back');

    await searchWorkspace('park');

    expect(queryButton('Parking')).toBeOnTheScreen();
  });

  it('shows an excerpt of the edited text', async () => {
    await editNote('Paragraph', 'Ask about parking');

    await searchWorkspace('parking');

    expect(queryButton('Outline')).toHaveTextContent(/Ask about parking/);
  });

  it("finds a note's edited text in its base", async () => {
    await editNote('Paragraph', 'Ask about parking');
    await pressControl('radio', /^Knowledge/);
    await pressButton('Venues');
    await pressButton('Search this base');

    await typeQuery('parking', 'Search this base');

    expect(queryButton('Outline')).toHaveTextContent(/Ask about parking/);
  });

  it('still finds an edit that is pushed but not yet indexed', async () => {
    const allowPush = await editNote('Paragraph', 'Ask about parking');
    await pressButton('Search');
    allowPush();
    await advanceTime(60_000);

    await typeQuery('parking');

    expect(queryButton('Outline')).toBeOnTheScreen();
  });

  it('does not correct a word that the server has matched', async () => {
    const serverResult = buildResult('knowledgeItem', item, { excerpt: 'The price is fixed' });
    await editNote('Paragraph', 'Choose a prize', [serverResult]);

    await searchWorkspace('price');

    expect(queryButton(item.title)).toBeOnTheScreen();
    expect(queryButton('Outline')).toBeNull();
  });

  it('drops a match of the previous title', async () => {
    await editNote('Note title', 'Agenda', [buildResult('note', note)]);

    await searchWorkspace('outline');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('lists a match of the text once, under the new title', async () => {
    await editNote('Note title', 'Agenda', [buildResult('note', note, { excerpt: 'First line' })]);

    await searchWorkspace('first');

    expect(screen.getByRole('button', { name: /Agenda|Outline/ })).toHaveAccessibleName('Agenda');
  });
});

describe('after a failed request', () => {
  async function failSearch() {
    const app = await openSearch();
    app.api.scriptReply('POST /search', () => buildProblemResponse(500, 'internal_error'));
    await typeQuery('venue');
    return app;
  }

  it('shows the error and matches cached titles', async () => {
    await failSearch();

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(queryButton(task.title)).toBeOnTheScreen();
  });

  it('searches again on Retry', async () => {
    const { api } = await failSearch();
    api.scriptReply('POST /search', () =>
      Response.json({ results: [buildResult('knowledgeItem', item)] }),
    );

    await pressButton('Retry');

    expect(queryButton(item.title)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function openOfflineSearch(tasks) {
    const app = await openSearch([], tasks);
    await act(() => app.services.connectivity.setOnline(false));
    return app;
  }

  it('says that full search needs a connection and sends no request', async () => {
    const { api } = await openOfflineSearch();

    await typeQuery('deposit');

    expect(screen.getByText(/Full search needs a connection/)).toBeOnTheScreen();
    expect(api.listRequests('POST /search')).toEqual([]);
  });

  it('matches cached titles with every word, in any order and with a typo', async () => {
    await openOfflineSearch();

    await typeQuery('deposet venue');

    expect(queryButton(task.title)).toBeOnTheScreen();
    expect(queryButton(project.title)).toBeNull();
  });

  it('leaves out deleted records', async () => {
    await openOfflineSearch([{ ...task, deletedAt: task.createdAt }]);

    await typeQuery('venue');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('runs the full search on reconnecting', async () => {
    const { api, services } = await openOfflineSearch();
    await typeQuery('deposit');

    await act(() => services.connectivity.setOnline(true));
    await advanceTime();

    expect(api.listRequests('POST /search')).toHaveLength(1);
  });
});
