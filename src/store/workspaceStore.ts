import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EntityType } from '../../server/src/domain/entity-types';
import type { ErrorCode } from '../api/ApiError';
import type { Capabilities, Mutation, User } from '../api/types';
import { createEmptyTables, type Tables } from './records';

export interface PendingMutation {
  mutation: Mutation;
  /** Restores the order of the queue, whose entries are stored under separate keys. */
  queueIndex: number;
  /** Provisional values of server-only fields, shown until the server's record arrives. */
  localFields?: object;
  /** True for an autosave that has never been sent, which the next autosave may replace. */
  isCollapsible: boolean;
}

/** A change that the server does not have and will not get, kept so that the user can copy its text. */
export interface RejectedChange {
  id: string;
  entityType: EntityType | null;
  recordTitle: string;
  text: string;
  reason: ErrorCode | 'server_restored' | 'unreadable';
  rejectedAt: string;
}

/** The part of the state that survives a restart. */
export interface PersistedState {
  /** The records as the server last reported them. */
  confirmedRecords: Tables;
  pendingMutations: PendingMutation[];
  rejectedChanges: RejectedChange[];
  /** Drafts and caches that stay on this device. */
  localValues: ReadonlyMap<string, unknown>;
  capabilities: Capabilities | null;
  /** Null until the first sync has finished. */
  cursor: string | null;
}

export interface WorkspaceState extends PersistedState {
  userId: string;
  /** What screens show: `confirmedRecords` with `pendingMutations` applied. */
  records: Tables;
  /** `unreachable` means that the device has a network but the last request failed. */
  connection: 'online' | 'offline' | 'unreachable';
  hasStorageError: boolean;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createEmptyPersistedState(): PersistedState {
  return {
    confirmedRecords: createEmptyTables(),
    pendingMutations: [],
    rejectedChanges: [],
    localValues: new Map(),
    capabilities: null,
    cursor: null,
  };
}

export function createWorkspaceStore(
  user: Pick<User, 'id'>,
  persistedState: PersistedState,
): WorkspaceStore {
  return createStore<WorkspaceState>(() => ({
    ...persistedState,
    userId: user.id,
    records: persistedState.confirmedRecords,
    connection: 'online',
    hasStorageError: false,
  }));
}
