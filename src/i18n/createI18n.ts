import { createInstance, type i18n as I18n } from 'i18next';
import type { Locale } from '../api/types';
import * as strings from './strings';

type Translation = { [Feature in keyof typeof strings]: (typeof strings)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function createI18n(locale: Locale): I18n {
  const translation = Object.fromEntries(
    Object.entries(strings).map(([feature, stringsByLocale]) => [feature, stringsByLocale[locale]]),
  );
  const i18n = createInstance();
  // React Native renders strings as text, so interpolated values need no escaping.
  i18n.init({
    lng: locale,
    resources: { [locale]: { translation } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  i18n.services.formatter?.add('withSpanishArticle', addSpanishArticle);
  return i18n;
}

/** The article of a time is singular only for the first hour: "la 1:30", but "las 2:00". */
function addSpanishArticle(time: string): string {
  return `${/^0?1:/.test(time) ? 'la' : 'las'} ${time}`;
}
