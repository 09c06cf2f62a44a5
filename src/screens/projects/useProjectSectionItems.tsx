import type { Role } from '../../../server/src/domain/roles';
import type { ListItem } from '../../components/screen/ScreenList';
import { useSectionItems } from '../../components/screen/useSectionItems';
import { useAttachedBasesSection } from '../knowledge/knowledgeSections';
import { useProjectNotesSection } from '../notes/noteSections';
import { useRecordingsSection } from '../recordings/useRecordingsSection';
import { useProjectTasksSection } from './useProjectTasksSection';

/** A chip for each section that `role` can see, followed by the items of the selected one. */
export function useProjectSectionItems(
  projectId: string,
  role: Role,
  highlightedTaskId?: string,
): ListItem[] {
  const canEdit = role !== 'viewer';
  const tasksSection = useProjectTasksSection(projectId, canEdit, highlightedTaskId);
  const notesSection = useProjectNotesSection(projectId, canEdit);
  const basesSection = useAttachedBasesSection({ targetType: 'project', targetId: projectId });
  const recordingsSection = useRecordingsSection(projectId);

  const sections = [tasksSection, notesSection];
  if (role === 'owner') {
    sections.push(basesSection);
  }
  // Three chips fit a narrow phone. Capture starts a project's first recording.
  if (recordingsSection.count > 0) {
    sections.push(recordingsSection);
  }
  return useSectionItems(sections);
}
