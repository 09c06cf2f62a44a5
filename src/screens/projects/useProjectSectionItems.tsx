import { useState } from 'react';
import type { Role } from '../../../server/src/domain/roles';
import type { ListItem } from '../../components/screen/ScreenList';
import { useAttachedBasesSection } from '../knowledge/knowledgeSections';
import { useProjectNotesSection } from '../notes/noteSections';
import { useRecordingsSection } from '../recordings/useRecordingsSection';
import { type ProjectSection, SectionTabs } from './SectionTabs';
import { useProjectTasksSection } from './useProjectTasksSection';

/** A tab for each section that `role` can see, followed by the items of the selected one. */
export function useProjectSectionItems(
  projectId: string,
  role: Role,
  highlightedTaskId?: string,
): ListItem[] {
  const [selectedKey, setSelectedKey] = useState<string>();
  const canEdit = role !== 'viewer';
  const tasksSection = useProjectTasksSection(projectId, canEdit, highlightedTaskId);
  const notesSection = useProjectNotesSection(projectId, canEdit);
  const basesSection = useAttachedBasesSection({ targetType: 'project', targetId: projectId });
  const recordingsSection = useRecordingsSection(projectId);

  const sections: ProjectSection[] = [
    { ...tasksSection, icon: 'check-circle-outline' },
    { ...notesSection, icon: 'note-text-outline' },
  ];
  if (role === 'owner') {
    sections.push(
      { ...basesSection, icon: 'book-open-variant-outline' },
      { ...recordingsSection, icon: 'microphone-outline' },
    );
  }
  const { key, items } = sections.find(section => section.key === selectedKey) ?? tasksSection;
  const tabs = <SectionTabs sections={sections} selectedKey={key} onSelect={setSelectedKey} />;
  return [{ key: 'section-tabs', element: tabs }, ...items];
}
