// SCAFFOLD
export const search = { en: { title: 'Search' }, ru: { title: 'Search' }, es: { title: 'Search' } };
