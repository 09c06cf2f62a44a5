export const AGENT_DEFAULTS = { name: '', instructions: '' } as const;

export const MAX_AGENT_REPLY_LENGTH = 2000;

/** The consent that an agent needs to read a knowledge item of each type. */
export const CONSENT_CATEGORIES_BY_ITEM_TYPE = {
  document: ['knowledge'],
  image: ['knowledge'],
  link: ['knowledge'],
  note: ['knowledge', 'notes'],
  audio: ['knowledge', 'audio'],
  video: ['knowledge', 'audio'],
} as const;
