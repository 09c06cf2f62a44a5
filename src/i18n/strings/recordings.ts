// SCAFFOLD
export const recordings = {
  en: { title: 'Recordings' },
  ru: { title: 'Recordings' },
  es: { title: 'Recordings' },
};
