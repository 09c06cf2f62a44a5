import type { EntityRecord } from './records';
import type { WorkspaceState } from './workspaceStore';

type GoogleConnection = EntityRecord<'googleConnection'>;

export function selectGoogleConnection(state: WorkspaceState): GoogleConnection | undefined {
  return state.records.googleConnection.get(state.userId);
}
