export interface DeviceSettings {
  /** ISO 639-1 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** An ISO 3166-1 alpha-2 code. */
  getCountry(): string;
  getTimeZone(): string;
  uses24HourClock(): boolean;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Makes the keyboard and system pickers match the app. Null follows the system. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
}
