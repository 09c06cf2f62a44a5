import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { CheckRing } from '../../components/CheckRing';
import { useRingTint } from './useRingTint';
import { useTaskCompletion } from './useTaskCompletion';

/** The ring of a task that stays in view when it is completed. */
export function TaskCheckRing({ task, canEdit }: { task: Task; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const tint = useRingTint(task);
  const { status, toggleTask } = useTaskCompletion(task);
  return (
    <CheckRing
      label={task.title || t('common.untitled')}
      isChecked={status === 'done'}
      isInProgress={status === 'in_progress'}
      tint={tint}
      onToggle={canEdit ? toggleTask : undefined}
    />
  );
}
