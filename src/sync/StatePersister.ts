import { ENTITY_TYPES } from '../../server/src/domain/entity-types';
import { findChangedKeys } from '../domain/collections';
import type { PersistedState, WorkspaceStore } from '../store/workspaceStore';
import { buildShards } from './recordShards';
import { type StorageChange, UnsavedChanges } from './UnsavedChanges';
import type { WorkspaceStorage } from './WorkspaceStorage';

type Collection = ReadonlyMap<string, unknown>;

const LOCAL_COLLECTIONS: Record<string, (state: PersistedState) => Collection> = {
  mutation: state => new Map(state.pendingMutations.map(pending => [pending.mutation.id, pending])),
  rejected: state => new Map(state.rejectedChanges.map(change => [change.id, change])),
  local: state => state.localValues,
  meta: state => new Map([['capabilities', state.capabilities]]),
};

/** Mirrors the store to device storage, writing only the entries whose identity changed. */
export class StatePersister {
  private readonly unsavedLocalData: UnsavedChanges;
  private readonly unsavedRecords: UnsavedChanges;
  private lastDiffedState: PersistedState;
  private savedCursor: string | null;
  private lastSave: Promise<void> = Promise.resolve();
  private readonly unsubscribe: () => void;

  /** The state of `store` must be the one that `storage` holds. */
  constructor(
    private readonly store: WorkspaceStore,
    private readonly storage: WorkspaceStorage,
  ) {
    this.unsavedLocalData = new UnsavedChanges(storage);
    this.unsavedRecords = new UnsavedChanges(storage);
    this.lastDiffedState = store.getState();
    this.savedCursor = store.getState().cursor;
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
    this.unsavedLocalData.addChanges(diffLocalData(this.lastDiffedState, state));
    this.unsavedRecords.addChanges(diffRecords(this.lastDiffedState, state));
    this.lastDiffedState = state;

    // What exists only on this device is written before, and apart from, what the server can send again.
    // After a crash between these steps, a mutation is replayed or a page is pulled again; both are harmless.
    await this.unsavedLocalData.saveWrites();
    try {
      await this.unsavedRecords.saveWrites();
    } finally {
      await this.unsavedLocalData.saveRemovals();
      await this.unsavedRecords.saveRemovals();
    }
    if (state.cursor !== this.savedCursor) {
      await this.storage.writeEntries([['meta:cursor', state.cursor]]);
      this.savedCursor = state.cursor;
    }
  }
}

function diffLocalData(previousState: PersistedState, state: PersistedState): StorageChange[] {
  return Object.entries(LOCAL_COLLECTIONS).flatMap(([name, getCollection]) => {
    const collection = getCollection(state);
    return findChangedKeys(getCollection(previousState), collection).map((id): StorageChange => [
      `${name}:${id}`,
      collection.get(id),
    ]);
  });
}

function diffRecords(previousState: PersistedState, state: PersistedState): StorageChange[] {
  return ENTITY_TYPES.flatMap(entityType => {
    const table = state.confirmedRecords[entityType];
    const changedIds = findChangedKeys(previousState.confirmedRecords[entityType], table);
    return [...buildShards(entityType, table, changedIds)].map(
      ([shardId, records]): StorageChange => [
        `${entityType}:${shardId}`,
        records.length > 0 ? records : undefined,
      ],
    );
  });
}
