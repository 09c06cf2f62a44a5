// SCAFFOLD
export function useGoogleCalendarPull(): void {}
