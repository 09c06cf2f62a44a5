import type { ComponentType } from 'react';
import type { AudioPlayer } from './AudioPlayer';
import type { AudioRecorder } from './AudioRecorder';
import type { Clipboard } from './Clipboard';
import type { Connectivity } from './Connectivity';
import type { DeviceSettings } from './DeviceSettings';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { FileTransfer } from './FileTransfer';
import type { GoogleSignIn } from './GoogleSignIn';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PdfViewProps } from './PdfView';
import type { PushService } from './PushService';
import type { SecureStorage } from './SecureStorage';
import type { ShareSheet } from './ShareSheet';
import type { TimePickerProps } from './TimePicker';
import type { VideoViewProps } from './VideoView';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  /** Empty if the user must enter one. */
  defaultServerUrl: string;
  /** The URL prefixes that the system opens with this app. Empty disables deep links. */
  linkPrefixes: string[];
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  deviceSettings: DeviceSettings;
  haptics: Haptics;
  clipboard: Clipboard;
  fileStore: FileStore;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  shareSheet: ShareSheet;
  pushService: PushService;
  googleSignIn: GoogleSignIn;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  TimePicker: ComponentType<TimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  VideoView: ComponentType<VideoViewProps>;
}
