import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { Icon } from '../../components/Icon';
import { TextField, WRAPPING_LINE_PROPS } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../theme/tokens';
import type { StepDraft } from './useStepDrafts';

interface StepDraftRowProps {
  draft: StepDraft;
  stepNumber: number;
  onChange: (draft: StepDraft) => void;
}

export function StepDraftRow({ draft, stepNumber, onChange }: StepDraftRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, isSelected } = draft;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={t('taskSteps.include', { title })}
        aria-checked={isSelected}
        onPress={() => onChange({ title, isSelected: !isSelected })}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={SIZES.ring}
          color={isSelected ? 'primary' : 'mutedText'}
        />
      </Touchable>
      <TextField
        {...WRAPPING_LINE_PROPS}
        label={t('taskSteps.step', { number: stepNumber })}
        maxLength={MAX_TITLE_LENGTH}
        value={title}
        onChangeText={text => onChange({ title: text, isSelected: true })}
        style={styles.title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { padding: 10, marginLeft: -10 },
  title: { flex: 1, paddingTop: 14, paddingBottom: 14 },
});
