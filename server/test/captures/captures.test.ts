import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { useTestServer } from '../support/test-server.js';
import { buildMutation } from '../support/test-user.js';

const server = useTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser({ aiConsentCategories: ['tasks', 'audio'] });
});

const DRAFT_FIELDS = {
  type: 'task',
  title: 'Call the bank',
  notes: null,
  dueDate: null,
  dueTime: null,
  repeatRule: null,
  estimateMin: null,
  priority: 0,
};

describe('POST /ai/capture', () => {
  const requestDrafts = text => user.http.post('/ai/capture').send({ text });
  const scriptDraft = fields =>
    server.fakes.ai.scriptedChatReplies.push({
      content: { drafts: [{ ...DRAFT_FIELDS, project: null, ...fields }] },
    });

  it.each([
    [
      'en',
      'call the bank tomorrow, lunch on Friday at 1pm and note the budget',
      ['Call the bank', 'Lunch', 'The budget'],
    ],
    [
      'ru',
      'позвонить в банк завтра, обед в пятницу в 13:00 и записать бюджет',
      ['Позвонить в банк', 'Обед', 'Бюджет'],
    ],
    [
      'es',
      'llamar al banco mañana, comida el viernes a las 13:00 y anotar el presupuesto',
      ['Llamar al banco', 'Comida', 'El presupuesto'],
    ],
  ])('returns a draft for each item of %s text', async (locale, text, [task, event, note]) => {
    await user.http.patch('/account').send({ locale });

    const { body } = await requestDrafts(text);

    expect(body.drafts).toMatchObject([
      { type: 'task', title: task },
      { type: 'event', title: event, dueTime: '13:00' },
      { type: 'note', title: note },
    ]);
  });

  it('creates no record', async () => {
    await requestDrafts('call the bank and note the budget').expect(200);

    const { changes } = await user.pullChanges();
    expect(changes.map(change => change.entityType).sort()).toEqual(['usage', 'user']);
  });

  it('resolves the project that the model names', async () => {
    const project = await user.createRecord('/projects', { title: 'Studio move' });
    scriptDraft({ project: 'studio move' });

    expect((await requestDrafts('text')).body.drafts[0].projectId).toBe(project.id);
  });

  it('gives a date to a draft with only a time', async () => {
    scriptDraft({ dueTime: '17:00' });

    expect((await requestDrafts('text')).body.drafts[0].dueDate).toMatch(/^\d{4}-/);
  });

  it('dates a repeating draft on its first occurrence', async () => {
    scriptDraft({ repeatRule: 'monthly:15' });

    expect((await requestDrafts('text')).body.drafts[0].dueDate).toMatch(/-15$/);
  });

  it('sends nothing without consent', async () => {
    await user.http.patch('/account').send({ aiConsentCategories: [] });

    expect((await requestDrafts('text')).body.code).toBe('ai_consent_required');
    expect(server.fakes.ai.chatRequests).toEqual([]);
  });

  it('returns 400 for blank text', async () => {
    expect((await requestDrafts('  ')).status).toBe(400);
  });
});

describe('POST /ai/transcription', () => {
  const sendAudio = (audio = buildWav(3), fields = {}) =>
    user.http.post('/ai/transcription').field(fields).attach('file', audio, 'audio.wav');
  const getUsage = async () => (await user.http.get('/account/usage')).body;

  it('returns the text in the requested language', async () => {
    const { body } = await sendAudio(buildWav(3), { language: 'es' });

    expect(body.text).toContain('Podemos devolver el depósito');
  });

  it('charges minutes and stores no audio', async () => {
    await sendAudio().expect(200);

    expect(await getUsage()).toMatchObject({ transcriptionMinutes: 1, aiRequests: 0 });
    expect(await user.listRecords('/media')).toEqual([]);
  });

  it('charges nothing when the model fails', async () => {
    server.fakes.ai.scriptedTranscriptionReplies.push({ status: 500 });

    expect((await sendAudio()).body.code).toBe('ai_unavailable');
    expect((await getUsage()).transcriptionMinutes).toBe(0);
  });

  it('sends nothing without consent for audio', async () => {
    await user.http.patch('/account').send({ aiConsentCategories: ['tasks'] });

    expect((await sendAudio()).body.code).toBe('ai_consent_required');
    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });

  it.each([
    ['a JSON body', () => user.http.post('/ai/transcription').send({}), 'validation_failed'],
    ['an empty file', () => sendAudio(Buffer.alloc(0)), 'validation_failed'],
    [
      'an invalid language',
      () => sendAudio(buildWav(1), { language: 'Spanish' }),
      'validation_failed',
    ],
    ['a file over 25 MB', () => sendAudio(Buffer.alloc(26 * 1024 * 1024)), 'file_too_large'],
  ])('rejects %s', async (_name, sendRequest, expectedCode) => {
    expect((await sendRequest()).body.code).toBe(expectedCode);
  });
});

describe('a capture record', () => {
  async function pushCapture(fields, overrides) {
    const id = randomUUID();
    await user.pushMutations(buildMutation('capture', id, fields, overrides));
    return id;
  }

  it('syncs with its drafts', async () => {
    const drafts = [{ ...DRAFT_FIELDS, id: randomUUID(), projectId: null }];

    const id = await pushCapture({ input: 'call the bank', drafts });

    expect(await user.pullRecord('capture', id)).toMatchObject({
      input: 'call the bank',
      drafts,
      state: 'draft',
    });
  });

  it('is created and listed through REST', async () => {
    await user.createRecord('/captures', { input: 'call the bank' });

    expect(await user.listRecords('/captures')).toMatchObject([{ input: 'call the bank' }]);
  });

  it('is not writable by another user', async () => {
    const id = await pushCapture({ input: 'private' });
    const otherUser = await server.createUser();

    await otherUser.pushMutations(buildMutation('capture', id, { input: 'overwritten' }));

    expect((await user.pullRecord('capture', id)).input).toBe('private');
  });

  it.each([
    ['saved', true],
    ['discarded', true],
    ['draft', false],
  ])('in state %s is purged after the retention period: %s', async (state, isPurged) => {
    const id = await pushCapture({ state }, { updatedAt: '2020-01-01T00:00:00.000Z' });

    await server.runScheduledJob('purge_deleted_records');

    expect((await user.pullRecord('capture', id)) == null).toBe(isPurged);
  });
});
