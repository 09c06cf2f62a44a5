import type { Services } from '../../src/services/Services';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakePushService } from '../fakes/FakePushService';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserAudioRecorder } from './browserAudioRecorder';
import { browserConnectivity } from './browserConnectivity';
import { browserDeviceSettings } from './browserDeviceSettings';
import { createBrowserFilePicker } from './browserFilePicker';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserFileTransfer } from './browserFileTransfer';
import { createBrowserGoogleSignIn } from './browserGoogleSignIn';
import { BrowserPdfView } from './BrowserPdfView';
import { createBrowserShareSheet } from './browserShareSheet';
import { browserSecureStorage, browserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';
import { BrowserVideoView } from './BrowserVideoView';

export function createBrowserServices(apiUrl: string): Services {
  return {
    defaultServerUrl: apiUrl,
    linkPrefixes: [],
    storage: browserStorage,
    secureStorage: browserSecureStorage,
    connectivity: browserConnectivity,
    deviceSettings: browserDeviceSettings,
    haptics: new FakeHaptics(),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    fileStore: createBrowserFileStore(),
    filePicker: createBrowserFilePicker(),
    fileTransfer: createBrowserFileTransfer(),
    shareSheet: createBrowserShareSheet(),
    pushService: new FakePushService(),
    googleSignIn: createBrowserGoogleSignIn(),
    audioPlayer: createBrowserAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(),
    TimePicker: BrowserTimePicker,
    PdfView: BrowserPdfView,
    VideoView: BrowserVideoView,
  };
}
