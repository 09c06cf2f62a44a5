import { describe, expect, it } from 'vitest';
import { AUDIO_CONSENT, createTestRecording } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('a recording of three segments', () => {
  const durationsSec = [30, 30, 30];

  it('specifies its language in all three requests', async () => {
    const recording = await createTestRecording(server, { durationsSec, language: 'ru' });

    await recording.runJobs();

    const languages = server.fakes.ai.transcriptionRequests.map(request => request.language);
    expect(languages).toEqual(['ru', 'ru', 'ru']);
  });

  it('has timestamps from the start of the first segment', async () => {
    const recording = await createTestRecording(server, { durationsSec });

    const { transcript } = await recording.runJobs();

    expect(transcript.map(segment => segment.startSec)).toEqual([
      0, 10, 20, 30, 40, 50, 60, 70, 80,
    ]);
  });

  it('costs its total minutes and one AI request', async () => {
    const recording = await createTestRecording(server, { durationsSec });

    await recording.runJobs();

    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 2, aiRequests: 1 });
  });
});

describe('with keepAudio false, the audio', () => {
  const createRecording = options => createTestRecording(server, { keepAudio: false, ...options });

  it('is deleted after the transcription', async () => {
    const recording = await createRecording();

    expect(await recording.runJobs()).toMatchObject({ state: 'ready', isAudioDeleted: true });
    expect(recording.countStoredFiles()).toBe(0);
  });

  it.each([
    ['transcription_failed', { status: 500 }],
    ['no_speech', { segments: [] }],
  ])('is kept after %s', async (failureReason, reply) => {
    const recording = await createRecording();
    server.fakes.ai.scriptedTranscriptionReplies.push(reply);

    expect(await recording.runJobs()).toMatchObject({ state: 'failed', failureReason });
    expect(recording.countStoredFiles()).toBe(1);
  });

  it('is kept while another record uses its file', async () => {
    const { id, user, runJobs, countStoredFiles } = await createRecording();
    const { audioSegments } = await user.pullRecord('recording', id);
    await user.createRecord('/recordings', { audioSegments });

    await runJobs();

    expect(countStoredFiles()).toBe(1);
  });

  it('is kept and not sent over quota', async () => {
    const recording = await createRecording();
    await recording.addUsage('transcriptionMinutes', 30);

    expect((await recording.runJobs()).failureReason).toBe('transcription_limit_reached');
    expect(recording.countStoredFiles()).toBe(1);
    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });

  it.each([
    ['with AI off', { ...AUDIO_CONSENT, aiEnabled: false }],
    ['without audio consent', { aiConsentCategories: ['tasks'] }],
  ])('is kept and not sent %s', async (_description, userSettings) => {
    const recording = await createRecording({ userSettings });

    expect(await recording.runJobs()).toMatchObject({ state: 'ready', transcript: null });
    expect(recording.countStoredFiles()).toBe(1);
    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });
});

describe('with keepAudio true, the audio', () => {
  it('is kept after the transcription', async () => {
    const recording = await createTestRecording(server);

    await recording.runJobs();

    expect(recording.countStoredFiles()).toBe(1);
  });

  it('is deleted when keepAudio becomes false later', async () => {
    const recording = await createTestRecording(server);
    await recording.runJobs();

    await recording.updateFields({ keepAudio: false });
    await recording.runJobs();

    expect(recording.countStoredFiles()).toBe(0);
  });
});

describe('a queued recording', () => {
  it('is not sent after consent is withdrawn', async () => {
    const recording = await createTestRecording(server);

    await recording.user.http.patch('/account').send({ aiConsentCategories: [] });

    expect(await recording.runJobs()).toMatchObject({ state: 'ready', transcript: null });
    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });

  it('is not sent after it is deleted', async () => {
    const recording = await createTestRecording(server);

    await recording.user.deleteRecord('/recordings', recording.id);
    await recording.runJobs();

    expect(server.fakes.ai.transcriptionRequests).toEqual([]);
  });
});

describe('POST /recordings/:id/transcribe', () => {
  it('returns 403 without consent', async () => {
    const recording = await createTestRecording(server, { userSettings: {} });

    const response = await recording.sendTranscribeRequest();

    expect(response.body).toMatchObject({ status: 403, code: 'ai_consent_required' });
  });

  it('transcribes a recording that was saved without consent', async () => {
    const recording = await createTestRecording(server, { userSettings: {} });
    await recording.user.http.patch('/account').send(AUDIO_CONSENT);

    expect((await recording.retryProcessing()).transcript).toHaveLength(3);
  });

  it('charges the minutes once after a failure in the second segment', async () => {
    const recording = await createTestRecording(server, { durationsSec: [60, 60] });
    server.fakes.ai.scriptedTranscriptionReplies.push({}, { status: 500 });
    await recording.runJobs();

    await recording.retryProcessing();

    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 2, aiRequests: 1 });
  });

  it('transcribes once when it is repeated during processing', async () => {
    const recording = await createTestRecording(server);

    await recording.retryProcessing();

    expect(server.fakes.ai.transcriptionRequests).toHaveLength(1);
  });
});
