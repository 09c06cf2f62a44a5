import { RECORDING_DEFAULTS, RECORDING_RESULT_DEFAULTS } from '../server/src/domain/recordings';
import { createFakeApi } from './createFakeApi';
import { buildRecord } from './factories';

/** Uploaded, in two segments of 300 and 120 s, without a transcript. */
export function buildRecording(overrides = {}) {
  return buildRecord({
    ...RECORDING_DEFAULTS,
    ...RECORDING_RESULT_DEFAULTS,
    title: 'Site visit',
    audioSegments: [
      { mediaId: 'first-segment', durationSec: 300 },
      { mediaId: 'second-segment', durationSec: 120 },
    ],
    hasEnded: true,
    state: 'ready',
    ...overrides,
  });
}

export function buildSummarizedRecording(overrides = {}) {
  return buildRecording({
    transcript: [
      { startSec: 0, text: 'Welcome.' },
      { startSec: 310, text: 'The deposit is 600.' },
    ],
    summary: 'The hall is free.',
    actionItems: [{ id: '00000000-0000-4000-8000-0000000000a1', title: 'Send the deposit' }],
    ...overrides,
  });
}

/** A FakeApi that gives new recordings their server-only fields and signs the URLs of both segments. */
export function createRecordingsApi(options) {
  const api = createFakeApi(options);
  api.serverFieldDefaults.recording = RECORDING_RESULT_DEFAULTS;
  for (const mediaId of ['first-segment', 'second-segment']) {
    api.scriptReply(`GET /media/${mediaId}/url`, () => Response.json({ url: `/media/${mediaId}` }));
  }
  return api;
}
