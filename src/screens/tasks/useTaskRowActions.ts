import { useTranslation } from 'react-i18next';
import type { Role } from '../../../server/src/domain/roles';
import type { Task } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { updateTask } from '../../store/tasks/taskActions';
import { useTaskPickers } from './pickers/useTaskPickers';
import { useMoveTask } from './useMoveTask';
import { useRescheduleTasks } from './useRescheduleTasks';

/** The status change that the menu offers, by current status. */
const STATUS_CHANGES = {
  todo: { icon: 'play-outline', labelKey: 'tasks.start', status: 'in_progress' },
  in_progress: { icon: 'circle-outline', labelKey: 'tasks.stop', status: 'todo' },
  done: { icon: 'restore', labelKey: 'tasks.reopen', status: 'todo' },
} as const;

interface TaskRowActions {
  swipeActions: Action[];
  openMenu?: () => void;
}

export function useTaskRowActions(task: Task, role: Role): TaskRowActions {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const deleteRecord = useDeleteRecord();
  const rescheduleTasks = useRescheduleTasks();
  const moveTask = useMoveTask(task);
  const { pickPriority } = useTaskPickers(task, fields => updateTask(store, task.id, fields));

  const { icon, labelKey, status } = STATUS_CHANGES[task.status];
  const rescheduleAction: Action = {
    icon: 'calendar-arrow-right',
    label: t('tasks.reschedule'),
    onPress: () => rescheduleTasks([task]),
  };
  const moveAction: Action = { icon: 'folder-outline', label: t('tasks.move'), onPress: moveTask };
  const deleteAction: Action = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => deleteRecord('task', task.id),
  };
  const rescheduleActions = task.status === 'done' ? [] : [rescheduleAction];
  const deleteActions = role === 'owner' ? [deleteAction] : [];
  const openMenu = useOpenContextMenu(task.title || t('common.untitled'), [
    { icon, label: t(labelKey), onPress: () => updateTask(store, task.id, { status }) },
    ...rescheduleActions,
    { icon: 'flag-outline', label: t('tasks.priority'), onPress: pickPriority },
    ...(role === 'owner' && task.parentTaskId === null ? [moveAction] : []),
    ...deleteActions,
  ]);

  return role === 'viewer'
    ? { swipeActions: [] }
    : { swipeActions: [...rescheduleActions, ...deleteActions], openMenu };
}
