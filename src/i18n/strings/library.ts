export const library = {
  en: { title: 'Library' },
  ru: { title: 'Библиотека' },
  es: { title: 'Biblioteca' },
};
