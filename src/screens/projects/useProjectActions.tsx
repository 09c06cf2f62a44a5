import { useTranslation } from 'react-i18next';
import { PROJECT_COLORS } from '../../../server/src/domain/project-defaults';
import type { Role } from '../../../server/src/domain/roles';
import type { Project } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { updateProject } from '../../store/projects/projectActions';
import { usePalette } from '../../theme/ThemeProvider';
import { useReorderActions } from '../task-lists/useReorderActions';

/** What `role` can do with a project. `onRemove` runs before it is archived or deleted. */
export function useProjectActions(
  project: Project,
  role: Role,
  onRemove?: () => void,
): Record<'menuActions' | 'swipeActions', Action[]> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { hues } = usePalette();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const deleteRecord = useDeleteRecord();
  const reorderActions = useReorderActions({ projectId: project.id });

  const pickColor = (): void => {
    const options = PROJECT_COLORS.map(color => ({
      value: color,
      label: t(`projects.colors.${color}`),
      icon: 'circle' as const,
      iconTint: hues[color].accent,
    }));
    openSheet(
      <OptionSheet
        title={t('projects.color')}
        options={options}
        value={project.color}
        onSelect={color => updateProject(store, project.id, { color })}
      />,
    );
  };
  const unarchiveProject = (): void => updateProject(store, project.id, { status: 'active' });
  const archiveProject = (): void => {
    onRemove?.();
    updateProject(store, project.id, { status: 'archived' });
    showToast({
      message: t('projects.archivedToast'),
      actions: [{ label: t('common.undo'), onPress: unarchiveProject }],
    });
  };
  const deleteProject = (): void => {
    onRemove?.();
    deleteRecord('project', project.id);
  };

  const editActions: Action[] = [
    ...reorderActions,
    { icon: 'palette-outline', label: t('projects.color'), onPress: pickColor },
  ];
  if (role !== 'owner') {
    return { menuActions: role === 'editor' ? editActions : [], swipeActions: [] };
  }
  const isActive = project.status === 'active';
  const statusAction: Action = isActive
    ? { icon: 'archive-outline', label: t('projects.archive'), onPress: archiveProject }
    : {
        icon: 'archive-arrow-up-outline',
        label: t('projects.unarchive'),
        onPress: unarchiveProject,
      };
  const deleteAction: Action = {
    icon: 'trash-can-outline',
    label: t('projects.delete'),
    isDestructive: true,
    onPress: deleteProject,
  };
  return {
    menuActions: [...editActions, statusAction, deleteAction],
    swipeActions: [
      { ...statusAction, label: t(isActive ? 'projects.archiveShort' : 'projects.restore') },
      { ...deleteAction, label: t('common.delete') },
    ],
  };
}
