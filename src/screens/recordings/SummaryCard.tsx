import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Recording } from '../../domain/recordings';
import { ActionItemRow } from './ActionItemRow';

export function SummaryCard({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Icon name="creation-outline" size={18} />
          <Text role="heading" variant="section">
            {t('recordings.summary')}
          </Text>
        </View>
        <Text selectable variant="control" color="secondaryText">
          {recording.summary}
        </Text>
      </View>
      {recording.actionItems.map(item => (
        <ActionItemRow key={item.id} item={item} projectId={recording.projectId} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, paddingVertical: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
