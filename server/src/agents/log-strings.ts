import type { Locale } from '../common/schemas.js';

interface LogStrings {
  formatSearch: (query: string) => string;
  formatRead: (title: string, page: number | null) => string;
  emptyRead: string;
  finish: string;
}

export const LOG_STRINGS: Record<Locale, LogStrings> = {
  en: {
    formatSearch: query => `Searched for “${query}”`,
    formatRead: (title, page) => `Read ${title}${page ? `, page ${page}` : ''}`,
    emptyRead: 'Tried to read text that isn’t available',
    finish: 'Wrote up the result',
  },
  ru: {
    formatSearch: query => `Поиск: «${query}»`,
    formatRead: (title, page) => `Прочитано: ${title}${page ? `, стр. ${page}` : ''}`,
    emptyRead: 'Запрошенный текст недоступен',
    finish: 'Результат подготовлен',
  },
  es: {
    formatSearch: query => `Ha buscado «${query}»`,
    formatRead: (title, page) => `Ha leído ${title}${page ? `, página ${page}` : ''}`,
    emptyRead: 'Ha intentado leer un texto no disponible',
    finish: 'Ha redactado el resultado',
  },
};
