import type { DeviceSettings } from '../../src/services/DeviceSettings';

export class FakeDeviceSettings implements DeviceSettings {
  languageCodes = ['en'];
  timeZone = 'UTC';
  colorScheme: 'light' | 'dark' | null = null;

  getLanguageCodes = (): string[] => this.languageCodes;
  getCountry = (): string => 'GB';
  async isScreenReaderEnabled(): Promise<boolean> {
    return false;
  }

  getTimeZone = (): string => this.timeZone;
  uses24HourClock = (): boolean => true;

  setColorScheme(colorScheme: 'light' | 'dark' | null): void {
    this.colorScheme = colorScheme;
  }
}
