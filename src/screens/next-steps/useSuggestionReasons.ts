import { useTranslation } from 'react-i18next';
import type { MetaPart } from '../../components/MetaLine';
import { useSelector } from '../../context/WorkspaceProvider';
import type { Suggestion } from '../../domain/planning/nextSteps';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectTask } from '../../store/tasks/taskSelectors';
import { useToday } from '../../utils/useNow';

/** Indexed by priority. */
const PRIORITY_KEYS = [
  null,
  'nextSteps.lowPriority',
  'nextSteps.mediumPriority',
  'nextSteps.highPriority',
] as const;

/** Why a task is suggested, followed by its estimate. */
export function useSuggestionReasons({
  task,
  estimateMin,
  isOverdue,
  stalledDayCount,
}: Suggestion): MetaPart[] {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate } = useFormatters();
  const today = useToday();
  const project = useSelector(state => selectProject(state, task.projectId));
  const parent = useSelector(state => selectTask(state, task.parentTaskId));
  const listTitle = project ? project.title || t('common.untitled') : t('projects.inbox');
  const priorityKey = PRIORITY_KEYS[task.priority];
  const dueText =
    task.dueDate === today
      ? t('nextSteps.dueToday')
      : task.dueDate && t('nextSteps.dueOn', { date: formatShortDate(task.dueDate) });

  const reasons = [
    task.status === 'in_progress' && t('tasks.statuses.in_progress'),
    priorityKey && t(priorityKey),
    isOverdue ? t('tasks.overdue') : dueText,
    stalledDayCount !== null &&
      t('nextSteps.stalled', { title: listTitle, count: stalledDayCount }),
    parent && t('nextSteps.partOf', { title: parent.title }),
  ].flatMap(reason => reason || []);
  const texts = reasons.length > 0 ? reasons : [t('nextSteps.nextIn', { title: listTitle })];
  return [...texts, formatDuration(estimateMin)].map(text => ({ text }));
}
