import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Project } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import type { MetaPart } from '../../components/MetaLine';
import { ProgressRing } from '../../components/ProgressRing';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { createStyles } from '../../theme/createStyles';
import { useToday } from '../../utils/useNow';
import { useProjectActions } from './useProjectActions';
import { useProjectProgress } from './useProjectProgress';

export function ProjectRow({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useWorkspaceNavigation();
  const today = useToday();
  const role = useSelector(state => selectRole(state, project));
  const { doneCount, totalCount, overdueCount, nextDueDate, stalledDayCount } = useProjectProgress(
    project.id,
  );
  const title = project.title || t('common.untitled');
  const { menuActions, swipeActions } = useProjectActions(project, role);
  const openMenu = useOpenContextMenu(title, menuActions);

  const isActive = project.status === 'active';
  const isStalled = isActive && stalledDayCount !== null;
  const progressText = t('projects.doneOfTotal', { done: doneCount, total: totalCount });
  const meta: MetaPart[] = [
    role !== 'owner' && { icon: 'account-multiple-outline', text: t(`projects.roles.${role}`) },
    { text: totalCount > 0 ? progressText : t('projects.noTasks') },
  ];
  if (isActive && overdueCount > 0) {
    meta.push({ text: t('projects.overdueCount', { count: overdueCount }), isDanger: true });
  } else if (isActive && nextDueDate === today) {
    meta.push({ text: t('projects.dueToday') });
  }

  return (
    <SwipeRow actions={swipeActions}>
      <View style={styles.background}>
        <ListRow
          leading={
            <ProgressRing fraction={doneCount / Math.max(totalCount, 1)} hue={project.color} />
          }
          title={title}
          meta={meta}
          badge={isStalled && { label: t('projects.stalled', { count: stalledDayCount }) }}
          actions={swipeActions}
          onPress={() => navigation.navigate('Project', { projectId: project.id })}
          onLongPress={menuActions.length > 0 ? openMenu : undefined}
        />
      </View>
    </SwipeRow>
  );
}

const useStyles = createStyles(palette => ({ background: { backgroundColor: palette.canvas } }));
