import { AccessibilityInfo, Appearance } from 'react-native';
import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceSettings } from '../DeviceSettings';

export const nativeDeviceSettings: DeviceSettings = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getCountry,
  getTimeZone,
  uses24HourClock,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme ?? 'auto'),
};
