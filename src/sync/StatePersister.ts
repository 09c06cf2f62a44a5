import { ENTITY_TYPES } from '../../server/src/domain/entity-types';
import { findChangedKeys } from '../domain/collections';
import type { PersistedState, WorkspaceStore } from '../store/workspaceStore';
import { buildShards } from './recordShards';
import type { WorkspaceStorage } from './WorkspaceStorage';

type Collection = ReadonlyMap<string, unknown>;

/** An undefined value removes the key. */
type StorageChange = [key: string, value: unknown];

const LOCAL_COLLECTIONS: Record<string, (state: PersistedState) => Collection> = {
  mutation: state => new Map(state.pendingMutations.map(pending => [pending.mutation.id, pending])),
  rejected: state => new Map(state.rejectedChanges.map(change => [change.id, change])),
  local: state => state.localValues,
  meta: state => new Map([['capabilities', state.capabilities]]),
};

/** Mirrors the store to device storage, writing only the entries whose identity changed. */
export class StatePersister {
  private savedState: PersistedState;
  private lastSave: Promise<void> = Promise.resolve();
  private readonly unsubscribe: () => void;

  /** The state of `store` must be the one that `storage` holds. */
  constructor(
    private readonly store: WorkspaceStore,
    private readonly storage: WorkspaceStorage,
  ) {
    this.savedState = store.getState();
    this.unsubscribe = store.subscribe((state, previousState) => {
      if (state.hasStorageError === previousState.hasStorageError) {
        this.saveChanges();
      }
    });
  }

  /** Resolves once the current state is written. A failure sets `hasStorageError`, and the next call retries. */
  saveChanges(): Promise<void> {
    this.lastSave = this.lastSave.then(async () => {
      const hasStorageError = await this.writeState(this.store.getState()).then(
        () => false,
        () => true,
      );
      if (hasStorageError !== this.store.getState().hasStorageError) {
        this.store.setState({ hasStorageError });
      }
    });
    return this.lastSave;
  }

  stop(): Promise<void> {
    this.unsubscribe();
    return this.lastSave;
  }

  private async writeState(state: PersistedState): Promise<void> {
    // What exists only on this device is written before what the server can send again.
    const changes = [
      ...diffLocalData(this.savedState, state),
      ...diffRecords(this.savedState, state),
    ];
    const changedEntries = changes.filter(([, value]) => value !== undefined);
    const removedKeys = changes.filter(([, value]) => value === undefined).map(([key]) => key);
    // After a crash between these steps, a mutation is replayed or a page is pulled again; both are harmless.
    await this.storage.writeEntries(changedEntries);
    await this.storage.removeKeys(removedKeys);
    if (state.cursor !== this.savedState.cursor) {
      await this.storage.writeEntries([['meta:cursor', state.cursor]]);
    }
    this.savedState = state;
  }
}

function diffLocalData(savedState: PersistedState, state: PersistedState): StorageChange[] {
  return Object.entries(LOCAL_COLLECTIONS).flatMap(([name, getCollection]) => {
    const collection = getCollection(state);
    return findChangedKeys(getCollection(savedState), collection).map((id): StorageChange => [
      `${name}:${id}`,
      collection.get(id),
    ]);
  });
}

function diffRecords(savedState: PersistedState, state: PersistedState): StorageChange[] {
  return ENTITY_TYPES.flatMap(entityType => {
    const table = state.confirmedRecords[entityType];
    const changedIds = findChangedKeys(savedState.confirmedRecords[entityType], table);
    return [...buildShards(entityType, table, changedIds)].map(
      ([shardId, records]): StorageChange => [
        `${entityType}:${shardId}`,
        records.length > 0 ? records : undefined,
      ],
    );
  });
}
