import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Task } from '../../api/types';
import { RowCard } from '../../components/Card';
import { FormRowLayout } from '../../components/FormRow';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import type { Plan } from '../../domain/planning/planEdits';
import { useFormatters } from '../../i18n/LocaleProvider';
import { SIZES } from '../../theme/tokens';
import { useRankedTasks } from '../next-steps/useRankedTasks';

/** A sheet's content is not virtualized, so further tasks are reached through the filter. */
const MAX_VISIBLE_TASK_COUNT = 30;
const MAX_TASK_COUNT_WITHOUT_FILTER = 8;

/** The tasks that `plan` lacks, those that are due first. */
export function TaskPickerSheet({
  plan,
  onSelect,
}: {
  plan: Plan;
  onSelect: (task: Task) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const isDue = ({ dueDate }: Task): boolean => dueDate !== null && dueDate <= plan.date;
  const candidates = useRankedTasks()
    .filter(({ task }) => !plan.blocks.some(block => block.taskId === task.id))
    .sort((left, right) => Number(isDue(right.task)) - Number(isDue(left.task)));
  const matches = candidates.filter(({ task }) =>
    task.title.toLowerCase().includes(query.trim().toLowerCase()),
  );

  const selectTask = (task: Task): void => {
    closeSheet();
    onSelect(task);
  };

  return (
    <>
      <SheetHeader title={t('dailyPlan.pickTask')} />
      {candidates.length > MAX_TASK_COUNT_WITHOUT_FILTER && (
        <RowCard isMuted>
          <TextField
            label={t('dailyPlan.findTask')}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
            style={styles.filter}
          />
        </RowCard>
      )}
      <RowCard isMuted>
        {matches.length === 0 && (
          <FormRowLayout label={t(query ? 'dailyPlan.noMatches' : 'dailyPlan.noTasksLeft')} />
        )}
        {matches.slice(0, MAX_VISIBLE_TASK_COUNT).map(({ task, estimateMin }) => (
          <Touchable
            key={task.id}
            aria-label={task.title || t('common.untitled')}
            onPress={() => selectTask(task)}
          >
            <FormRowLayout label={task.title || t('common.untitled')}>
              <Text variant="subtitle" color="secondaryText">
                {formatDuration(estimateMin)}
              </Text>
            </FormRowLayout>
          </Touchable>
        ))}
      </RowCard>
      {matches.length > MAX_VISIBLE_TASK_COUNT && (
        <Text variant="subtitle" color="mutedText" align="center">
          {t('dailyPlan.moreTasks', {
            visibleCount: MAX_VISIBLE_TASK_COUNT,
            totalCount: matches.length,
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ filter: { minHeight: SIZES.touchTarget } });
