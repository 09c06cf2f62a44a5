import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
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
  const sections = useSelector(state => selectTodaySections(state, now));
  const overdueTasks = useEditableTasks(sections.overdueTasks);
  const dueTasks = useEditableTasks(sections.dueTasks);
  const doneTasks = useEditableTasks(sections.doneTasks);
  const rescheduleAction = {
    label: t('tasks.reschedule'),
    onPress: () => rescheduleTasks(overdueTasks),
  };

  return {
    overdueItems: buildSection(
      'overdue',
      {
        title: t('today.overdue'),
        count: overdueTasks.length,
        isDanger: true,
        action: rescheduleAction,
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

/** Excludes view-only tasks, which the user can neither complete nor reschedule. */
function useEditableTasks(tasks: Task[]): Task[] {
  return useSelector(state => tasks.filter(task => selectRole(state, task) !== 'viewer'));
}
