import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { TextField, WRAPPING_LINE_PROPS } from '../../components/TextField';
import type { DraftFields } from '../../domain/capture/drafts';
import { DraftFieldChips, DraftTypeChips } from './DraftChips';

interface DraftCardProps {
  draft: DraftFields;
  onChange: (changes: Partial<DraftFields>) => void;
  onRemove: () => void;
}

export function DraftCard({ draft, onChange, onRemove }: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <DraftTypeChips selectedType={draft.type} onSelect={type => onChange({ type })} />
      <View style={styles.titleRow}>
        <TextField
          {...WRAPPING_LINE_PROPS}
          label={t('tasks.title')}
          variant="cardTitle"
          maxLength={MAX_TITLE_LENGTH}
          value={draft.title}
          onChangeText={title => onChange({ title })}
          style={styles.title}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('common.removeItem', { title: draft.title })}
          onPress={onRemove}
        />
      </View>
      {draft.notes !== null && (
        <TextField
          multiline
          label={t('tasks.notes')}
          variant="control"
          color="secondaryText"
          maxLength={MAX_TEXT_LENGTH}
          value={draft.notes}
          onChangeText={notes => onChange({ notes })}
          style={styles.notes}
        />
      )}
      <ChipRow>
        <DraftFieldChips draft={draft} onChange={onChange} />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 0 },
  titleRow: { flexDirection: 'row', marginRight: -12 },
  title: { flex: 1, paddingTop: 11, paddingBottom: 11 },
  notes: { paddingBottom: 10 },
});
