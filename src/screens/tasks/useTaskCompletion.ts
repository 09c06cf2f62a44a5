import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getSuccessorId } from '../../../server/src/domain/repeats';
import type { Task } from '../../api/types';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { isOverdue } from '../../domain/tasks/schedule';
import { useFormatters } from '../../i18n/LocaleProvider';
import { completeTask, skipMissedOccurrences, updateTask } from '../../store/tasks/taskActions';
import { selectSubtasks, selectTask } from '../../store/tasks/taskSelectors';

interface TaskCompletion {
  /** The status to show, which is `done` before a delayed completion is saved. */
  status: Task['status'];
  toggleTask: () => Promise<void>;
}

/** `delayMs` lets a list show the check before the row leaves. */
export function useTaskCompletion(task: Task, delayMs = 0): TaskCompletion {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { haptics } = useServices();
  const { formatDay } = useFormatters();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const [isCompleting, setIsCompleting] = useState(false);

  const confirmOpenSubtasks = async (): Promise<boolean> => {
    const count = selectSubtasks(store.getState(), task.id).filter(
      subtask => subtask.status !== 'done',
    ).length;
    return (
      count === 0 ||
      confirm({
        title: t('tasks.completeSubtasksTitle'),
        message: t('tasks.completeSubtasksMessage', { count }),
        confirmLabel: t('tasks.completeAll'),
      })
    );
  };

  const saveCompletion = (): void => {
    const actions = [{ label: t('common.undo'), onPress: completeTask(store, task) }];
    setIsCompleting(false);
    const successor = task.repeatRule
      ? selectTask(store.getState(), getSuccessorId(task.id))
      : undefined;
    if (successor && isOverdue(successor, new Date())) {
      actions.unshift({
        label: t('tasks.skipMissed'),
        onPress: () => skipMissedOccurrences(store, successor),
      });
    }
    showToast({
      message: successor?.dueDate
        ? t('tasks.completedWithNext', { day: formatDay(successor.dueDate) })
        : t('tasks.completed'),
      actions,
    });
  };

  const toggleTask = async (): Promise<void> => {
    if (task.status === 'done') {
      updateTask(store, task.id, { status: 'todo' });
    } else if (!isCompleting && (await confirmOpenSubtasks())) {
      haptics.playHaptic('success');
      setIsCompleting(true);
      // Not cleared on unmount: leaving the screen must not drop the completion.
      setTimeout(saveCompletion, delayMs);
    }
  };

  return { status: isCompleting ? 'done' : task.status, toggleTask };
}
