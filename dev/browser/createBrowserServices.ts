import type { Services } from '../../src/services/Services';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { browserConnectivity } from './browserConnectivity';
import { browserDeviceSettings } from './browserDeviceSettings';
import { browserSecureStorage, browserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';

export function createBrowserServices(apiUrl: string): Services {
  return {
    defaultServerUrl: apiUrl,
    storage: browserStorage,
    secureStorage: browserSecureStorage,
    connectivity: browserConnectivity,
    deviceSettings: browserDeviceSettings,
    haptics: new FakeHaptics(),
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    TimePicker: BrowserTimePicker,
  };
}
