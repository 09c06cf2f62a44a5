import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { type ListItem, ScreenList } from '../../components/screen/ScreenList';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { SyncStatus } from './SyncStatus';

const STATUS_ITEM: ListItem = { key: 'sync-status', element: <SyncStatus /> };

interface SyncedListProps extends Pick<ScrollViewProps, 'onScroll'> {
  items: ListItem[];
}

/** A list of synced records, with the sync status on top and pull to refresh. */
export function SyncedList({ items, onScroll }: SyncedListProps): ReactNode {
  const { syncEngine } = useWorkspace();
  return (
    <ScreenList
      items={[STATUS_ITEM, ...items]}
      onRefresh={() => syncEngine.syncNow()}
      onScroll={onScroll}
    />
  );
}

/** The item that stands in for an empty list of synced records. */
export function buildEmptyItem(emptyState: EmptyStateProps): ListItem {
  return { key: 'empty', element: <SyncedEmptyState {...emptyState} /> };
}

/** Before the first sync a list is not known to be empty, so it shows a skeleton or the failure instead. */
function SyncedEmptyState(emptyState: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useWorkspace();
  const hasSynced = useSelector(state => state.cursor !== null);
  const isOnline = useSelector(state => state.connection === 'online');

  if (hasSynced) {
    return <EmptyState {...emptyState} />;
  }
  if (isOnline) {
    return <SkeletonRows />;
  }
  return (
    <EmptyState
      isError
      isCompact={emptyState.isCompact}
      icon="cloud-off-outline"
      title={t('sync.firstSyncFailedTitle')}
      message={t('errors.network_error')}
      actions={[{ label: t('common.retry'), onPress: () => syncEngine.syncNow() }]}
    />
  );
}
