import type { ConsentCategory } from '../account/account.dto.js';
import type { SearchEntityType } from '../domain/search.js';
import { IS_NOTE_LIVE } from '../notes/notes.repository.js';
import { IS_TASK_LIVE } from '../tasks/tasks.repository.js';

/** What one search may return. */
export interface SearchScope {
  userId: string;
  /** The user, and everyone who shares something with them. */
  ownerIds: string[];
  sharedProjectIds: string[];
  sharedNoteIds: string[];
  /** The items of the searched bases, or null for the whole workspace. */
  baseItemIds: string[] | null;
  /** True if the results will be sent to a model. */
  requiresConsent: boolean;
}

/** A searchable table, with SQL conditions on its rows. */
interface SearchSource {
  table: string;
  isLive: string;
  isReadable: string;
  /** The row's text may be sent to a model. */
  hasConsent: string;
}

/** The first six parameters of a query that uses IS_IN_SCOPE. */
export function listScopeParameters(scope: SearchScope): unknown[] {
  return [
    scope.userId,
    scope.ownerIds,
    scope.sharedProjectIds,
    scope.sharedNoteIds,
    scope.baseItemIds,
    scope.requiresConsent,
  ];
}

const USER_ID = '$1::uuid';
const OWNER_IDS = '$2::uuid[]';
const SHARED_PROJECT_IDS = '$3::uuid[]';
const SHARED_NOTE_IDS = '$4::uuid[]';
const BASE_ITEM_IDS = '$5::uuid[]';
const REQUIRES_CONSENT = '$6::boolean';

function buildConsentCondition(table: string, category: ConsentCategory): string {
  return `(SELECT ai_enabled AND '${category}' = ANY(ai_consent_categories) FROM users WHERE users.id = ${table}.owner_id)`;
}

export const SEARCH_SOURCES: Record<SearchEntityType, SearchSource> = {
  knowledgeItem: {
    table: 'knowledge_items',
    isLive: `deleted_at IS NULL
      AND (SELECT base.deleted_at IS NULL FROM knowledge_bases AS base WHERE base.id = base_id)
      AND (note_id IS NULL OR (SELECT ${IS_NOTE_LIVE} FROM notes WHERE notes.id = knowledge_items.note_id))`,
    // A workspace search returns the note itself instead of the items that refer to it.
    isReadable: `owner_id = ${USER_ID} AND (note_id IS NULL OR ${BASE_ITEM_IDS} IS NOT NULL)`,
    hasConsent: `${buildConsentCondition('knowledge_items', 'knowledge')} AND CASE
      WHEN type = 'note' THEN ${buildConsentCondition('knowledge_items', 'notes')}
      WHEN type IN ('audio', 'video') THEN ${buildConsentCondition('knowledge_items', 'audio')}
      ELSE true END`,
  },
  note: {
    table: 'notes',
    isLive: IS_NOTE_LIVE,
    isReadable: `notes.owner_id = ${USER_ID} OR notes.project_id = ANY(${SHARED_PROJECT_IDS}) OR notes.id = ANY(${SHARED_NOTE_IDS})`,
    hasConsent: buildConsentCondition('notes', 'notes'),
  },
  task: {
    table: 'tasks',
    isLive: IS_TASK_LIVE,
    isReadable: `owner_id = ${USER_ID} OR project_id = ANY(${SHARED_PROJECT_IDS})`,
    hasConsent: buildConsentCondition('tasks', 'tasks'),
  },
  project: {
    table: 'projects',
    isLive: 'deleted_at IS NULL',
    isReadable: `owner_id = ${USER_ID} OR id = ANY(${SHARED_PROJECT_IDS})`,
    hasConsent: buildConsentCondition('projects', 'tasks'),
  },
  event: {
    table: 'events',
    isLive: 'deleted_at IS NULL',
    isReadable: `owner_id = ${USER_ID}`,
    hasConsent: buildConsentCondition('events', 'calendar'),
  },
  recording: {
    table: 'recordings',
    isLive: 'deleted_at IS NULL',
    isReadable: `owner_id = ${USER_ID}`,
    hasConsent: buildConsentCondition('recordings', 'audio'),
  },
};

/** Evaluates a condition on the entity of the row with the alias `chunk`. It is false if the entity is gone. */
function checkEntity(getCondition: (source: SearchSource) => string): string {
  const branches = Object.entries(SEARCH_SOURCES).map(
    ([entityType, source]) =>
      `WHEN '${entityType}' THEN (
         SELECT ${getCondition(source)} FROM ${source.table} WHERE id = chunk.entity_id AND owner_id = chunk.owner_id)`,
  );
  return `(CASE chunk.entity_type ${branches.join(' ')} END IS TRUE)`;
}

export const IS_ENTITY_LIVE = checkEntity(source => source.isLive);
export const HAS_ENTITY_CONSENT = checkEntity(source => source.hasConsent);

/** The part of IS_IN_SCOPE that an index can serve. */
export const MAY_BE_IN_SCOPE = `chunk.owner_id = ANY(${OWNER_IDS})
  AND (${BASE_ITEM_IDS} IS NULL OR (chunk.entity_type = 'knowledgeItem' AND chunk.entity_id = ANY(${BASE_ITEM_IDS})))`;

/** SQL condition on `chunk`. It reads the entity's own row, so a deletion, move or revoked share applies at once. */
export const IS_IN_SCOPE = `${MAY_BE_IN_SCOPE} AND ${checkEntity(
  ({ isLive, isReadable, hasConsent }) =>
    `(${isReadable}) AND (${isLive}) AND (NOT ${REQUIRES_CONSENT} OR (${hasConsent}))`,
)}`;
