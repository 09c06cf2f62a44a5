import { selectRecordings } from '../../src/store/recordings/recordingSelectors';
import { openTestWorkspace, runSync } from '../../test-support/openTestWorkspace';
import { createRecordingsApi } from '../../test-support/recordingFactories';

const OPTIONS = { projectId: null, language: 'en', keepAudio: true };
const SILENCE_LEVEL = 0;
const SPEECH_LEVEL = 0.8;

let api, device, session, audioRecorder;
beforeEach(async () => {
  api = createRecordingsApi();
  device = await openTestWorkspace(api);
  session = device.recordingSession;
  audioRecorder = device.services.audioRecorder;
});

const startRecording = (options = OPTIONS) =>
  session.startRecording(options, { title: 'Recording', channelName: 'Recordings' });

async function recordMinutes(minuteCount) {
  for (let minute = 0; minute < minuteCount; minute++) {
    audioRecorder.captureAudio(60, SILENCE_LEVEL);
    await runSync();
  }
}

const getRecording = ({ store } = device) => selectRecordings(store.getState())[0];
const listDurationsSec = target =>
  getRecording(target).audioSegments.map(segment => segment.durationSec);

/** Stops all writes without the clean-up that `close` runs, and opens the app again. */
async function terminateAndRelaunch() {
  device.syncEngine.stop();
  device.uploadQueue.stop();
  await device.persister.stop();
  return openTestWorkspace(api, device.services);
}

it('keeps 10 minutes if the app is terminated 12 minutes into a foreground recording', async () => {
  device.services.connectivity.setOnline(false);
  await startRecording();
  await recordMinutes(12);

  const relaunchedDevice = await terminateAndRelaunch();

  expect(getRecording(relaunchedDevice).hasEnded).toBe(true);
  expect(listDurationsSec(relaunchedDevice)).toEqual([300, 300]);
});

it("does not end another device's recording at launch", async () => {
  await startRecording();
  await recordMinutes(5);

  const otherDevice = await openTestWorkspace(api);

  expect(getRecording(otherDevice).hasEnded).toBe(false);
});

it('saves the open segment when the workspace closes', async () => {
  await startRecording();
  await recordMinutes(2);

  expect(listDurationsSec(await device.restartApp())).toEqual([120]);
});

it('closes one segment if several progress events pass 5 minutes', async () => {
  const startSegment = jest.spyOn(audioRecorder, 'startSegment');
  await startRecording();

  audioRecorder.captureAudio(300, SILENCE_LEVEL);
  audioRecorder.captureAudio(1, SILENCE_LEVEL);
  await runSync();

  expect(startSegment).toHaveBeenCalledTimes(2);
});

it.each([
  ['at the next pause in speech', SILENCE_LEVEL, 305],
  ['15 s later if speech does not pause', SPEECH_LEVEL, 315],
])('closes a full segment %s', async (_description, inputLevel, expectedDurationSec) => {
  await startRecording();

  for (const [durationSec, level] of [
    [300, SPEECH_LEVEL],
    [5, inputLevel],
    [10, SPEECH_LEVEL],
  ]) {
    audioRecorder.captureAudio(durationSec, level);
    await runSync();
  }

  expect(listDurationsSec()).toEqual([expectedDurationSec]);
});

describe('in the background', () => {
  beforeEach(async () => {
    await startRecording();
    audioRecorder.isAppInBackground = true;
  });

  it('keeps the segment open until the app returns', async () => {
    await recordMinutes(11);

    audioRecorder.isAppInBackground = false;
    await recordMinutes(1);

    expect(listDurationsSec()).toEqual([720]);
  });

  it('pauses at the limit of 6 hours', async () => {
    audioRecorder.captureAudio(21_600);
    await runSync();

    expect(session.stateStore.getState().errorCode).toBe('lengthLimit');
    expect(listDurationsSec()).toEqual([21_600]);
  });

  it('closes segments if the recorder can restart there', async () => {
    audioRecorder.canStartInBackground = true;

    await recordMinutes(11);

    expect(listDurationsSec()).toEqual([300, 300]);
  });
});

it('keeps background recording enabled during a pause', async () => {
  await startRecording();

  await session.pauseRecording();

  expect(audioRecorder.isBackgroundRecordingEnabled).toBe(true);
});

it('disables background recording on Stop', async () => {
  await startRecording();

  await session.stopRecording();

  expect(audioRecorder.isBackgroundRecordingEnabled).toBe(false);
});

it('stays paused if Resume finds the microphone busy', async () => {
  await startRecording();
  await session.pauseRecording();
  audioRecorder.isMicrophoneBusy = true;

  await session.resumeRecording();

  expect(session.stateStore.getState()).toMatchObject({
    status: 'paused',
    errorCode: 'microphoneUnavailable',
  });
});

it('saves the last segment on a second Stop after the device was full', async () => {
  await startRecording();
  await recordMinutes(1);
  device.services.fileStore.isFull = true;
  await session.stopRecording();

  device.services.fileStore.isFull = false;
  await session.stopRecording();

  expect(listDurationsSec()).toEqual([60]);
});

it('lists no recording if nothing was captured', async () => {
  await startRecording();

  await session.stopRecording();

  expect(getRecording()).toBeUndefined();
});

it('keeps the recording if the server rejects its project', async () => {
  api.getRejectionCode = mutation => (mutation.fields.projectId ? 'not_found' : undefined);
  await startRecording({ ...OPTIONS, projectId: 'deleted-project' });

  await recordMinutes(5);

  expect(api.listRecords('recording')).toMatchObject([{ audioSegments: [{ durationSec: 300 }] }]);
});

it('uploads an offline recording after reconnecting', async () => {
  const { connectivity, fileTransfer } = device.services;
  connectivity.setOnline(false);
  await startRecording();
  await recordMinutes(6);
  await session.stopRecording();

  connectivity.setOnline(true);
  await runSync();

  expect(fileTransfer.uploads).toHaveLength(2);
});

describe('the audio on the phone', () => {
  beforeEach(async () => {
    await startRecording({ ...OPTIONS, keepAudio: false });
    await recordMinutes(1);
    await session.stopRecording();
    await runSync();
  });

  it('outlasts the upload and a restart', async () => {
    await device.restartApp();

    expect(device.services.fileStore.urisByKey.size).toBe(1);
  });

  it('is removed once the server has deleted its media', async () => {
    const [media] = api.listRecords('media');

    api.setRecord('media', { ...media, deletedAt: new Date().toISOString() });
    await runSync();

    expect(device.services.fileStore.urisByKey.size).toBe(0);
  });
});
