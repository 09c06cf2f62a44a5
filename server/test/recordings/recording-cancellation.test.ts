import { describe, expect, it } from 'vitest';
import { holdReply } from '../support/model-replies.js';
import { createTestRecording } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Calls `interruptJob` while the model holds a request, and resolves once all jobs have ended. */
async function runWithInterruption(scriptedReplies, interruptJob) {
  const recording = await createTestRecording(server, { keepAudio: false });
  const { waitForRequest, releaseReply } = holdReply(scriptedReplies);
  const pendingResult = recording.runJobs();
  await waitForRequest();
  await interruptJob(recording, releaseReply);
  return { recording, result: await pendingResult };
}

const cancelProcessing = recording => recording.cancelProcessing();

async function cancelAndRestart(recording, releaseReply) {
  await recording.cancelProcessing();
  await recording.sendTranscribeRequest().expect(200);
  releaseReply();
}

describe.each([
  ['while the model never answers', cancelProcessing],
  [
    'just before the model answers',
    (recording, releaseReply) => recording.cancelProcessing().then(releaseReply),
  ],
  ['by deleting the recording', ({ user, id }) => user.deleteRecord('/recordings', id)],
])('cancelling a transcription %s', (_description, interruptJob) => {
  const cancelTranscription = () =>
    runWithInterruption(server.fakes.ai.scriptedTranscriptionReplies, interruptJob);

  it('saves no transcript', async () => {
    const { result } = await cancelTranscription();

    expect(result).toMatchObject({ state: 'ready', failureReason: null, transcript: null });
  });

  it('keeps the audio although keepAudio is false', async () => {
    const { recording } = await cancelTranscription();

    expect(recording.countStoredFiles()).toBe(1);
  });

  it('refunds the minutes', async () => {
    const { recording } = await cancelTranscription();

    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 0, aiRequests: 0 });
  });
});

describe('cancelling a summary', () => {
  const cancelSummary = () =>
    runWithInterruption(server.fakes.ai.scriptedChatReplies, cancelProcessing);

  it('keeps the transcript', async () => {
    const { result } = await cancelSummary();

    expect(result).toMatchObject({ state: 'ready', summary: null, transcript: [{}, {}, {}] });
  });

  it('refunds only the AI request', async () => {
    const { recording } = await cancelSummary();

    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 1, aiRequests: 0 });
  });
});

describe.each([
  ['transcription', 'scriptedTranscriptionReplies'],
  ['summary', 'scriptedChatReplies'],
])('restarting at once after cancelling the %s', (_step, repliesName) => {
  const restartProcessing = () =>
    runWithInterruption(server.fakes.ai[repliesName], cancelAndRestart);

  it('ends with a transcript and a summary', async () => {
    const { result } = await restartProcessing();

    expect(result).toMatchObject({ transcript: [{}, {}, {}], summary: expect.any(String) });
  });

  it('charges each step once', async () => {
    const { recording } = await restartProcessing();

    expect(await recording.getUsage()).toMatchObject({ transcriptionMinutes: 1, aiRequests: 1 });
  });
});

it('sends no audio after a queued recording is cancelled', async () => {
  const recording = await createTestRecording(server);

  await recording.cancelProcessing();
  await recording.runJobs();

  expect(server.fakes.ai.transcriptionRequests).toEqual([]);
});

it('keeps the result if Cancel arrives after the processing has ended', async () => {
  const recording = await createTestRecording(server);
  await recording.runJobs();

  const response = await recording.cancelProcessing();

  expect(response.body).toMatchObject({ state: 'ready', summary: expect.any(String) });
});
