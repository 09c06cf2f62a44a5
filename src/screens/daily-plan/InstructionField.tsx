import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MAX_PLAN_INSTRUCTION_LENGTH } from '../../../server/src/domain/planning';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useLocalValue } from '../../hooks/useLocalValue';
import type { LocalValue } from '../../store/localValues';
import { createStyles } from '../../theme/createStyles';
import { RADII, SHADOWS, SIZES } from '../../theme/tokens';

/** Cleared only once the instruction has produced a proposal. */
export const INSTRUCTION_DRAFT: LocalValue<string> = { key: 'planInstruction', defaultValue: '' };

/** The "Adjust plan" composer. */
export function InstructionField({
  onSubmit,
}: {
  onSubmit: (instruction: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useLocalValue(INSTRUCTION_DRAFT);
  const instruction = text.trim();
  const submitInstruction = (): void => {
    if (instruction) {
      Keyboard.dismiss();
      onSubmit(instruction);
    }
  };

  return (
    <View style={styles.composer}>
      <Icon name="creation-outline" color="mutedText" />
      <TextField
        label={t('dailyPlan.adjust')}
        placeholder={t('dailyPlan.adjustPlaceholder')}
        variant="control"
        returnKeyType="send"
        maxLength={MAX_PLAN_INSTRUCTION_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitInstruction}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        label={t('dailyPlan.send')}
        variant="primary"
        isDisabled={!instruction}
        onPress={submitInstruction}
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button },
}));
