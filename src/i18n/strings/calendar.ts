// SCAFFOLD
export const calendar = {
  en: { title: 'Calendar' },
  ru: { title: 'Calendar' },
  es: { title: 'Calendar' },
};
