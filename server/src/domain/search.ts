export const SEARCH_ENTITY_TYPES = [
  'knowledgeItem',
  'note',
  'task',
  'project',
  'event',
  'recording',
] as const;

export type SearchEntityType = (typeof SEARCH_ENTITY_TYPES)[number];

export const MAX_SEARCH_QUERY_LENGTH = 500;
export const MAX_SEARCH_RESULTS_PER_TYPE = 25;
