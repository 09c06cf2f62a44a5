import type { WorkspaceStore } from './workspaceStore';

export function discardRejectedChanges(store: WorkspaceStore, ids: string[]): void {
  store.setState(state => ({
    rejectedChanges: state.rejectedChanges.filter(change => !ids.includes(change.id)),
  }));
}
