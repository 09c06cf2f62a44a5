import { useTranslation } from 'react-i18next';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { selectRole } from '../../store/access';
import { selectTodaySections } from '../../store/tasks/taskSelectors';
import { useNow } from '../../utils/useNow';
import { buildTaskItems } from '../tasks/TaskListRow';
import { useRescheduleTasks } from '../tasks/useRescheduleTasks';

export function useTaskSections(): Record<'overdueItems' | 'dueItems' | 'doneItems', ListItem[]> {
  const { t } = useTranslation();
  const rescheduleTasks = useRescheduleTasks();
  const now = useNow();
  const { overdueTasks, dueTasks, doneTasks } = useSelector(state =>
    selectTodaySections(state, now),
  );
  const editableOverdueTasks = useSelector(state =>
    overdueTasks.filter(task => selectRole(state, task) !== 'viewer'),
  );
  const rescheduleAction = {
    label: t('tasks.reschedule'),
    onPress: () => rescheduleTasks(editableOverdueTasks),
  };

  return {
    overdueItems: buildSection(
      'overdue',
      {
        title: t('today.overdue'),
        count: overdueTasks.length,
        isDanger: true,
        action: editableOverdueTasks.length > 0 ? rescheduleAction : undefined,
      },
      buildTaskItems(overdueTasks),
    ),
    dueItems: buildSection(
      'due',
      { title: t('today.due'), count: dueTasks.length },
      buildTaskItems(dueTasks, { listDate: toDateString(now) }),
    ),
    doneItems: buildSection(
      'done',
      { title: t('today.done'), count: doneTasks.length },
      buildTaskItems(doneTasks),
    ),
  };
}
