import { AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { AudioRecorder, RecordingNotification } from '../AudioRecorder';
import { startNativeSegment } from './startNativeSegment';

const MICROPHONE_PERMISSION =
  Platform.OS === 'android' ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
const CHANNEL_ID = 'recording';

/** Without this service Android records silence in the background. iOS needs only its `audio` background mode. */
async function startForegroundService({
  title,
  channelName,
}: RecordingNotification): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CHANNEL_ID,
    title,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
    },
  });
}

/** Call at start-up: the foreground service's task must be registered outside any component. */
export function createNativeAudioRecorder(): AudioRecorder {
  // Android runs JavaScript timers in the background until this task settles, even after its service has stopped.
  let headlessTask = Promise.resolve();
  let endHeadlessTask: (() => void) | undefined;
  notifee.registerForegroundService(() => headlessTask);
  let hasActiveSegment = false;
  const releaseMicrophone = (): void => {
    hasActiveSegment = false;
  };

  return {
    canStartSegment: () => Platform.OS === 'android' || AppState.currentState === 'active',
    requestPermission: async () => (await request(MICROPHONE_PERMISSION)) === RESULTS.GRANTED,
    openSettings: () => openSettings('application'),

    enableBackgroundRecording(notification) {
      headlessTask = new Promise(resolve => (endHeadlessTask = resolve));
      return startForegroundService(notification);
    },

    async disableBackgroundRecording() {
      await notifee.stopForegroundService();
      endHeadlessTask?.();
    },

    async startSegment(listener) {
      if (hasActiveSegment) {
        throw new Error('Another segment is being recorded');
      }
      hasActiveSegment = true;
      try {
        const segment = await startNativeSegment(listener);
        return { stop: () => segment.stop().finally(releaseMicrophone) };
      } catch (error) {
        releaseMicrophone();
        throw error;
      }
    },
  };
}
