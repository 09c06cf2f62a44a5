// SCAFFOLD
export const knowledge = {
  en: { title: 'Knowledge' },
  ru: { title: 'Knowledge' },
  es: { title: 'Knowledge' },
};
