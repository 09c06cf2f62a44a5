/** `[entityType, collectionPath]` of the records that need no field to be created, and are purged after their deletion. */
export const PURGEABLE_COLLECTIONS = [
  ['project', '/projects'],
  ['task', '/tasks'],
  ['note', '/notes'],
  ['event', '/events'],
  ['knowledgeBase', '/knowledge-bases'],
  ['bookingLink', '/booking-links'],
  ['recording', '/recordings'],
  ['agent', '/agents'],
  ['capture', '/captures'],
];
