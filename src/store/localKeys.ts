/** Input that exists only on this device. Signing out asks before it removes a draft. */
const DRAFT_KEY_PREFIXES = [
  'agentReplyDraft',
  'agentTaskDraft',
  'captureText',
  'invitationDraft',
  'knowledgeBaseNameDraft',
  'knowledgeLinkDraft',
  'pendingClip',
  'planGoal',
  'planInstruction',
  'taskSteps',
] as const;

/** Caches, view settings, and state that `selectUnsavedWork` counts separately. */
type OtherKeyPrefix =
  | 'activeRecordingId'
  | 'agentResultNote'
  | 'calendarDayCount'
  | 'capturePickedFields'
  | 'captureIgnoredPhrases'
  | 'holidayCountries'
  | 'holidays'
  | 'mcpTokens'
  | 'notificationPermission'
  | 'pendingUploads'
  | 'reviewedNoteVersionIds'
  | 'skippedEntityTypes';

/** The key of a local value: a prefix from one of the two lists above, and an optional suffix such as an id. */
export type LocalKey = `${(typeof DRAFT_KEY_PREFIXES)[number] | OtherKeyPrefix}${string}`;

export function isDraftKey(key: string): boolean {
  return DRAFT_KEY_PREFIXES.some(prefix => key.startsWith(prefix));
}
