import type { SearchEntityType } from '../../../server/src/domain/search';
import type { Schemas } from '../../api/types';
import { selectNote } from '../notes/noteSelectors';
import { selectProject } from '../projects/projectSelectors';
import { selectTask } from '../tasks/taskSelectors';
import type { WorkspaceState } from '../workspaceStore';

export type SearchResult = Schemas['SearchResult'];

/** False for a record that is deleted, lies under a deleted one, or is not on this device. */
export function selectCanOpenRecord(
  state: WorkspaceState,
  entityType: SearchEntityType,
  id: string,
): boolean {
  const { records } = state;
  switch (entityType) {
    case 'knowledgeItem': {
      const item = records.knowledgeItem.get(id);
      return (
        item?.deletedAt === null &&
        records.knowledgeBase.get(item.baseId)?.deletedAt === null &&
        (item.noteId === null || selectCanOpenRecord(state, 'note', item.noteId))
      );
    }
    case 'note':
      return selectNote(state, id) !== undefined;
    case 'task':
      return selectTask(state, id) !== undefined;
    case 'project':
      return selectProject(state, id) !== undefined;
    case 'event':
    case 'recording':
      return records[entityType].get(id)?.deletedAt === null;
  }
}
