import { useTranslation } from 'react-i18next';
import type { MetaPart } from '../../components/MetaLine';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Suggestion } from '../../domain/planning/nextSteps';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { useDescribePriority } from '../tasks/pickers/useDescribePriority';

/** Why a task is suggested, followed by its estimate. */
export function useSuggestionReasons({
  task,
  estimateMin,
  isOverdue,
  stalledDayCount,
}: Suggestion): MetaPart[] {
  const { t } = useTranslation();
  const { formatDay, formatDuration } = useFormatters();
  const priority = useDescribePriority()(task.priority);
  const project = useSelector(state => selectProject(state, task.projectId));
  const parent = useSelector(state => selectTask(state, task.parentTaskId));
  const listTitle = project ? project.title || t('common.untitled') : t('projects.inbox');

  const reasons: MetaPart[] = [
    task.status === 'in_progress' && { text: t('tasks.statuses.in_progress') },
    task.priority > 0 && {
      text: priority.label,
      accessibilityLabel: `${t('tasks.priority')}: ${priority.label}`,
      icon: priority.icon,
      iconTint: priority.iconTint,
    },
    task.dueDate !== null && {
      text: isOverdue ? t('tasks.overdue') : formatDay(task.dueDate),
      isDanger: isOverdue,
    },
    stalledDayCount !== null && {
      text: t('nextSteps.stalled', { title: listTitle, count: stalledDayCount }),
    },
    parent && { text: t('nextSteps.partOf', { title: parent.title }) },
  ];
  return [
    ...reasons,
    !reasons.some(Boolean) && { text: t('nextSteps.nextIn', { title: listTitle }) },
    { text: formatDuration(estimateMin) },
  ];
}
