import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectOrderedOpenTasks } from '../../store/tasks/taskSelectors';

/** The action that reorders a project or (with null) the Inbox, if it has several open tasks. */
export function useReorderActions(projectId: string | null): Action[] {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const canReorder = useSelector(state => selectOrderedOpenTasks(state, projectId).length > 1);
  return canReorder
    ? [
        {
          icon: 'swap-vertical',
          label: t('projects.reorder'),
          onPress: () => navigation.navigate('ReorderTasks', { projectId }),
        },
      ]
    : [];
}
