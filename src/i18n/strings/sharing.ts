// SCAFFOLD
export const sharing = {
  en: { title: 'Sharing' },
  ru: { title: 'Sharing' },
  es: { title: 'Sharing' },
};
