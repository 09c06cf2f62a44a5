import { describe, expect, it, vi } from 'vitest';
import { RecordingProcessor } from '../../src/recordings/recording-processor.js';
import { AUDIO_CONSENT, createTestRecording } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ AI_CONTEXT_TOKENS: '4096' });

const listSentLines = () =>
  server.fakes.ai.chatRequests.flatMap(request => JSON.parse(request.messages[1].content).lines);

describe('a summary', () => {
  const content = {
    title: 'Venue',
    summary: 'The hall is free.',
    actionItems: ['Pay the deposit'],
  };

  it('is saved with its action items and names an untitled recording', async () => {
    const recording = await createTestRecording(server);
    server.fakes.ai.scriptedChatReplies.push({ content });

    expect(await recording.runJobs()).toMatchObject({
      state: 'ready',
      title: 'Venue',
      summary: 'The hall is free.',
      actionItems: [{ id: expect.any(String), title: 'Pay the deposit' }],
    });
  });

  it("keeps the user's title", async () => {
    const recording = await createTestRecording(server, { title: 'Site visit' });
    server.fakes.ai.scriptedChatReplies.push({ content });

    expect((await recording.runJobs()).title).toBe('Site visit');
  });

  it('creates no task', async () => {
    const recording = await createTestRecording(server);

    await recording.runJobs();

    expect(await recording.user.listRecords('/tasks')).toEqual([]);
  });

  it("is requested in the user's language", async () => {
    const userSettings = { ...AUDIO_CONSENT, locale: 'es' };
    const recording = await createTestRecording(server, { userSettings, language: 'en' });

    await recording.runJobs();

    expect(server.fakes.ai.chatRequests[0].messages[0].content).toContain('in Spanish');
  });
});

describe('a failed summary', () => {
  async function createFailedRecording() {
    const recording = await createTestRecording(server, { keepAudio: false });
    server.fakes.ai.scriptedChatReplies.push({ content: '' }, { content: '' });
    await recording.runJobs();
    return recording;
  }

  it('keeps the transcript', async () => {
    const recording = await createFailedRecording();

    const { failureReason, transcript } = await recording.runJobs();

    expect(failureReason).toBe('summary_failed');
    expect(transcript).toHaveLength(3);
  });

  it('is refunded', async () => {
    const recording = await createFailedRecording();

    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 1, aiRequests: 0 });
  });

  it('is retried without another transcription', async () => {
    const recording = await createFailedRecording();

    expect((await recording.retryProcessing()).state).toBe('ready');
    expect(server.fakes.ai.transcriptionRequests).toHaveLength(1);
    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 1, aiRequests: 1 });
  });
});

it('sends no transcript to the model at the AI request limit', async () => {
  const recording = await createTestRecording(server);
  await recording.addUsage('aiRequests', 50);

  expect((await recording.runJobs()).failureReason).toBe('summary_limit_reached');
  expect(server.fakes.ai.chatRequests).toEqual([]);
});

it('charges one AI request when the worker stops during the summary', async () => {
  const recording = await createTestRecording(server);
  server.fakes.ai.scriptedChatReplies.push({ waitUntil: new Promise(() => {}) });
  const worker = new AbortController();
  const firstAttempt = server.app
    .get(RecordingProcessor)
    .processRecording(
      { recordingId: recording.id },
      { signal: worker.signal, isLastAttempt: false },
    );
  await vi.waitUntil(() => server.fakes.ai.chatRequests.length > 0, { timeout: 20_000 });
  worker.abort();
  await Promise.allSettled([firstAttempt]);

  expect((await recording.runJobs()).state).toBe('ready');
  expect((await recording.getUsage()).aiRequests).toBe(1);
});

describe('a transcript that exceeds the context', () => {
  const sentences = Array.from({ length: 1500 }, (_, index) => `Обсудили пункт номер ${index}.`);

  async function createLongRecording(texts) {
    const recording = await createTestRecording(server);
    const segments = texts.map(text => ({ start: 0, end: 1, text }));
    server.fakes.ai.scriptedTranscriptionReplies.push({ segments });
    return recording;
  }

  it.each([
    ['many segments', sentences],
    ['one segment', [sentences.join(' ')]],
  ])('is sent in full if it has %s', async (_description, texts) => {
    const recording = await createLongRecording(texts);

    expect((await recording.runJobs()).state).toBe('ready');
    expect(listSentLines().join(' ')).toContain(sentences.join(' '));
  });

  it('keeps the action items of the first and the last part', async () => {
    const recording = await createLongRecording(['I will call.', ...sentences, 'I will pay.']);

    const { actionItems } = await recording.runJobs();

    expect(actionItems.map(item => item.title)).toEqual(['I will call', 'I will pay']);
  });

  it('costs one AI request', async () => {
    const recording = await createLongRecording(sentences);

    await recording.runJobs();

    expect((await recording.getUsage()).aiRequests).toBe(1);
  });
});
