// SCAFFOLD
export const events = { en: { title: 'Events' }, ru: { title: 'Events' }, es: { title: 'Events' } };
