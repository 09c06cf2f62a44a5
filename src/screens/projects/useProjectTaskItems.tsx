import { useTranslation } from 'react-i18next';
import type { ListItem } from '../../components/screen/ScreenList';
import { useCollapsedSection } from '../../components/screen/useCollapsedSection';
import { useSelector } from '../../context/WorkspaceProvider';
import { compareByLatestCompletion } from '../../domain/tasks/order';
import { selectOrderedOpenTasks, selectProjectTasks } from '../../store/tasks/taskSelectors';
import { AddTaskRow } from '../tasks/AddTaskRow';
import { buildTaskItems } from '../tasks/TaskListRow';

/** A project's open tasks, the row that adds one, and its completed tasks. */
export function useProjectTaskItems(
  projectId: string,
  canEdit: boolean,
  highlightedTaskId?: string,
): ListItem[] {
  const { t } = useTranslation();
  const openTasks = useSelector(state => selectOrderedOpenTasks(state, projectId));
  const completedTasks = useSelector(state => selectProjectTasks(state, projectId)).filter(
    task => task.status === 'done' && task.parentTaskId === null,
  );
  const completedItems = useCollapsedSection(
    'completed',
    t('projects.completed'),
    completedTasks,
    tasks => buildTaskItems([...tasks].sort(compareByLatestCompletion), { isProjectList: true }),
  );
  const addItems = canEdit
    ? [{ key: 'add-task', element: <AddTaskRow projectId={projectId} /> }]
    : [];
  return [
    ...buildTaskItems(openTasks, { isProjectList: true, highlightedTaskId }),
    ...addItems,
    ...completedItems,
  ];
}
