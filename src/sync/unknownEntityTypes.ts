import { ENTITY_TYPES } from '../../server/src/domain/entity-types';
import type { Schemas } from '../api/types';
import { type LocalValue, selectLocalValue, setLocalValue } from '../store/localValues';
import type { WorkspaceStore } from '../store/workspaceStore';

type Change = Schemas['Change'];

const SKIPPED_ENTITY_TYPES: LocalValue<string[]> = { key: 'skippedEntityTypes', defaultValue: [] };
const KNOWN_ENTITY_TYPES = new Set<string>(ENTITY_TYPES);

/** A server can be newer than the app. Returns the changes that the app can store, and records the types of the others. */
export function skipUnknownEntityTypes(store: WorkspaceStore, changes: Change[]): Change[] {
  const unknownTypes = changes
    .map(change => change.entityType)
    .filter(entityType => !KNOWN_ENTITY_TYPES.has(entityType));
  if (unknownTypes.length === 0) {
    return changes;
  }
  const skippedTypes = selectLocalValue(store.getState(), SKIPPED_ENTITY_TYPES);
  setLocalValue(store, SKIPPED_ENTITY_TYPES, [...new Set([...skippedTypes, ...unknownTypes])]);
  return changes.filter(change => KNOWN_ENTITY_TYPES.has(change.entityType));
}

/** Drops the cursor if an earlier release of the app skipped records that this one can store. */
export function refetchSkippedEntityTypes(store: WorkspaceStore): void {
  const skippedTypes = selectLocalValue(store.getState(), SKIPPED_ENTITY_TYPES);
  if (skippedTypes.some(entityType => KNOWN_ENTITY_TYPES.has(entityType))) {
    store.setState({ cursor: null });
    setLocalValue(store, SKIPPED_ENTITY_TYPES, SKIPPED_ENTITY_TYPES.defaultValue);
  }
}
