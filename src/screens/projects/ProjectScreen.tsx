import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../api/types';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSectionItems } from '../../components/screen/useSectionItems';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectProject } from '../../store/projects/projectSelectors';
import { selectOrderedOpenTasks } from '../../store/tasks/taskSelectors';
import { useAttachedBasesSection } from '../knowledge/knowledgeSections';
import { useProjectNotesSection } from '../notes/noteSections';
import { useShareAction } from '../sharing/useShareAction';
import { useRecordingsSection } from '../recordings/useRecordingsSection';
import { SyncedList } from '../sync/SyncedList';
import { ProjectSummary } from './ProjectSummary';
import { useProjectMenuActions } from './useProjectMenuActions';
import { useProjectTaskItems } from './useProjectTaskItems';

export function ProjectScreen({ route }: ScreenProps<'Project'>): ReactNode {
  const project = useSelector(state => selectProject(state, route.params.projectId));
  return project ? (
    <ProjectContent project={project} highlightedTaskId={route.params.highlightedTaskId} />
  ) : (
    <MissingRecordScreen />
  );
}

function ProjectContent({
  project,
  highlightedTaskId,
}: {
  project: Project;
  highlightedTaskId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const role = useSelector(state => selectRole(state, project));
  const canEdit = role !== 'viewer';
  const shareAction = useShareAction('project', project.id);
  const menuActions = useProjectMenuActions(project, role);
  const taskItems = useProjectTaskItems(project.id, canEdit, highlightedTaskId);
  const openTaskCount = useSelector(state => selectOrderedOpenTasks(state, project.id).length);
  const notesSection = useProjectNotesSection(project.id, canEdit);
  const knowledgeSection = useAttachedBasesSection({ targetType: 'project', targetId: project.id });
  const recordingsSection = useRecordingsSection(project.id);
  const sectionItems = useSectionItems([
    { key: 'tasks', label: t('projects.tasks'), count: openTaskCount, items: taskItems },
    notesSection,
    ...(role === 'owner' ? [knowledgeSection, recordingsSection] : []),
  ]);
  return (
    <Screen actions={[shareAction, ...menuActions]}>
      <SyncedList
        items={[
          { key: 'summary', element: <ProjectSummary project={project} role={role} /> },
          ...sectionItems,
        ]}
      />
    </Screen>
  );
}
