// SCAFFOLD
export function useReminders(): void {}
