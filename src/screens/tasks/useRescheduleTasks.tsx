import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { DateSheet } from '../../components/sheet/DateSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useFormatters } from '../../i18n/LocaleProvider';
import { rescheduleTasks } from '../../store/tasks/taskActions';

/** Returns a function that asks for a day, moves the tasks to it and offers Undo. */
export function useRescheduleTasks(): (tasks: Task[]) => void {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { formatDue } = useFormatters();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();

  return tasks => {
    const moveTasks = (dueDate: string | null): void => {
      const undoMove = rescheduleTasks(store, tasks, dueDate);
      showToast({
        message: `${t('tasks.rescheduled', { count: tasks.length })} · ${formatDue({ dueDate })}`,
        actions: [{ label: t('common.undo'), onPress: undoMove }],
      });
    };
    openSheet(
      <DateSheet
        title={t('tasks.reschedule')}
        date={tasks.length === 1 ? (tasks[0]?.dueDate ?? null) : null}
        onSelect={moveTasks}
        onClear={() => moveTasks(null)}
      />,
    );
  };
}
