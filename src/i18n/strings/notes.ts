// SCAFFOLD
export const notes = { en: { title: 'Notes' }, ru: { title: 'Notes' }, es: { title: 'Notes' } };
