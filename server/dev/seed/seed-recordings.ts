import { randomUUID } from 'node:crypto';
import { Database } from '../../src/database/database.js';
import { RecordingWriter } from '../../src/recordings/recording-writer.js';
import { RecordingsRepository } from '../../src/recordings/recordings.repository.js';
import { buildWav } from '../sample-files/build-wav.js';
import { type DemoMeeting, VENUE_MEETING, VOICE_MEMO_TITLE } from './demo-recordings.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient, SeedText } from './seed-client.js';
import { uploadSeedFile } from './upload-seed-file.js';

const VOICE_MEMO_DURATION_SEC = 42;

export async function seedRecordings({ owner, projectIds }: DemoWorkspace): Promise<void> {
  await seedRecording(owner, VOICE_MEMO_TITLE, VOICE_MEMO_DURATION_SEC, {
    updatedAt: owner.getInstant(-3, '18:20'),
  });
  const meetingId = await seedRecording(owner, VENUE_MEETING.title, VENUE_MEETING.durationSec, {
    projectId: projectIds.workshop,
    updatedAt: owner.getInstant(-1, '11:30'),
  });
  await seedResult(owner, meetingId, VENUE_MEETING);
}

async function seedRecording(
  client: SeedClient,
  titleText: SeedText,
  durationSec: number,
  fields: object,
): Promise<string> {
  const title = client.translateText(titleText);
  const mediaId = await uploadSeedFile(client, `${title}.wav`, buildWav(durationSec));
  return client.createRecord('/recordings', {
    title,
    language: client.session.user.locale,
    audioSegments: [{ mediaId, durationSec }],
    hasEnded: true,
    ...fields,
  });
}

/** The API cannot write a transcript, and the demo account has given no consent to generate one. */
function seedResult(client: SeedClient, recordingId: string, meeting: DemoMeeting): Promise<void> {
  const { app } = client.target;
  const result = {
    summary: client.translateText(meeting.summary),
    actionItems: meeting.actionItems.map(title => ({
      id: randomUUID(),
      title: client.translateText(title),
    })),
    transcript: meeting.transcript.map(([startSec, text]) => ({
      startSec,
      text: client.translateText(text),
    })),
  };
  return app.get(Database).runTransaction(async transaction => {
    const recording = await app.get(RecordingsRepository).lockById(transaction, recordingId);
    if (!recording) {
      throw new Error(`No recording has id ${recordingId}`);
    }
    await app
      .get(RecordingWriter)
      .saveRecording(transaction, { ...recording, ...result }, recording);
  });
}
