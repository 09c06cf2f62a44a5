import type { ComponentType, ReactNode } from 'react';
import type { KnowledgeItem } from '../../api/types';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ItemLocation } from '../../domain/itemLocation';
import type { ScreenProps } from '../../navigation/routes';
import { selectBase, selectItem } from '../../store/knowledge/knowledgeSelectors';
import { selectPendingUpload } from '../../store/media/mediaSelectors';
import type { WorkspaceState } from '../../store/workspaceStore';
import { useShareMedia } from '../media/useShareMedia';
import { useItemActions } from './useItemActions';
import { useItemTitle } from './useItemTitle';
import { useMoreAction } from './useMoreAction';
import { AudioViewer } from './viewers/AudioViewer';
import { ItemOverview } from './viewers/ItemOverview';
import { NoteViewer } from './viewers/NoteViewer';
import { PdfViewer } from './viewers/PdfViewer';
import { TextViewer } from './viewers/TextViewer';
import { useSourceAction } from './viewers/useSourceAction';
import { VideoViewer } from './viewers/VideoViewer';
import type { ViewerProps } from './viewers/viewerProps';

export function KnowledgeItemScreen({ route }: ScreenProps<'KnowledgeItem'>): ReactNode {
  const { itemId, page, startSec } = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  // The navigator reuses an item's open screen, so the key restarts the viewer at a new location.
  return item ? (
    <ItemContent key={`${page}:${startSec}`} item={item} location={route.params} />
  ) : (
    <MissingRecordScreen />
  );
}

function ItemContent({
  item,
  location,
}: {
  item: KnowledgeItem;
  location: ItemLocation;
}): ReactNode {
  const title = useItemTitle(item);
  const baseName = useSelector(state => selectBase(state, item.baseId)?.name);
  const Viewer = useSelector(state => selectViewer(state, item));
  const sharing = useShareMedia();
  const sourceAction = useSourceAction(item, sharing.run);
  const { editActions, deleteAction } = useItemActions(item);
  const moreAction = useMoreAction(title, [sourceAction, ...editActions], deleteAction);
  return (
    <Viewer
      item={item}
      location={location}
      header={{ title, subtitle: baseName, actions: [moreAction] }}
      overview={<ItemOverview item={item} sharing={sharing} />}
      sourceAction={sourceAction}
    />
  );
}

function selectViewer(state: WorkspaceState, item: KnowledgeItem): ComponentType<ViewerProps> {
  switch (item.type) {
    case 'audio':
      return AudioViewer;
    case 'video':
      return VideoViewer;
    case 'note':
      return NoteViewer;
    case 'document': {
      const mime = item.mime ?? selectPendingUpload(state, item.mediaId)?.mime;
      // Another app can ask for a password, so an unreadable PDF is offered for sharing instead.
      const isUnreadable = item.indexReason === 'encrypted' || item.indexReason === 'corrupt';
      return mime === 'application/pdf' && !isUnreadable ? PdfViewer : TextViewer;
    }
    default:
      return TextViewer;
  }
}
