import type { Services } from '../../src/services/Services';
import { FAKE_SERVER_URL } from './FakeApi';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeClipboard } from './FakeClipboard';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDeviceSettings } from './FakeDeviceSettings';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeGoogleSignIn } from './FakeGoogleSignIn';
import { FakeHaptics } from './FakeHaptics';
import { FakePdfView } from './FakePdfView';
import { FakePushService } from './FakePushService';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeStorage } from './FakeStorage';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeVideoView } from './FakeVideoView';

/** One simulated device. Reusing an instance simulates a restart of the app. */
export class FakeServices implements Services {
  readonly defaultServerUrl = FAKE_SERVER_URL;
  readonly linkPrefixes: string[] = [];
  readonly storage = new FakeStorage();
  readonly secureStorage = new FakeSecureStorage();
  readonly connectivity = new FakeConnectivity();
  readonly deviceSettings = new FakeDeviceSettings();
  readonly haptics = new FakeHaptics();
  readonly clipboard = new FakeClipboard();
  readonly fileStore = new FakeFileStore();
  readonly filePicker = new FakeFilePicker();
  readonly fileTransfer = new FakeFileTransfer();
  readonly shareSheet = new FakeShareSheet();
  readonly pushService = new FakePushService();
  readonly googleSignIn = new FakeGoogleSignIn();
  readonly audioPlayer = new FakeAudioPlayer();
  readonly audioRecorder = new FakeAudioRecorder();
  readonly TimePicker = FakeTimePicker;
  readonly PdfView = FakePdfView;
  readonly VideoView = FakeVideoView;
}
