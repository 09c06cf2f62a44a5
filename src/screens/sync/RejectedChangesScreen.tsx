import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem, ScreenList } from '../../components/screen/ScreenList';
import { useConfirm } from '../../components/sheet/useConfirm';
import { Text } from '../../components/Text';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useCopyText } from '../../hooks/useCopyText';
import { discardRejectedChange } from '../../store/rejectedChanges';
import type { RejectedChange } from '../../store/workspaceStore';

export function RejectedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const changes = useSelector(state => state.rejectedChanges);
  const introduction =
    changes.length > 0 ? (
      <Text variant="control" color="secondaryText">
        {t('sync.rejectedIntro')}
      </Text>
    ) : (
      <EmptyState
        icon="cloud-check-outline"
        title={t('sync.noRejectedTitle')}
        message={t('sync.noRejectedMessage')}
      />
    );
  return (
    <Screen title={t('sync.rejectedTitle')}>
      <ScreenList
        items={[
          buildInsetItem('introduction', introduction),
          ...changes.map(change =>
            buildInsetItem(change.id, <RejectedChangeCard change={change} />),
          ),
        ]}
      />
    </Screen>
  );
}

function RejectedChangeCard({
  change: { id, recordTitle, text, reason },
}: {
  change: RejectedChange;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const copyText = useCopyText();
  const confirm = useConfirm();

  const discardChange = async (): Promise<void> => {
    const confirmation = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    };
    if (text === '' || (await confirm(confirmation))) {
      discardRejectedChange(store, id);
    }
  };

  return (
    <Card>
      <Text variant="cardTitle" numberOfLines={2}>
        {recordTitle || t('common.untitled')}
      </Text>
      <Text variant="subtitle" color="danger">
        {reason === 'server_restored' || reason === 'unreadable'
          ? t(`sync.${reason}`)
          : t(`errors.${reason}`)}
      </Text>
      {text !== '' && (
        <Card isMuted>
          <Text selectable variant="control" numberOfLines={12}>
            {text}
          </Text>
        </Card>
      )}
      <ChipRow>
        {text !== '' && (
          <Button
            label={t('common.copy')}
            icon="content-copy"
            size="small"
            onPress={() => copyText(text)}
          />
        )}
        <Button
          label={t('sync.discard')}
          size="small"
          variant="secondary"
          onPress={discardChange}
        />
      </ChipRow>
    </Card>
  );
}
