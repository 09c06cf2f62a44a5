import { ENTITY_TYPES } from '../../server/src/domain/entity-types';
import type { PersistedState, WorkspaceStore } from '../store/workspaceStore';
import type { WorkspaceStorage } from './WorkspaceStorage';

type Collection = ReadonlyMap<string, unknown>;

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
    const savedCollections = getCollections(this.savedState);
    const changedEntries: [string, unknown][] = [];
    const removedKeys: string[] = [];
    for (const [name, collection] of getCollections(state)) {
      const savedCollection = savedCollections.get(name);
      if (!savedCollection || collection === savedCollection) {
        continue;
      }
      for (const [id, value] of collection) {
        if (savedCollection.get(id) !== value) {
          changedEntries.push([`${name}:${id}`, value]);
        }
      }
      for (const id of savedCollection.keys()) {
        if (!collection.has(id)) {
          removedKeys.push(`${name}:${id}`);
        }
      }
    }
    // After a crash between these steps, a mutation is replayed or a page is pulled again; both are harmless.
    await this.storage.writeEntries(changedEntries);
    await this.storage.removeKeys(removedKeys);
    if (state.cursor !== this.savedState.cursor) {
      await this.storage.writeEntries([['meta:cursor', state.cursor]]);
    }
    this.savedState = state;
  }
}

/** In write order: what exists only on this device comes before what the server can send again. */
function getCollections(state: PersistedState): Map<string, Collection> {
  return new Map<string, Collection>([
    ['mutation', new Map(state.pendingMutations.map(pending => [pending.mutation.id, pending]))],
    ['rejected', new Map(state.rejectedChanges.map(change => [change.id, change]))],
    ['local', state.localValues],
    ['meta', new Map([['capabilities', state.capabilities]])],
    ...ENTITY_TYPES.map((entityType): [string, Collection] => [
      entityType,
      state.confirmedRecords[entityType],
    ]),
  ]);
}
