import { act } from '@testing-library/react-native';
import { createRecordingsApi } from './recordingFactories';
import { pressButton, pressControl, renderApp } from './renderApp';

export async function openRecordingList({
  user = { aiConsentCategories: ['audio'] },
  records,
} = {}) {
  const app = await renderApp({ api: createRecordingsApi({ user, records }) });
  await pressControl('tab', 'Library');
  await pressControl('radio', /^Recordings/);
  return app;
}

export async function openRecording(recording, { user, records } = {}) {
  const app = await openRecordingList({ user, records: { recording: [recording], ...records } });
  await pressButton(recording.title);
  return app;
}

export async function openRecorder(options) {
  const { api, services } = await openRecordingList(options);
  await pressButton('Record a meeting');
  const captureAudio = durationSec => act(() => services.audioRecorder.captureAudio(durationSec));
  return { ...services, api, captureAudio };
}

export async function recordOneMinute(options) {
  const recorder = await openRecorder(options);
  await pressButton('Start recording');
  await recorder.captureAudio(60);
  return recorder;
}
