import { useTranslation } from 'react-i18next';
import { useCollapsedSection } from '../../components/screen/useCollapsedSection';
import type { ListSection } from '../../components/screen/useSectionItems';
import { useSelector } from '../../context/WorkspaceProvider';
import { compareByLatestCompletion } from '../../domain/tasks/order';
import { selectOrderedOpenTasks, selectProjectTasks } from '../../store/tasks/taskSelectors';
import { buildEmptyItem } from '../sync/SyncedList';
import { AddTaskRow } from '../tasks/AddTaskRow';
import { buildTaskItems } from '../tasks/TaskListRow';

/** A project's open tasks, the row that adds one, and its completed tasks. */
export function useProjectTasksSection(
  projectId: string,
  canEdit: boolean,
  highlightedTaskId?: string,
): ListSection {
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

  const items = buildTaskItems(openTasks, { isProjectList: true, highlightedTaskId });
  if (canEdit) {
    items.push({ key: 'add-task', element: <AddTaskRow projectId={projectId} /> });
  }
  if (openTasks.length + completedTasks.length === 0) {
    items.push(
      buildEmptyItem({
        icon: 'check-circle-outline',
        title: t('projects.noTasks'),
        message: t(canEdit ? 'projects.noTasksMessage' : 'projects.noTasksViewerMessage'),
        isCompact: true,
      }),
    );
  }
  return {
    key: 'tasks',
    label: t('projects.tasks'),
    count: openTasks.length,
    items: [...items, ...completedItems],
  };
}
