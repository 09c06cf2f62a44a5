import { beforeEach, describe, expect, it } from 'vitest';
import { buildPdf } from '../../dev/sample-files/build-pdf.js';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { createShare } from '../support/shares.js';
import { createTestAgent, listModelInputs, scriptActions } from '../support/test-agent.js';
import { useTestServer } from '../support/test-server.js';

const MARKER = 'ZX4471';
const MARKED_TEXT = `The deposit code is ${MARKER}.`;

const server = useTestServer();
let agent;
let user;
beforeEach(async () => {
  agent = await createTestAgent(server, {
    aiConsentCategories: ['tasks', 'knowledge', 'notes', 'audio'],
  });
  user = agent.user;
});

const getSentText = () => listModelInputs(server).join('\n');
const setConsent = aiConsentCategories =>
  user.http.patch('/account').send({ aiConsentCategories }).expect(200);
const indexDocument = () => agent.base.indexFile('Terms.txt', MARKED_TEXT);
const indexNote = async () => agent.base.getIndexedItem(await agent.base.addNote(MARKED_TEXT));

function indexAudio() {
  server.fakes.ai.scriptedTranscriptionReplies.push({
    segments: [
      { start: 0, end: 4, text: 'Welcome to the hall.' },
      { start: 4, end: 8, text: MARKED_TEXT },
    ],
  });
  return agent.base.indexFile('Visit.wav', buildWav(8));
}

async function replyAndFinish() {
  await agent.sendCommand('reply', { reply: 'The price' });
  return agent.runUntilIdle();
}

describe('citations', () => {
  it('name the page that the run read', async () => {
    const pdf = await buildPdf([
      { heading: 'Rooms', text: 'Six tables.' },
      { heading: 'Payment', text: MARKED_TEXT },
    ]);
    const item = await agent.base.indexFile('Contract.pdf', pdf);
    await agent.runTask();

    const { result } = await replyAndFinish();

    expect(result.citations).toMatchObject([{ entityId: item.id, page: 2 }]);
  });

  it('name the second that the run read', async () => {
    await indexAudio();
    await agent.runTask();

    const { result } = await replyAndFinish();

    expect(result.citations).toMatchObject([{ startSec: 4, excerpt: MARKED_TEXT }]);
  });

  it('accept a reference in brackets', async () => {
    const item = await indexDocument();
    scriptActions(server, ['search', 'deposit'], ['finish', 'Done', { citations: ['[S1]'] }]);

    expect((await agent.runTask()).result.citations).toMatchObject([{ entityId: item.id }]);
  });

  it('omit a source that the run never saw', async () => {
    const item = await indexDocument();
    scriptActions(server, ['finish', 'Done', { citations: ['S1', item.id] }]);

    expect((await agent.runTask()).result.citations).toEqual([]);
  });
});

describe('the scope', () => {
  it("includes a base attached to the task's project", async () => {
    const project = await user.createRecord('/projects');
    await indexDocument();
    await agent.detachBase();
    await agent.attachBase(agent.base.id, 'project', project.id);

    await agent.runTask({ projectId: project.id });

    expect(getSentText()).toContain(MARKER);
  });

  it('returns nothing to a model that asks for an item outside its bases', async () => {
    const item = await indexDocument();
    const otherBase = await user.createRecord('/knowledge-bases');
    await user.updateRecord('/knowledge-items', item.id, { baseId: otherBase.id });
    scriptActions(server, ['read', item.id], ['search', 'deposit'], ['read', 'S1']);

    const run = await agent.runTask();

    expect(run.log[0].text).toBe('Tried to read text that isn’t available');
    expect(getSentText()).not.toContain(MARKER);
  });

  it('excludes a base that another member attached to the shared project', async () => {
    const ownerAgent = await createTestAgent(server);
    const project = await ownerAgent.user.createRecord('/projects');
    await ownerAgent.base.indexFile('Terms.txt', MARKED_TEXT);
    await ownerAgent.attachBase(ownerAgent.base.id, 'project', project.id);
    await createShare(ownerAgent.user, 'project', project, user);

    const run = await agent.runTask({ projectId: project.id });

    expect(run.log.map(entry => entry.type)).toEqual(['search', 'ask']);
    expect(getSentText()).not.toContain(MARKER);
  });

  it('drops earlier sources once their base is detached', async () => {
    await indexDocument();
    await agent.runTask();
    await agent.detachBase();
    server.fakes.ai.resetState();
    scriptActions(server, ['read', 'S1'], ['finish', 'Done', { citations: ['S1'] }]);

    const { result } = await replyAndFinish();

    expect(result.citations).toEqual([]);
    expect(getSentText()).not.toContain(MARKER);
  });
});

describe.each([
  ['knowledge', ['tasks', 'notes', 'audio'], indexDocument],
  ['notes', ['tasks', 'knowledge', 'audio'], indexNote],
  ['audio', ['tasks', 'knowledge', 'notes'], indexAudio],
])('content of category %s', (_category, otherCategories, indexItem) => {
  beforeEach(async () => {
    await indexItem();
  });

  it('is not sent without consent', async () => {
    await setConsent(otherCategories);

    expect(await agent.runTask()).toMatchObject({ state: 'needs_input' });
    expect(getSentText()).not.toContain(MARKER);
  });

  it('is not resent from earlier steps after consent is withdrawn', async () => {
    scriptActions(server, ['search', 'deposit'], ['ask', `Is ${MARKER} current?`]);
    await agent.runTask();
    await agent.sendCommand('reply', { reply: 'Yes' });
    await setConsent(otherCategories);
    server.fakes.ai.resetState();

    await agent.sendCommand('retry');

    expect(await agent.runUntilIdle()).toMatchObject({ state: 'needs_input' });
    expect(getSentText()).not.toContain(MARKER);
  });
});

describe('a long document', () => {
  const buildClauses = label =>
    Array.from({ length: 300 }, (_, index) => `${label} ${index}: гости входят через двор.`).join(
      '\n',
    );
  const getLastRead = inputIndex =>
    JSON.parse(listModelInputs(server)[inputIndex])
      .history.at(-1)
      .sources.map(source => source.text)
      .join('');

  let item;
  beforeEach(async () => {
    item = await agent.base.indexFile(
      'Terms.txt',
      [buildClauses('Пункт'), MARKED_TEXT, buildClauses('Статья')].join('\n'),
    );
  });

  it('is read at the passage that the search found', async () => {
    await agent.runTask();

    expect(getLastRead(2)).toContain(MARKER);
  });

  it('is read on from the end of the previous read', async () => {
    scriptActions(server, ['search', MARKER], ['read', 'S1'], ['read', 'S2']);

    await agent.runTask();

    expect(item.text).toContain(getLastRead(2) + getLastRead(3));
    expect(getLastRead(3)).toContain('Статья');
  });

  it('leaves room for the reply in a history that exceeds the context', async () => {
    scriptActions(
      server,
      ['ask', 'What matters?'],
      ['search', 'гости'],
      ...Array(10).fill(['read', 'S1']),
      ['finish', 'Done'],
    );
    await agent.runTask();

    expect(await replyAndFinish()).toMatchObject({ state: 'done' });
    expect(listModelInputs(server).at(-1)).toContain('The price');
  });
});
