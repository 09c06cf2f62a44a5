import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { moveNote } from '../../store/notes/noteActions';
import { ProjectPickerSheet } from '../projects/ProjectPickerSheet';

export function useNoteOwnerActions(
  noteId: string,
  projectId: string | null,
): { moveAction: Action; deleteAction: Action } {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const openSheet = useOpenSheet();
  const deleteRecord = useDeleteRecord();
  const projectPicker = (
    <ProjectPickerSheet
      projectId={projectId}
      noProjectLabel={t('notes.noProject')}
      onSelect={selectedId => moveNote(store, noteId, selectedId)}
    />
  );
  return {
    moveAction: {
      icon: 'folder-outline',
      label: t('notes.move'),
      onPress: () => openSheet(projectPicker),
    },
    deleteAction: {
      icon: 'trash-can-outline',
      label: t('notes.delete'),
      isDestructive: true,
      onPress: () => deleteRecord('note', noteId),
    },
  };
}
