import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import type { Plan } from '../../domain/planning/planEdits';
import { useRankedTasks } from '../next-steps/useRankedTasks';
import { TaskPickerSheet } from '../tasks/pickers/TaskPickerSheet';

interface UnplannedTasksSheetProps {
  plan: Plan;
  onSelect: (task: Task) => void;
}

/** Chooses a task that has no block in `plan`. Those that are due come first. */
export function UnplannedTasksSheet({ plan, onSelect }: UnplannedTasksSheetProps): ReactNode {
  const { t } = useTranslation();
  const plannedTaskIds = new Set(plan.blocks.map(block => block.taskId));
  const isDue = ({ dueDate }: Task): boolean => dueDate !== null && dueDate <= plan.date;
  const tasks = useRankedTasks()
    .map(({ task }) => task)
    .filter(task => !plannedTaskIds.has(task.id))
    .sort((left, right) => Number(isDue(right)) - Number(isDue(left)));
  return (
    <TaskPickerSheet
      title={t('dailyPlan.pickTask')}
      emptyMessage={t('dailyPlan.noTasksLeft')}
      tasks={tasks}
      onSelect={onSelect}
    />
  );
}
