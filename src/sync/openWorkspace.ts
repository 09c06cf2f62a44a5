import { ApiClient } from '../api/ApiClient';
import type { ApiError } from '../api/ApiError';
import { FileClient } from '../api/FileClient';
import type { Session } from '../api/types';
import type { Services } from '../services/Services';
import { applyPendingMutations } from '../store/applyMutation';
import { recoverPendingClip } from '../store/captures/pendingClip';
import { TablesDraft } from '../store/records';
import { createWorkspaceStore, type WorkspaceStore } from '../store/workspaceStore';
import { loadPersistedState } from './loadPersistedState';
import { MediaFiles } from './MediaFiles';
import { RecordingSession } from './RecordingSession';
import { StatePersister } from './StatePersister';
import { SyncEngine } from './SyncEngine';
import { refetchSkippedEntityTypes } from './unknownEntityTypes';
import { UploadQueue } from './UploadQueue';
import { WorkspaceStorage } from './WorkspaceStorage';

/** One user's data on this device, and what keeps it stored and in sync. */
export interface Workspace {
  session: Session;
  store: WorkspaceStore;
  api: ApiClient;
  fileClient: FileClient;
  syncEngine: SyncEngine;
  mediaFiles: MediaFiles;
  uploadQueue: UploadQueue;
  recordingSession: RecordingSession;
  persister: StatePersister;
  /** Stops syncing. The stored data, including the queue, stays for the user's next sign-in. */
  close: () => Promise<void>;
  /** Stops syncing and removes the user's data from the device. */
  eraseData: () => Promise<void>;
}

export async function openWorkspace(
  services: Pick<
    Services,
    'storage' | 'connectivity' | 'fileStore' | 'fileTransfer' | 'audioRecorder'
  >,
  session: Session,
  onUnauthorized: (reason: 'sessionExpired' | 'accountDeleted') => void,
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
  refetchSkippedEntityTypes(store);

  // Must precede MediaFiles, which removes the files that nothing references.
  recoverPendingClip(store);

  const handleUnauthorized = (error: ApiError): void => {
    if (error.problem?.isAccountDeleted) {
      eraseData();
      onUnauthorized('accountDeleted');
    } else {
      onUnauthorized('sessionExpired');
    }
  };
  const api = new ApiClient(serverUrl, { token, onUnauthorized: handleUnauthorized });
  const syncEngine = new SyncEngine(store, api, services.connectivity);
  const fileClient = new FileClient(services.fileTransfer, session, handleUnauthorized);
  const mediaFiles = new MediaFiles(store, api, fileClient, services.fileStore);
  const uploadQueue = new UploadQueue(store, fileClient, mediaFiles);
  const recordingSession = new RecordingSession(store, uploadQueue, services.audioRecorder);
  const close = async (): Promise<void> => {
    syncEngine.stop();
    uploadQueue.stop();
    mediaFiles.stop();
    await recordingSession.stopRecording();
    return persister.stop();
  };
  const eraseData = async (): Promise<void> => {
    await close();
    await storage.removeAllKeys();
    await services.fileStore.clearDirectory(user.id);
    await services.fileStore.clearCache();
  };
  return {
    session,
    store,
    api,
    fileClient,
    syncEngine,
    mediaFiles,
    uploadQueue,
    recordingSession,
    persister,
    close,
    eraseData,
  };
}
