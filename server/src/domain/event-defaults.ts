export const EVENT_DEFAULTS = {
  projectId: null,
  title: '',
  isBusy: true,
  reminderMin: null,
  location: null,
  notes: null,
  source: 'local',
  externalId: null,
  isReadOnly: false,
} as const;

export const DEFAULT_EVENT_DURATION_MIN = 60;
