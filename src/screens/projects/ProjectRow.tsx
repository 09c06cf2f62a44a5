import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { useToday } from '../../utils/useNow';
import { useProjectProgress } from './useProjectProgress';

export function ProjectRow({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const today = useToday();
  const role = useSelector(state => selectRole(state, project));
  const { doneCount, totalCount, overdueCount, nextDueDate, stalledDayCount } = useProjectProgress(
    project.id,
  );
  const isActive = project.status === 'active';

  return (
    <ListRow
      leading={<ProgressRing fraction={doneCount / Math.max(totalCount, 1)} hue={project.color} />}
      title={project.title || t('common.untitled')}
      meta={[
        role !== 'owner' && { icon: 'account-multiple-outline', text: t(`projects.roles.${role}`) },
        {
          text:
            totalCount > 0
              ? t('projects.doneOfTotal', { done: doneCount, total: totalCount })
              : t('projects.noTasks'),
        },
        isActive &&
          overdueCount > 0 && {
            text: t('projects.overdueCount', { count: overdueCount }),
            isDanger: true,
          },
        isActive && overdueCount === 0 && nextDueDate === today && { text: t('projects.dueToday') },
      ]}
      badge={
        isActive &&
        stalledDayCount !== null && { label: t('projects.stalled', { count: stalledDayCount }) }
      }
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}
