import type { Role } from '../../server/src/domain/roles';
import type { WorkspaceState } from './workspaceStore';

interface OwnedRecord {
  id: string;
  ownerId: string;
  projectId?: string | null;
}

/** The user's role on a project, task or note, from the shares of the record itself and of its project. */
export function selectRole({ records, userId }: WorkspaceState, record: OwnedRecord): Role {
  if (record.ownerId === userId) {
    return 'owner';
  }
  const isEditor = [...records.share.values()].some(
    share =>
      share.userId === userId &&
      share.role === 'editor' &&
      [record.id, record.projectId].includes(share.itemId),
  );
  return isEditor ? 'editor' : 'viewer';
}
