// SCAFFOLD
export const library = {
  en: { title: 'Library' },
  ru: { title: 'Library' },
  es: { title: 'Library' },
};
