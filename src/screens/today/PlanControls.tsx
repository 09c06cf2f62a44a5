import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAILY_PLAN_DEFAULTS } from '../../../server/src/domain/planning';
import { TextButton } from '../../components/TextButton';
import { useShowToast } from '../../components/ToastProvider';
import { GUTTERS } from '../../theme/tokens';
import { type EditablePlan, useBlockEditor } from '../daily-plan/useBlockEditor';

/** The controls for planning by hand, below the schedule or the timeline. */
export function PlanControls({
  plan,
  onEdit,
  hasBlocks,
}: EditablePlan & { hasBlocks: boolean }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { pickTask } = useBlockEditor({ plan, onEdit });

  const clearPlan = (): void => {
    onEdit(current => ({ ...current, ...DAILY_PLAN_DEFAULTS }));
    showToast({
      message: t('dailyPlan.cleared'),
      actions: [{ label: t('common.undo'), onPress: () => onEdit(() => plan) }],
    });
  };

  return (
    <View style={styles.row}>
      <TextButton
        icon="plus"
        label={t('dailyPlan.addBlock')}
        color="mutedText"
        onPress={pickTask}
      />
      {hasBlocks && (
        <TextButton label={t('dailyPlan.clear')} color="mutedText" onPress={clearPlan} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 12,
    // The next section's header has its own space above the title.
    marginBottom: -8,
    paddingHorizontal: GUTTERS.list,
  },
});
