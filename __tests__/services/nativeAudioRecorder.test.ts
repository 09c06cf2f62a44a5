import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createNativeAudioRecorder } from '../../src/services/native/nativeAudioRecorder';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('../../src/services/native/startNativeSegment', () => ({
  startNativeSegment: async () => ({ stop: async () => null }),
}));

const ANDROID_SERVICE_TYPE_MICROPHONE = 128;

let recorder, onTaskEnd;
beforeEach(async () => {
  Platform.OS = 'android';
  recorder = createNativeAudioRecorder();
  await recorder.enableBackgroundRecording({ title: 'Recording', channelName: 'Meetings' });
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  onTaskEnd = jest.fn();
  runTask().then(onTaskEnd);
});

it('starts a foreground service of the microphone type', () => {
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [ANDROID_SERVICE_TYPE_MICROPHONE],
  });
});

it('keeps the headless task running during background recording', async () => {
  await jest.advanceTimersByTimeAsync(0);

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('ends the headless task when background recording is disabled', async () => {
  await recorder.disableBackgroundRecording();
  await jest.advanceTimersByTimeAsync(0);

  expect(onTaskEnd).toHaveBeenCalled();
});

it('rejects a second segment while one is active', async () => {
  await recorder.startSegment({});

  await expect(recorder.startSegment({})).rejects.toThrow('Another segment is being recorded');
});
