import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../api/types';
import { Icon } from '../../components/Icon';
import type { Action } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { buildInsetItem, buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useCollapsedSection } from '../../components/screen/useCollapsedSection';
import { useSelector } from '../../context/WorkspaceProvider';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectProjects } from '../../store/projects/projectSelectors';
import { useProjectPlanAction } from '../project-plan/useProjectPlanAction';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { ListTiles } from './ListTiles';
import { ProjectRow } from './ProjectRow';

const buildProjectItems = (projects: Project[]): ListItem[] =>
  projects.map(project => ({ key: project.id, element: <ProjectRow project={project} /> }));

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const { settingsAction, searchAction } = useTabHeaderActions();
  const planAction = useProjectPlanAction();
  const userId = useSelector(state => state.userId);
  const projects = useSelector(selectProjects);
  const activeProjects = projects.filter(project => project.status === 'active');
  const ownProjects = activeProjects.filter(project => project.ownerId === userId);
  const sharedProjects = activeProjects.filter(project => project.ownerId !== userId);
  const archivedItems = useCollapsedSection(
    'archived',
    t('projects.archived'),
    projects.filter(project => project.status === 'archived'),
    buildProjectItems,
  );
  const createAction: Action = {
    icon: 'folder-plus-outline',
    label: t('projects.new'),
    onPress: () => navigation.navigate('NewProject'),
  };

  const addItems =
    sharedProjects.length > 0
      ? [
          {
            key: 'add-project',
            element: (
              <ListRow
                leading={<Icon name="plus" size={28} color="mutedText" />}
                title={createAction.label}
                onPress={createAction.onPress}
              />
            ),
          },
        ]
      : [];
  const activeItems = [
    ...buildSection(
      'own',
      { title: t('projects.own'), count: ownProjects.length || undefined, action: planAction },
      ownProjects.length > 0 ? buildProjectItems(ownProjects) : addItems,
    ),
    ...buildSection(
      'shared',
      { title: t('projects.shared'), count: sharedProjects.length },
      buildProjectItems(sharedProjects),
    ),
  ];
  if (activeProjects.length === 0) {
    const actions = planAction ? [createAction, planAction] : [createAction];
    activeItems.push(
      buildEmptyItem({
        icon: 'folder-outline',
        title: t('projects.emptyTitle'),
        message: t('projects.emptyMessage'),
        actions,
        isCompact: true,
      }),
    );
  }
  const deletedItem = {
    key: 'deleted',
    element: (
      <ListRow
        leading={<Icon name="trash-can-outline" size={28} color="mutedText" />}
        title={t('projects.deleted')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    ),
  };

  return (
    <Screen
      title={t('projects.title')}
      leading={settingsAction}
      actions={[searchAction, createAction]}
    >
      <SyncedList
        items={[
          buildInsetItem('tiles', <ListTiles />),
          ...activeItems,
          ...archivedItems,
          deletedItem,
        ]}
      />
    </Screen>
  );
}
