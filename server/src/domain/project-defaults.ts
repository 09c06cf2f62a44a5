export const PROJECT_COLORS = ['blue', 'amber', 'green', 'violet', 'red', 'gray'] as const;

export const PROJECT_DEFAULTS = { title: '', goal: null, color: 'blue', status: 'active' } as const;
