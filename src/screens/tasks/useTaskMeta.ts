import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import type { MetaPart } from '../../components/MetaLine';
import { useSelector } from '../../context/WorkspaceProvider';
import { isOverdue } from '../../domain/tasks/schedule';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectSubtasks, selectTask } from '../../store/tasks/taskSelectors';
import { useClockValue } from '../../utils/useNow';
import { useAgentLabel } from '../agents/useAgentLabel';

/** What the surrounding list already says, so that a row does not repeat it. */
export interface TaskListContext {
  listDate?: string;
  isProjectList?: boolean;
}

/** The subtitle of a task row. */
export function useTaskMeta(task: Task, { listDate, isProjectList }: TaskListContext): MetaPart[] {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDuration, formatRepeatRule } = useFormatters();
  const isTaskOverdue = useClockValue(now => isOverdue(task, now));
  const agentLabel = useAgentLabel(task);
  const { containerTitle, subtaskCount, doneSubtaskCount } = useSelector(state => {
    const subtasks = selectSubtasks(state, task.id);
    return {
      containerTitle: (selectTask(state, task.parentTaskId) ?? selectProject(state, task.projectId))
        ?.title,
      subtaskCount: subtasks.length,
      doneSubtaskCount: subtasks.filter(subtask => subtask.status === 'done').length,
    };
  });

  const containerPart = !isProjectList && {
    text: containerTitle || t(containerTitle === undefined ? 'projects.inbox' : 'common.untitled'),
  };
  if (task.status === 'done') {
    return [containerPart];
  }
  const dueText = [
    task.dueDate && task.dueDate !== listDate && formatDay(task.dueDate),
    task.dueTime && formatTime(task.dueTime),
  ]
    .filter(Boolean)
    .join(' ');
  return [
    dueText !== '' && { text: dueText, isDanger: isTaskOverdue },
    containerPart,
    agentLabel !== null && { text: agentLabel },
    task.repeatRule !== null && { icon: 'repeat', text: formatRepeatRule(task.repeatRule) },
    subtaskCount > 0 && { icon: 'format-list-checks', text: `${doneSubtaskCount}/${subtaskCount}` },
    subtaskCount === 0 && task.estimateMin !== null && { text: formatDuration(task.estimateMin) },
  ];
}
