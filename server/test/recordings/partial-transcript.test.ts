import { beforeEach, describe, expect, it } from 'vitest';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { uploadMedia } from '../support/media.js';
import { createTestRecording, uploadSegment } from '../support/test-recording.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let recording;
beforeEach(async () => {
  recording = await createTestRecording(server, {
    durationsSec: [60],
    hasEnded: false,
    keepAudio: false,
  });
});

/** The model hears each of `texts` at the start of one segment. */
function transcribeUploadedAudio(...texts) {
  for (const text of texts) {
    server.fakes.ai.scriptedTranscriptionReplies.push({ segments: [{ start: 0, end: 5, text }] });
  }
  return recording.retryProcessing({ scope: 'uploaded' });
}

async function endWithSegments(...newSegments) {
  const { audioSegments } = await recording.user.pullRecord('recording', recording.id);
  await recording.updateFields({
    audioSegments: [...audioSegments, ...newSegments],
    hasEnded: true,
  });
}

describe('a recording that its phone has not ended', () => {
  let partialResult;
  beforeEach(async () => {
    partialResult = await transcribeUploadedAudio('I will call.');
  });

  it('is transcribed and summarized on request', () => {
    expect(partialResult).toMatchObject({
      transcript: [{ startSec: 0, text: 'I will call.' }],
      summary: expect.any(String),
      partialTranscriptMediaIds: [expect.any(String)],
    });
  });

  it('keeps its audio although keepAudio is false', () => {
    expect(recording.countStoredFiles()).toBe(1);
  });

  it('returns 409 for a repeated request without new audio', async () => {
    expect((await recording.sendTranscribeRequest({ scope: 'uploaded' })).status).toBe(409);
  });

  it('is complete if the phone ends it without more audio', async () => {
    expect(await recording.updateFields({ hasEnded: true })).toMatchObject({
      state: 'ready',
      partialTranscriptMediaIds: null,
      isAudioDeleted: true,
    });
  });

  describe('after the phone adds a segment', () => {
    beforeEach(async () => {
      await endWithSegments(await uploadSegment(recording.user, 60));
    });

    it('keeps the audio of both segments', async () => {
      await recording.runJobs();

      expect(recording.countStoredFiles()).toBe(2);
    });

    it('appends that segment to the transcript', async () => {
      expect(await transcribeUploadedAudio('I will pay.')).toMatchObject({
        transcript: [
          { startSec: 0, text: 'I will call.' },
          { startSec: 60, text: 'I will pay.' },
        ],
        partialTranscriptMediaIds: null,
      });
    });

    it('keeps the id of an earlier action item', async () => {
      const { actionItems } = await transcribeUploadedAudio('I will pay.');

      expect(actionItems).toMatchObject([partialResult.actionItems[0], { title: 'I will pay' }]);
    });

    it('finds the new text', async () => {
      await transcribeUploadedAudio('Parking is free.');

      expect(await recording.searchText('parking')).toMatchObject([{ entityId: recording.id }]);
    });

    it('charges each minute once', async () => {
      await transcribeUploadedAudio('I will pay.');

      expect((await recording.getUsage()).transcriptionMinutes).toBe(2);
    });

    it('refunds only that segment if it fails', async () => {
      server.fakes.ai.scriptedTranscriptionReplies.push({ status: 500 });

      await transcribeUploadedAudio();

      expect((await recording.getUsage()).transcriptionMinutes).toBe(1);
    });
  });
});

describe('a recording whose second of three segments has no content', () => {
  let pendingMedia;
  beforeEach(async () => {
    pendingMedia = await recording.user.createRecord('/media', { kind: 'audio' });
    await endWithSegments(
      { mediaId: pendingMedia.id, durationSec: 30 },
      await uploadSegment(recording.user, 60),
    );
  });

  it('has timestamps that include the gap', async () => {
    const { transcript } = await transcribeUploadedAudio('First', 'Third');

    expect(transcript.map(line => line.startSec)).toEqual([0, 90]);
  });

  it('fills the gap after the upload', async () => {
    await transcribeUploadedAudio('First', 'Third');
    await uploadMedia(recording.user, { id: pendingMedia.id, content: buildWav(30) });

    const { transcript } = await transcribeUploadedAudio('Second');

    expect(transcript).toEqual([
      { startSec: 0, text: 'First' },
      { startSec: 60, text: 'Second' },
      { startSec: 90, text: 'Third' },
    ]);
  });
});
