import { Keyboard } from 'react-native';
import { useWorkspaceNavigation } from '../../navigation/routes';
import type { SearchResult } from '../../store/search/searchSelectors';

type ResultLocation = Pick<SearchResult, 'entityType' | 'entityId' | 'page' | 'startSec'>;

/** Opens a search result or a citation, at its page or second if it has one. */
export function useOpenSearchResult(): (location: ResultLocation) => void {
  const navigation = useWorkspaceNavigation();
  return ({ entityType, entityId, page, startSec }) => {
    Keyboard.dismiss();
    switch (entityType) {
      case 'knowledgeItem':
        return navigation.navigate('KnowledgeItem', {
          itemId: entityId,
          page: page ?? undefined,
          startSec: startSec ?? undefined,
        });
      case 'note':
        return navigation.navigate('Note', { noteId: entityId });
      case 'task':
        return navigation.navigate('Task', { taskId: entityId });
      case 'project':
        return navigation.navigate('Project', { projectId: entityId });
      case 'event':
        return navigation.navigate('Event', { eventId: entityId });
      case 'recording':
        return navigation.navigate('Recording', {
          recordingId: entityId,
          startSec: startSec ?? undefined,
        });
    }
  };
}
