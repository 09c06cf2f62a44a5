import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { FormRowLayout } from '../../components/FormRow';
import { Text } from '../../components/Text';
import type { UnsavedWork } from '../../store/unsavedWork';

const ROWS = [
  { kind: 'recording', icon: 'microphone-outline' },
  { kind: 'changes', icon: 'cloud-off-outline' },
  { kind: 'files', icon: 'paperclip' },
  { kind: 'drafts', icon: 'pencil-outline' },
] as const;

interface UnsavedWorkCardProps {
  work: UnsavedWork;
  draftTexts: string[];
}

export function UnsavedWorkCard({ work, draftTexts }: UnsavedWorkCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard isMuted>
      {ROWS.filter(({ kind }) => work[kind] > 0).map(({ kind, icon }) => (
        <View key={kind}>
          <FormRowLayout
            icon={icon}
            label={t(`settings.unsavedWork.${kind}`, { count: work[kind] })}
          />
          {kind === 'drafts' && draftTexts.length > 0 && (
            <Text variant="subtitle" color="secondaryText" numberOfLines={3} style={styles.preview}>
              {draftTexts.join(' · ')}
            </Text>
          )}
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ preview: { marginTop: -10, marginBottom: 12, marginLeft: 34 } });
