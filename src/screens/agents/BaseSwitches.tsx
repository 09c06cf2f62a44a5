import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { toggleItem } from '../../domain/collections';
import { selectBases } from '../../store/knowledge/knowledgeSelectors';
import { BASE_ICON } from '../knowledge/baseIcons';

interface BaseSwitchesProps {
  baseIds: string[];
  onChange: (baseIds: string[]) => void;
}

export function BaseSwitches({ baseIds, onChange }: BaseSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const bases = useSelector(selectBases);
  return (
    <View style={styles.field}>
      <Text role="heading" variant="section" color="secondaryText" style={styles.text}>
        {t('ai.categories.knowledge')}
      </Text>
      {bases.length > 0 && (
        <RowCard>
          {bases.map(base => (
            <SwitchRow
              key={base.id}
              icon={BASE_ICON}
              label={base.name || t('common.untitled')}
              isOn={baseIds.includes(base.id)}
              onChange={() => onChange(toggleItem(baseIds, base.id))}
            />
          ))}
        </RowCard>
      )}
      <Text variant="subtitle" color="mutedText" style={styles.text}>
        {t(bases.length > 0 ? 'agents.basesHint' : 'agents.noBases')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, text: { paddingHorizontal: 4 } });
