/** Every kind of record that syncs to devices. */
export const ENTITY_TYPES = [
  'user',
  'usage',
  'project',
  'task',
  'share',
  'media',
  'note',
  'noteVersion',
  'event',
  'googleConnection',
  'knowledgeBase',
  'knowledgeItem',
  'itemLink',
  'knowledgeAttachment',
  'bookingLink',
  'booking',
  'capture',
  'recording',
  'dailyPlan',
  'agent',
  'agentRun',
] as const;

export type EntityType = (typeof ENTITY_TYPES)[number];
