import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem, ScreenList } from '../../components/screen/ScreenList';
import { useConfirm } from '../../components/sheet/useConfirm';
import { Text } from '../../components/Text';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { discardRejectedChanges } from '../../store/rejectedChanges';
import type { RejectedChange } from '../../store/workspaceStore';
import { RejectedChangeCard } from './RejectedChangeCard';

export function RejectedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const confirm = useConfirm();
  const allChanges = useSelector(state => state.rejectedChanges);

  const discardChanges = async (changes: RejectedChange[]): Promise<void> => {
    const isSingle = changes.length === 1;
    const confirmation = {
      title: t(isSingle ? 'sync.discardTitle' : 'sync.discardAllTitle'),
      message: t(isSingle ? 'sync.discardMessage' : 'sync.discardAllMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    };
    if (changes.every(change => change.text === '') || (await confirm(confirmation))) {
      discardRejectedChanges(
        store,
        changes.map(change => change.id),
      );
    }
  };

  const changeItems = [
    buildInsetItem(
      'introduction',
      <Text variant="subtitle" color="mutedText" style={styles.introduction}>
        {t('sync.rejectedIntro')}
      </Text>,
    ),
    ...allChanges.map(change =>
      buildInsetItem(
        change.id,
        <RejectedChangeCard change={change} onDiscard={() => discardChanges([change])} />,
      ),
    ),
  ];
  const emptyState = (
    <EmptyState
      icon="cloud-check-outline"
      title={t('sync.noRejectedTitle')}
      message={t('sync.noRejectedMessage')}
    />
  );
  const discardAllButton = (
    <Button
      label={t('sync.discardAll')}
      variant="secondary"
      isWide
      onPress={() => discardChanges(allChanges)}
    />
  );
  return (
    <Screen title={t('sync.rejectedTitle')} footer={allChanges.length > 1 && discardAllButton}>
      <ScreenList
        items={allChanges.length > 0 ? changeItems : [{ key: 'empty', element: emptyState }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: 12 } });
