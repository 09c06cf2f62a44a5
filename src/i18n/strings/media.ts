// SCAFFOLD
export const media = { en: { title: 'Media' }, ru: { title: 'Media' }, es: { title: 'Media' } };
