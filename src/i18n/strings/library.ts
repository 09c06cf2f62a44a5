export const library = {
  en: { title: 'Library' },
  ru: { title: 'Материалы' },
  es: { title: 'Biblioteca' },
};
