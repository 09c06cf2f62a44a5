import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MAX_PLAN_INSTRUCTION_LENGTH } from '../../../server/src/domain/planning';
import { Composer } from '../../components/Composer';
import { useLocalValue } from '../../hooks/useLocalValue';
import type { LocalValue } from '../../store/localValues';

/** Cleared only once the instruction has produced a proposal. */
export const INSTRUCTION_DRAFT: LocalValue<string> = { key: 'planInstruction', defaultValue: '' };

/** The "Adjust plan" composer. */
export function InstructionField({
  onSubmit,
}: {
  onSubmit: (instruction: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useLocalValue(INSTRUCTION_DRAFT);
  const submitInstruction = (instruction: string): void => {
    Keyboard.dismiss();
    onSubmit(instruction);
  };

  return (
    <Composer
      variant="floating"
      icon="creation-outline"
      label={t('dailyPlan.adjust')}
      placeholder={t('dailyPlan.adjustPlaceholder')}
      sendLabel={t('dailyPlan.send')}
      maxLength={MAX_PLAN_INSTRUCTION_LENGTH}
      value={text}
      onChangeText={setText}
      onSend={submitInstruction}
    />
  );
}
