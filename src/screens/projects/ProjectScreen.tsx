import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../api/types';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { useMenuAction } from '../../hooks/useMenuAction';
import { type ScreenProps, useWorkspaceNavigation } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectProject } from '../../store/projects/projectSelectors';
import { useCaptureAction } from '../capture/useCaptureAction';
import { useShareAction } from '../sharing/useShareAction';
import { SyncedList } from '../sync/SyncedList';
import { ProjectSummary } from './ProjectSummary';
import { useProjectActions } from './useProjectActions';
import { useProjectSectionItems } from './useProjectSectionItems';

/** Past this scroll offset the page title is under the header, which then repeats it. */
const HEADER_TITLE_OFFSET = 64;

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
  const navigation = useWorkspaceNavigation();
  const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
  const title = project.title || t('common.untitled');
  const role = useSelector(state => selectRole(state, project));
  const canEdit = role !== 'viewer';
  const shareAction = useShareAction('project', project.id);
  const { menuActions } = useProjectActions(project, role, navigation.goBack);
  const menuAction = useMenuAction(title, menuActions);
  const captureAction = useCaptureAction({ projectId: project.id });
  const sectionItems = useProjectSectionItems(project.id, role, highlightedTaskId);
  return (
    <Screen
      title={hasHeaderTitle ? title : undefined}
      actions={canEdit ? [shareAction, menuAction] : [shareAction]}
      floatingAction={canEdit && project.status === 'active' ? captureAction : undefined}
    >
      <SyncedList
        items={[
          { key: 'summary', element: <ProjectSummary project={project} role={role} /> },
          ...sectionItems,
        ]}
        onScroll={event =>
          setHasHeaderTitle(event.nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
        }
      />
    </Screen>
  );
}
