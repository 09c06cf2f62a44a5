import { getEventListeners } from 'node:events';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { AiGateway } from '../../src/ai/ai.gateway.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const { signal } = new AbortController();
let user;
beforeEach(async () => {
  user = await server.createUser({ aiConsentCategories: ['audio', 'knowledge'] });
});

describe('transcribeAudio', () => {
  const buildFiles = (...durationsSec) =>
    durationsSec.map(durationSec => new Blob([buildWav(durationSec)]));
  const fileWithoutDuration = new Blob(['unknown container']);

  const transcribeAudio = (files, overrides = {}) =>
    server.app.get(AiGateway).transcribeAudio({
      userId: user.id,
      idempotencyKey: 'recording:1',
      files,
      signal,
      ...overrides,
    });
  const getUsedMinutes = async () =>
    (await user.http.get('/account/usage')).body.transcriptionMinutes;

  it('sends the language with every file', async () => {
    await transcribeAudio(buildFiles(1, 1, 1), { language: 'ru' });

    expect(server.fakes.ai.transcriptionRequests).toEqual(
      Array(3).fill({
        model: 'fake-transcription',
        language: 'ru',
        response_format: 'verbose_json',
        fileName: 'audio.wav',
      }),
    );
  });

  it('offsets timestamps by the duration of the preceding files', async () => {
    server.fakes.ai.scriptedTranscriptionReplies.push(
      { segments: [] },
      { segments: [{ start: 1.5, end: 3, text: 'Hello' }] },
    );

    expect(await transcribeAudio(buildFiles(20, 10))).toEqual({
      durationSec: 30,
      segments: [{ startSec: 21.5, endSec: 23, text: 'Hello' }],
    });
  });

  it.each([
    [[0.5], 1],
    [[60.04], 1],
    [[61], 2],
    [[25, 25, 25], 2],
  ])('charges files of %j seconds as %i minutes', async (durationsSec, expectedMinutes) => {
    await transcribeAudio(buildFiles(...durationsSec));

    expect(await getUsedMinutes()).toBe(expectedMinutes);
  });

  it("charges the server's duration for a file that states none", async () => {
    server.fakes.ai.scriptedTranscriptionReplies.push({ duration: 150 });

    await transcribeAudio([fileWithoutDuration]);

    expect(await getUsedMinutes()).toBe(3);
  });

  it("returns no transcript if the server's duration exceeds the quota", async () => {
    server.fakes.ai.scriptedTranscriptionReplies.push({ duration: 31 * 60 });

    await expect(transcribeAudio([fileWithoutDuration])).rejects.toMatchObject({
      code: 'tier_limit_reached',
    });
    expect(await getUsedMinutes()).toBe(0);
  });

  it('charges once when an attempt never finishes and is repeated', async () => {
    server.fakes.ai.scriptedTranscriptionReplies.push({ waitUntil: new Promise(() => undefined) });
    const controller = new AbortController();
    const stalledAttempt = transcribeAudio(buildFiles(90), { signal: controller.signal });
    await expect.poll(() => server.fakes.ai.transcriptionRequests).toHaveLength(1);

    await transcribeAudio(buildFiles(90));

    expect(await getUsedMinutes()).toBe(2);
    controller.abort();
    await Promise.allSettled([stalledAttempt]);
  });

  it("leaves no listener on the caller's signal", async () => {
    await transcribeAudio(buildFiles(1));

    expect(getEventListeners(signal, 'abort')).toEqual([]);
  });

  it('charges each idempotency key', async () => {
    await transcribeAudio(buildFiles(5));
    await transcribeAudio(buildFiles(5), { idempotencyKey: 'recording:2' });

    expect(await getUsedMinutes()).toBe(2);
  });

  it('refunds the whole recording when one file fails', async () => {
    server.fakes.ai.scriptedTranscriptionReplies.push({}, { status: 429 });

    await expect(transcribeAudio(buildFiles(70, 70))).rejects.toMatchObject({
      code: 'ai_unavailable',
    });
    expect(await getUsedMinutes()).toBe(0);
  });

  it('sends no further file after consent is withdrawn', async () => {
    let sendReply;
    server.fakes.ai.scriptedTranscriptionReplies.push({
      waitUntil: new Promise(resolve => (sendReply = resolve)),
    });
    const transcription = transcribeAudio(buildFiles(1, 1));
    await expect.poll(() => server.fakes.ai.transcriptionRequests).toHaveLength(1);

    await user.http.patch('/account').send({ aiConsentCategories: [] });
    sendReply();

    await expect(transcription).rejects.toMatchObject({ code: 'ai_consent_required' });
    expect(server.fakes.ai.transcriptionRequests).toHaveLength(1);
  });
});

describe('embedTexts', () => {
  const embedTexts = (texts, categories = ['knowledge']) =>
    server.app.get(AiGateway).embedTexts({ userId: user.id, categories, texts, signal });

  it('returns one vector per text', async () => {
    server.fakes.ai.embedText = text => [text.length, 0.5];

    expect(await embedTexts(['a', 'abc'])).toEqual([
      [1, 0.5],
      [3, 0.5],
    ]);
  });

  it("leaves no listener on the caller's signal", async () => {
    await embedTexts(['text']);

    expect(getEventListeners(signal, 'abort')).toEqual([]);
  });

  it('sends at most 16 texts per request', async () => {
    await embedTexts(Array(20).fill('text'));

    expect(server.fakes.ai.embeddingRequests.map(request => request.input.length)).toEqual([16, 4]);
  });

  it('sends nothing for a category without consent', async () => {
    await expect(embedTexts(['text'], ['notes'])).rejects.toMatchObject({
      code: 'ai_consent_required',
    });
    expect(server.fakes.ai.embeddingRequests).toEqual([]);
  });

  it('reports an upstream 401 as ai_unavailable', async () => {
    server.fakes.ai.scriptedEmbeddingReplies.push({ status: 401 });

    await expect(embedTexts(['text'])).rejects.toMatchObject({ code: 'ai_unavailable' });
  });
});
