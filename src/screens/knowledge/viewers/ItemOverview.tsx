import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KnowledgeItem } from '../../../api/types';
import { Notice } from '../../../components/Notice';
import { ProgressRow } from '../../../components/ProgressRow';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import type { AsyncAction } from '../../../hooks/useAsyncAction';
import { deleteRecord } from '../../../store/deletion';
import { selectPendingUpload } from '../../../store/media/mediaSelectors';
import { GUTTERS } from '../../../theme/tokens';
import { MediaImage } from '../../media/MediaImage';
import { UploadStatus } from '../../media/UploadStatus';
import { SyncStatus } from '../../sync/SyncStatus';
import { type IndexState, useIndexState } from '../useIndexState';
import { LinkedItemChips } from './LinkedItemChips';

const NOTICE_STYLES: Record<
  IndexState['status'],
  Pick<ComponentProps<typeof Notice>, 'hue' | 'icon'>
> = {
  pending: { hue: 'gray', icon: 'timer-sand' },
  titleOnly: { hue: 'gray', icon: 'information-outline' },
  limitReached: { hue: 'amber', icon: 'alert-circle-outline' },
  failed: { hue: 'red', icon: 'alert-circle-outline' },
};

interface ItemOverviewProps {
  item: KnowledgeItem;
  sharing: AsyncAction<[mediaId: string]>;
}

/** What precedes an item's content: its links, its image, and the state of its upload, sharing and indexing. */
export function ItemOverview({ item, sharing }: ItemOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { mediaId } = item;
  const isUploading = useSelector(state => selectPendingUpload(state, mediaId) !== undefined);
  const indexState = useIndexState(item);
  const deleteItem = (): void => deleteRecord(store, 'knowledgeItem', item.id);

  return (
    <>
      <SyncStatus />
      <LinkedItemChips item={item} />
      <View style={styles.notices}>
        {sharing.isRunning && (
          <ProgressRow
            variant="floating"
            message={t('knowledge.downloading')}
            onCancel={sharing.cancel}
          />
        )}
        {sharing.errorMessage !== null && <Notice message={sharing.errorMessage} />}
        {mediaId !== null &&
          (item.type === 'image' ? (
            <MediaImage mediaId={mediaId} onCancelUpload={deleteItem} />
          ) : (
            <UploadStatus mediaId={mediaId} onCancel={deleteItem} />
          ))}
        {indexState && !isUploading && (
          <Notice
            {...NOTICE_STYLES[indexState.status]}
            message={indexState.explanation}
            action={indexState.navigationAction ?? indexState.action}
            secondaryAction={indexState.navigationAction && indexState.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: GUTTERS.card, paddingTop: 6, paddingBottom: 10, gap: 10 },
});
