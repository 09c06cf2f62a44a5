import type { Role } from '../../server/src/domain/roles';
import { selectOwnShare } from './shares/shareSelectors';
import type { WorkspaceState } from './workspaceStore';

interface OwnedRecord {
  id: string;
  ownerId: string;
  projectId?: string | null;
}

/** The user's role on a project, task or note, from the shares of the record itself and of its project. */
export function selectRole(state: WorkspaceState, record: OwnedRecord): Role {
  if (record.ownerId === state.userId) {
    return 'owner';
  }
  const isEditor = [record.id, record.projectId].some(
    itemId => selectOwnShare(state, itemId)?.role === 'editor',
  );
  return isEditor ? 'editor' : 'viewer';
}
