import type { SearchEntityType } from '../../../server/src/domain/search';
import type { Schemas } from '../../api/types';
import { selectEvent } from '../events/eventSelectors';
import { selectItem } from '../knowledge/knowledgeSelectors';
import { selectNote } from '../notes/noteSelectors';
import { selectProject } from '../projects/projectSelectors';
import { selectRecording } from '../recordings/recordingSelectors';
import { selectTask } from '../tasks/taskSelectors';
import type { WorkspaceState } from '../workspaceStore';

export type SearchResult = Schemas['SearchResult'];

/** False for a record that is deleted, lies under a deleted one, or is not on this device. */
export function selectCanOpenRecord(
  state: WorkspaceState,
  entityType: SearchEntityType,
  id: string,
): boolean {
  switch (entityType) {
    case 'knowledgeItem':
      return selectItem(state, id) !== undefined;
    case 'note':
      return selectNote(state, id) !== undefined;
    case 'task':
      return selectTask(state, id) !== undefined;
    case 'project':
      return selectProject(state, id) !== undefined;
    case 'event':
      return selectEvent(state, id) !== undefined;
    case 'recording':
      return selectRecording(state, id) !== undefined;
  }
}
