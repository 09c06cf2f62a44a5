import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation, type WorkspaceRoutes } from '../../navigation/routes';
import { selectOrderedOpenTasks, selectSubtasks } from '../../store/tasks/taskSelectors';
import type { WorkspaceState } from '../../store/workspaceStore';

type TaskList = WorkspaceRoutes['ReorderTasks'];

export function selectReorderableTasks(state: WorkspaceState, list: TaskList): Task[] {
  return 'parentTaskId' in list
    ? selectSubtasks(state, list.parentTaskId)
    : selectOrderedOpenTasks(state, list.projectId);
}

/** The action that reorders `list`, if it has several tasks. */
export function useReorderActions(list: TaskList): Action[] {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const canReorder = useSelector(state => selectReorderableTasks(state, list).length > 1);
  const action: Action = {
    icon: 'swap-vertical',
    label: t('parentTaskId' in list ? 'tasks.reorderSubtasks' : 'projects.reorder'),
    onPress: () => navigation.navigate('ReorderTasks', list),
  };
  return canReorder ? [action] : [];
}
