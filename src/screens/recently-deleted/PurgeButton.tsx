import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Purges all of Recently deleted and the files that no record uses, after a confirmation. */
export function PurgeButton({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const { api, syncEngine } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useShowToast();

  const purge = useAsyncAction(async signal => {
    // The server would purge a record whose restore is still queued.
    await syncEngine.flushQueue(signal);
    await api.sendRequest(
      (client, requestSignal) =>
        client.DELETE('/account/deleted-records', { signal: requestSignal }),
      { signal },
    );
    showToast({ message: t('settings.purge.done') });
  });
  const handlePress = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('settings.purge.title'),
      message: t('settings.purge.message'),
      confirmLabel: t('settings.purge.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await purge.run();
    }
  };

  return (
    <View style={styles.container}>
      {purge.errorMessage && <Notice message={purge.errorMessage} />}
      <Button
        label={label}
        icon="trash-can-outline"
        variant="secondary"
        isLoading={purge.isRunning}
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: '100%', gap: 8 } });
