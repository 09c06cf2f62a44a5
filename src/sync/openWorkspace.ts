import { ApiClient } from '../api/ApiClient';
import type { Session } from '../api/types';
import type { Services } from '../services/Services';
import { applyPendingMutations } from '../store/applyMutation';
import { TablesDraft } from '../store/records';
import { createWorkspaceStore, type WorkspaceStore } from '../store/workspaceStore';
import { loadPersistedState } from './loadPersistedState';
import { StatePersister } from './StatePersister';
import { SyncEngine } from './SyncEngine';
import { WorkspaceStorage } from './WorkspaceStorage';

/** One user's data on this device, and what keeps it stored and in sync. */
export interface Workspace {
  session: Session;
  store: WorkspaceStore;
  api: ApiClient;
  syncEngine: SyncEngine;
  persister: StatePersister;
  /** Stops syncing. The stored data, including the queue, stays for the user's next sign-in. */
  close: () => Promise<void>;
  /** Stops syncing and removes the user's data from the device. */
  eraseData: () => Promise<void>;
}

export async function openWorkspace(
  services: Pick<Services, 'storage' | 'connectivity'>,
  session: Session,
  onUnauthorized: () => void,
): Promise<Workspace> {
  const { user, serverUrl, token } = session;
  const storage = new WorkspaceStorage(services.storage, session);
  const persistedState = await loadPersistedState(storage);
  const store = createWorkspaceStore(user, persistedState);
  const persister = new StatePersister(store, storage);

  // Until the first sync, the account is the one from the sign-in response.
  const draft = new TablesDraft(persistedState.confirmedRecords);
  draft.setRecord('user', user.id, draft.tables.user.get(user.id) ?? user);
  store.setState({
    confirmedRecords: draft.tables,
    records: applyPendingMutations(draft.tables, persistedState.pendingMutations, user.id),
  });

  const api = new ApiClient(serverUrl, { token, onUnauthorized });
  const syncEngine = new SyncEngine(store, api, services.connectivity);
  const close = (): Promise<void> => {
    syncEngine.stop();
    return persister.stop();
  };
  const eraseData = async (): Promise<void> => {
    await close();
    await storage.removeAllKeys();
  };
  return { session, store, api, syncEngine, persister, close, eraseData };
}
