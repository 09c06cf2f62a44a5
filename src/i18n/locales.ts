import type { Locale } from '../api/types';

/** Each language is named in itself, so that its speakers can find it in any interface language. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ru: 'Русский',
  es: 'Español',
};

const LOCALES = Object.keys(LANGUAGE_NAMES) as Locale[];

export const LANGUAGE_OPTIONS = LOCALES.map(locale => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));

export function findSupportedLocale(languageCodes: string[]): Locale {
  return languageCodes.find((code): code is Locale => code in LANGUAGE_NAMES) ?? 'en';
}
