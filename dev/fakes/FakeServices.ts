import type { Services } from '../../src/services/Services';
import { FAKE_SERVER_URL } from './FakeApi';
import { FakeClipboard } from './FakeClipboard';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDeviceSettings } from './FakeDeviceSettings';
import { FakeHaptics } from './FakeHaptics';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeStorage } from './FakeStorage';
import { FakeTimePicker } from './FakeTimePicker';

/** One simulated device. Reusing an instance simulates a restart of the app. */
export class FakeServices implements Services {
  readonly defaultServerUrl = FAKE_SERVER_URL;
  readonly storage = new FakeStorage();
  readonly secureStorage = new FakeSecureStorage();
  readonly connectivity = new FakeConnectivity();
  readonly deviceSettings = new FakeDeviceSettings();
  readonly haptics = new FakeHaptics();
  readonly clipboard = new FakeClipboard();
  readonly TimePicker = FakeTimePicker;
}
