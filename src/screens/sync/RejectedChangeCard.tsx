import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { MetaLine } from '../../components/MetaLine';
import { Text } from '../../components/Text';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatters } from '../../i18n/LocaleProvider';
import { RESTORABLE_TYPES } from '../../store/deletion';
import type { RejectedChange } from '../../store/workspaceStore';

/** The entity types that users know by a name. */
const NAMED_TYPES = [...RESTORABLE_TYPES, 'user', 'dailyPlan', 'capture', 'media'] as const;

interface RejectedChangeCardProps {
  change: RejectedChange;
  onDiscard: () => void;
}

export function RejectedChangeCard({ change, onDiscard }: RejectedChangeCardProps): ReactNode {
  const { entityType, recordTitle, text, reason, rejectedAt } = change;
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const copyText = useCopyText();
  const typeName = t(`sync.types.${NAMED_TYPES.find(type => type === entityType) ?? 'unknown'}`);

  return (
    <Card>
      <View style={styles.labels}>
        <Text variant="cardTitle" numberOfLines={2}>
          {recordTitle || typeName}
        </Text>
        <MetaLine
          parts={[recordTitle !== '' && { text: typeName }, { text: formatInstant(rejectedAt) }]}
        />
      </View>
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
        <Button label={t('sync.discard')} size="small" variant="secondary" onPress={onDiscard} />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { gap: 1 } });
