import { useTranslation } from 'react-i18next';
import { PROJECT_COLORS } from '../../../server/src/domain/project-defaults';
import type { Role } from '../../../server/src/domain/roles';
import type { Project } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { OptionSheet } from '../../components/sheet/OptionSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { updateProject } from '../../store/projects/projectActions';
import { usePalette } from '../../theme/ThemeProvider';
import { useReorderActions } from '../task-lists/useReorderActions';

/** The header button that opens a project's menu. A viewer has none. */
export function useProjectMenuActions(project: Project, role: Role): Action[] {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { hues } = usePalette();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const deleteRecord = useDeleteRecord();
  const reorderActions = useReorderActions(project.id);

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
    updateProject(store, project.id, { status: 'archived' });
    navigation.goBack();
    showToast({
      message: t('projects.archivedToast'),
      actions: [{ label: t('common.undo'), onPress: unarchiveProject }],
    });
  };
  const deleteProject = (): void => {
    navigation.goBack();
    deleteRecord('project', project.id);
  };

  const editorActions: Action[] = [
    ...reorderActions,
    { icon: 'palette-outline', label: t('projects.color'), onPress: pickColor },
  ];
  const ownerActions: Action[] = [
    project.status === 'active'
      ? { icon: 'archive-outline', label: t('projects.archive'), onPress: archiveProject }
      : {
          icon: 'archive-arrow-up-outline',
          label: t('projects.unarchive'),
          onPress: unarchiveProject,
        },
    {
      icon: 'trash-can-outline',
      label: t('projects.delete'),
      isDestructive: true,
      onPress: deleteProject,
    },
  ];
  const menu = (
    <MenuSheet
      title={project.title || t('common.untitled')}
      actions={role === 'owner' ? [...editorActions, ...ownerActions] : editorActions}
    />
  );

  return role === 'viewer'
    ? []
    : [{ icon: 'dots-horizontal', label: t('common.more'), onPress: () => openSheet(menu) }];
}
