import type { ReactNode } from 'react';
import type { Project } from '../../api/types';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectProject } from '../../store/projects/projectSelectors';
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
  const role = useSelector(state => selectRole(state, project));
  const menuActions = useProjectMenuActions(project, role);
  const taskItems = useProjectTaskItems(project.id, role !== 'viewer', highlightedTaskId);
  return (
    <Screen actions={menuActions}>
      <SyncedList
        items={[
          { key: 'summary', element: <ProjectSummary project={project} role={role} /> },
          ...taskItems,
        ]}
      />
    </Screen>
  );
}
