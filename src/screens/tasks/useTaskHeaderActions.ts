import { useTranslation } from 'react-i18next';
import type { Role } from '../../../server/src/domain/roles';
import type { Task } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useMenuAction } from '../../hooks/useMenuAction';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { useReorderActions } from '../task-lists/useReorderActions';

/** The header button that opens a task's menu. A viewer has none. */
export function useTaskHeaderActions({ id, title, projectId }: Task, role: Role): Action[] {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const deleteRecord = useDeleteRecord();
  const reorderActions = useReorderActions({ parentTaskId: id });

  const deleteTask = (): void => {
    navigation.goBack();
    deleteRecord('task', id);
  };

  const actions = [...reorderActions];
  if (projectId !== null) {
    actions.push({
      icon: 'folder-open-outline',
      label: t('tasks.openProject'),
      onPress: () => navigation.navigate('Project', { projectId }),
    });
  }
  if (role === 'owner') {
    actions.push({
      icon: 'trash-can-outline',
      label: t('tasks.delete'),
      isDestructive: true,
      onPress: deleteTask,
    });
  }
  const menuAction = useMenuAction(title || t('common.untitled'), actions);
  return role === 'viewer' ? [] : [menuAction];
}
