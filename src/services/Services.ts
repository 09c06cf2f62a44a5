import type { ComponentType } from 'react';
import type { Clipboard } from './Clipboard';
import type { Connectivity } from './Connectivity';
import type { DeviceSettings } from './DeviceSettings';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { SecureStorage } from './SecureStorage';
import type { TimePickerProps } from './TimePicker';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  /** Empty if the user must enter one. */
  defaultServerUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  deviceSettings: DeviceSettings;
  haptics: Haptics;
  clipboard: Clipboard;
  TimePicker: ComponentType<TimePickerProps>;
}
