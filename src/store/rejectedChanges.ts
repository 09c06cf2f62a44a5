import type { WorkspaceStore } from './workspaceStore';

export function discardRejectedChange(store: WorkspaceStore, id: string): void {
  store.setState(state => ({
    rejectedChanges: state.rejectedChanges.filter(change => change.id !== id),
  }));
}
