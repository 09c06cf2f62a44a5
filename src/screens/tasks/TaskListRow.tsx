import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import { Badge } from '../../components/Badge';
import type { Highlight } from '../../components/HighlightedText';
import { getMetaLabel } from '../../components/MetaLine';
import type { ListItem } from '../../components/screen/ScreenList';
import { TaskRow } from '../../components/TaskRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectRunState } from '../../store/agents/assignmentSelectors';
import { RunStateBadge } from '../agents/RunStateBadge';
import { useDescribePriority } from './pickers/useDescribePriority';
import { useRingTint } from './useRingTint';
import { useTaskCompletion } from './useTaskCompletion';
import { type TaskListContext, useTaskMeta } from './useTaskMeta';
import { useTaskRowActions } from './useTaskRowActions';

const ROW_EXIT_DELAY_MS = 400;

interface TaskListRowProps extends TaskListContext {
  task: Task;
  isHighlighted?: boolean;
  titleHighlights?: Highlight[];
  excerpt?: ReactNode;
}

export const TaskListRow = memo(function TaskListRowContent({
  task,
  isHighlighted,
  titleHighlights,
  excerpt,
  ...listContext
}: TaskListRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const role = useSelector(state => selectRole(state, task));
  const runState = useSelector(state =>
    task.status === 'done' ? undefined : selectRunState(state, task),
  );
  const ringTint = useRingTint(task);
  const meta = useTaskMeta(task, listContext);
  const priority = useDescribePriority()(task.priority);
  const { status, toggleTask } = useTaskCompletion(task, ROW_EXIT_DELAY_MS);
  const { swipeActions, openMenu } = useTaskRowActions(task, role);

  return (
    <TaskRow
      title={task.title || t('common.untitled')}
      titleHighlights={titleHighlights}
      excerpt={excerpt}
      status={status}
      ringTint={ringTint}
      meta={meta}
      accessibilityHint={getMetaLabel([
        task.status === 'in_progress' && { text: t('tasks.statuses.in_progress') },
        task.priority > 0 && { text: `${t('tasks.priority')}: ${priority.label}` },
        ...meta,
        runState && { text: t(`agents.states.${runState}`) },
      ])}
      badge={
        runState ? (
          <RunStateBadge state={runState} />
        ) : (
          isHighlighted && <Badge label={t('projects.startHere')} hue="amber" />
        )
      }
      swipeActions={swipeActions}
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      onToggle={role === 'viewer' ? undefined : toggleTask}
      onLongPress={openMenu}
    />
  );
});

export function buildTaskItems(
  tasks: Task[],
  { highlightedTaskId, ...listContext }: TaskListContext & { highlightedTaskId?: string } = {},
): ListItem[] {
  return tasks.map(task => ({
    key: task.id,
    element: (
      <TaskListRow task={task} isHighlighted={task.id === highlightedTaskId} {...listContext} />
    ),
  }));
}
