import { ENTITY_TYPES } from '../../server/src/domain/entity-types';
import type { Capabilities } from '../api/types';
import { isDraftKey } from '../store/localKeys';
import { type EntityRecord, TablesDraft } from '../store/records';
import {
  createEmptyPersistedState,
  type PendingMutation,
  type PersistedState,
  type RejectedChange,
} from '../store/workspaceStore';
import { getShardId } from './recordShards';
import type { WorkspaceStorage } from './WorkspaceStorage';

/** Reads the keys that StatePersister writes. A corrupt entry never prevents the others from loading. */
export async function loadPersistedState(storage: WorkspaceStorage): Promise<PersistedState> {
  const collections = new Map<string, Map<string, unknown>>();
  const corruptEntries: [key: string, json: string][] = [];
  for (const [key, json] of await storage.readEntries()) {
    const [name, id] = splitKey(key);
    const value = parseEntry(name, id, json);
    if (value === undefined) {
      corruptEntries.push([key, json]);
    } else {
      collections.set(name, (collections.get(name) ?? new Map()).set(id, value));
    }
  }
  const state = buildState(collections);
  return corruptEntries.length === 0
    ? state
    : recoverFromCorruption(storage, state, corruptEntries);
}

function splitKey(key: string): [collectionName: string, id: string] {
  const separatorIndex = key.indexOf(':');
  return [key.slice(0, separatorIndex), key.slice(separatorIndex + 1)];
}

/** Returns undefined for text that is not JSON, and for a value that does not belong under its key. */
function parseEntry(collectionName: string, id: string, json: string): unknown {
  try {
    const value = JSON.parse(json);
    const entityType = ENTITY_TYPES.find(type => type === collectionName);
    if (entityType) {
      return value.every((record: EntityRecord) => getShardId(entityType, record.id) === id)
        ? value
        : undefined;
    }
    const hasId = collectionName !== 'meta' && collectionName !== 'local';
    return !hasId || (value.mutation ?? value).id === id ? value : undefined;
  } catch {
    return undefined;
  }
}

function buildState(collections: Map<string, Map<string, unknown>>): PersistedState {
  const listValues = <Value>(name: string): Value[] =>
    [...(collections.get(name)?.values() ?? [])] as Value[];
  const draft = new TablesDraft(createEmptyPersistedState().confirmedRecords);
  for (const entityType of ENTITY_TYPES) {
    listValues<EntityRecord[]>(entityType)
      .flat()
      .forEach(record => draft.setRecord(entityType, record.id, record));
  }
  const meta = collections.get('meta');
  return {
    confirmedRecords: draft.tables,
    pendingMutations: listValues<PendingMutation>('mutation')
      // A mutation may have been sent just before the app was terminated.
      .map(pending => ({ ...pending, isCollapsible: false }))
      .sort((left, right) => left.queueIndex - right.queueIndex),
    rejectedChanges: listValues<RejectedChange>('rejected'),
    localValues: collections.get('local') ?? new Map(),
    capabilities: (meta?.get('capabilities') as Capabilities | undefined) ?? null,
    cursor: (meta?.get('cursor') as string | undefined) ?? null,
  };
}

/** Drops the cursor, so that a full sync refetches the records, and keeps the text of unreadable edits. */
async function recoverFromCorruption(
  storage: WorkspaceStorage,
  state: PersistedState,
  corruptEntries: [key: string, json: string][],
): Promise<PersistedState> {
  const unreadableChanges = corruptEntries
    .filter(([key]) => holdsUnsyncedText(key))
    .map(([key, text]): RejectedChange => ({
      id: key,
      entityType: null,
      recordTitle: '',
      text,
      reason: 'unreadable',
      rejectedAt: new Date().toISOString(),
    }));
  const replaceCorruptEntries = async (): Promise<void> => {
    await storage.removeKeys(['meta:cursor']);
    await storage.writeEntries(unreadableChanges.map(change => [`rejected:${change.id}`, change]));
    await storage.removeKeys(corruptEntries.map(([key]) => key));
  };
  // The app must open on a full device too. The entries then stay, and the next launch repeats this.
  await Promise.allSettled([replaceCorruptEntries()]);
  return {
    ...state,
    cursor: null,
    rejectedChanges: [...state.rejectedChanges, ...unreadableChanges],
  };
}

function holdsUnsyncedText(key: string): boolean {
  const [name, id] = splitKey(key);
  return name === 'mutation' || name === 'rejected' || (name === 'local' && isDraftKey(id));
}
