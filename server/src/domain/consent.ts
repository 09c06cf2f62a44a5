export const CONSENT_CATEGORIES = ['tasks', 'calendar', 'notes', 'knowledge', 'audio'] as const;
