import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { serverUrl as releaseServerUrl } from '../../../app.json';
import type { Services } from '../Services';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { createNativeAudioRecorder } from './nativeAudioRecorder';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeDeviceSettings } from './nativeDeviceSettings';
import { createNativeFilePicker } from './nativeFilePicker';
import { createNativeFileStore } from './nativeFileStore';
import { createNativeFileTransfer } from './nativeFileTransfer';
import { createNativeGoogleSignIn } from './nativeGoogleSignIn';
import { nativeHaptics } from './nativeHaptics';
import { NativePdfView } from './NativePdfView';
import { createNativePushService } from './nativePushService';
import { createNativeSecureStorage } from './nativeSecureStorage';
import { createNativeShareSheet } from './nativeShareSheet';
import { NativeTimePicker } from './NativeTimePicker';
import { NativeVideoView } from './NativeVideoView';
import { refreshTimeZoneOnForeground } from './refreshTimeZoneOnForeground';

// The Android emulator reaches the development machine's loopback interface at 10.0.2.2.
const DEVELOPMENT_SERVER_URL =
  Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export function createNativeServices(): Services {
  refreshTimeZoneOnForeground();
  const storage = createAsyncStorage('daykeel');
  return {
    defaultServerUrl: __DEV__ ? DEVELOPMENT_SERVER_URL : releaseServerUrl,
    linkPrefixes: ['daykeel://'],
    storage,
    secureStorage: createNativeSecureStorage(storage),
    connectivity: createNativeConnectivity(),
    deviceSettings: nativeDeviceSettings,
    haptics: nativeHaptics,
    clipboard: { copyText: text => Clipboard.setString(text) },
    fileStore: createNativeFileStore(),
    filePicker: createNativeFilePicker(),
    fileTransfer: createNativeFileTransfer(),
    shareSheet: createNativeShareSheet(),
    pushService: createNativePushService(),
    googleSignIn: createNativeGoogleSignIn(),
    audioPlayer: createNativeAudioPlayer(),
    audioRecorder: createNativeAudioRecorder(),
    TimePicker: NativeTimePicker,
    PdfView: NativePdfView,
    VideoView: NativeVideoView,
  };
}
