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

export function isSupportedLocale(languageCode: string): languageCode is Locale {
  return languageCode in LANGUAGE_NAMES;
}

export function findSupportedLocale(languageCodes: string[]): Locale {
  return languageCodes.find(isSupportedLocale) ?? 'en';
}
