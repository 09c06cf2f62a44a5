import { useTranslation } from 'react-i18next';
import type { Role } from '../../../server/src/domain/roles';
import type { Task } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { updateTask } from '../../store/tasks/taskActions';
import { useTaskPickers } from './pickers/useTaskPickers';
import { useRescheduleTasks } from './useRescheduleTasks';

interface TaskRowActions {
  swipeActions: Action[];
  openMenu?: () => void;
}

export function useTaskRowActions(task: Task, role: Role): TaskRowActions {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { haptics } = useServices();
  const openSheet = useOpenSheet();
  const deleteRecord = useDeleteRecord();
  const rescheduleTasks = useRescheduleTasks();
  const { pickPriority, pickProject } = useTaskPickers(task, fields =>
    updateTask(store, task.id, fields),
  );

  if (role === 'viewer') {
    return { swipeActions: [] };
  }
  const isOwner = role === 'owner';
  const rescheduleAction: Action = {
    icon: 'calendar-arrow-right',
    label: t('tasks.reschedule'),
    onPress: () => rescheduleTasks([task]),
  };
  const deleteActions: Action[] = isOwner
    ? [
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteRecord('task', task.id),
        },
      ]
    : [];

  const openMenu = (): void => {
    const actions: Action[] = [
      task.status === 'todo'
        ? {
            icon: 'play-outline',
            label: t('tasks.start'),
            onPress: () => updateTask(store, task.id, { status: 'in_progress' }),
          }
        : {
            icon: 'circle-outline',
            label: t('tasks.stop'),
            onPress: () => updateTask(store, task.id, { status: 'todo' }),
          },
      rescheduleAction,
      { icon: 'flag-outline', label: t('tasks.priority'), onPress: pickPriority },
    ];
    if (isOwner && task.parentTaskId === null) {
      actions.push({ icon: 'folder-outline', label: t('tasks.move'), onPress: pickProject });
    }
    haptics.playHaptic('impact');
    openSheet(
      <MenuSheet
        title={task.title || t('common.untitled')}
        actions={[...actions, ...deleteActions]}
      />,
    );
  };

  return {
    swipeActions: task.status === 'done' ? deleteActions : [rescheduleAction, ...deleteActions],
    openMenu,
  };
}
