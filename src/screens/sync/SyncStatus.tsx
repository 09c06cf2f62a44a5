import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectQueuedChangeCount } from '../../store/queuedChanges';
import { usePalette } from '../../theme/ThemeProvider';
import { GUTTERS } from '../../theme/tokens';

/** Renders nothing while everything syncs. `isFlush` is for a parent that has its own padding. */
export function SyncStatus({ isFlush }: { isFlush?: boolean }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();
  const { syncEngine, persister } = useWorkspace();
  const { connection, queuedCount, rejectedCount, hasStorageError } = useSelector(state => ({
    connection: state.connection,
    queuedCount: state.connection === 'online' ? 0 : selectQueuedChangeCount(state),
    rejectedCount: state.rejectedChanges.length,
    hasStorageError: state.hasStorageError,
  }));

  if (connection === 'online' && rejectedCount === 0 && !hasStorageError) {
    return null;
  }
  return (
    <View style={!isFlush && styles.status}>
      {hasStorageError && (
        <Notice
          message={t('sync.storageError')}
          action={{ label: t('common.retry'), onPress: () => persister.saveChanges() }}
        />
      )}
      <View style={styles.capsules}>
        {connection !== 'online' && (
          <Chip
            icon="cloud-off-outline"
            label={
              queuedCount > 0
                ? t(`sync.${connection}WithQueue`, { count: queuedCount })
                : t(`sync.${connection}`)
            }
            onPress={() =>
              connection === 'offline'
                ? showToast({ message: t('sync.offlineHint') })
                : syncEngine.syncNow()
            }
          />
        )}
        {rejectedCount > 0 && (
          <Chip
            icon="alert-circle-outline"
            iconTint={palette.danger}
            trailingIcon="chevron-right"
            label={`${t('sync.rejectedTitle')} · ${rejectedCount}`}
            onPress={() => navigation.navigate('RejectedChanges')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: GUTTERS.card, paddingBottom: 6 },
  capsules: { alignItems: 'center' },
});
