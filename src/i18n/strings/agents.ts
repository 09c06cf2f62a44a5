// SCAFFOLD
export const agents = { en: { title: 'Agents' }, ru: { title: 'Agents' }, es: { title: 'Agents' } };
