// SCAFFOLD
export const mcp = { en: { title: 'Mcp' }, ru: { title: 'Mcp' }, es: { title: 'Mcp' } };
