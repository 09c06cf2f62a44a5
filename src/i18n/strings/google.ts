// SCAFFOLD
export const google = { en: { title: 'Google' }, ru: { title: 'Google' }, es: { title: 'Google' } };
