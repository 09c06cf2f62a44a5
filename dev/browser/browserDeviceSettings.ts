import type { DeviceSettings } from '../../src/services/DeviceSettings';

const getFormatOptions = (): Intl.ResolvedDateTimeFormatOptions =>
  new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

export const browserDeviceSettings: DeviceSettings = {
  getLanguageCodes: () => navigator.languages.map(languageTag => languageTag.slice(0, 2)),
  getCountry: () => new Intl.Locale(getFormatOptions().locale).maximize().region ?? 'US',
  isScreenReaderEnabled: async () => false,
  getTimeZone: () => getFormatOptions().timeZone,
  uses24HourClock: () => !getFormatOptions().hour12,
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
  },
};
