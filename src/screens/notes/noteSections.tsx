import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { Note } from '../../api/types';
import { AddRow } from '../../components/AddRow';
import type { Action } from '../../components/IconButton';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import type { ListSection } from '../../components/screen/useSectionItems';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectNotes } from '../../store/notes/noteSelectors';
import { buildEmptyItem } from '../sync/SyncedList';
import { NoteCard } from './NoteCard';

/** The user's own notes, followed by those that others shared. */
export function useLibraryNotesSection(): ListSection {
  const { t } = useTranslation();
  const createAction = useCreateNoteAction(null);
  const userId = useSelector(state => state.userId);
  const notes = useSelector(selectNotes);
  const ownNotes = notes.filter(note => note.ownerId === userId);
  const sharedNotes = notes.filter(note => note.ownerId !== userId);

  const emptyItem = buildEmptyItem({
    icon: 'note-text-outline',
    title: t('notes.emptyTitle'),
    message: t('notes.emptyMessage'),
    actions: [createAction],
  });
  const items = [
    buildAddItem(createAction),
    ...buildNoteItems(ownNotes, false),
    ...buildSection(
      'shared-notes',
      { title: t('projects.shared'), count: sharedNotes.length },
      buildNoteItems(sharedNotes, false),
    ),
  ];
  return {
    key: 'notes',
    label: t('notes.title'),
    count: notes.length,
    items: notes.length > 0 ? items : [emptyItem],
  };
}

export function useProjectNotesSection(projectId: string, canEdit: boolean): ListSection {
  const { t } = useTranslation();
  const createAction = useCreateNoteAction(projectId);
  const notes = useSelector(state =>
    selectNotes(state).filter(note => note.projectId === projectId),
  );
  const actions = canEdit ? [createAction] : [];

  const emptyItem = buildEmptyItem({
    icon: 'note-text-outline',
    title: t('notes.emptyTitle'),
    message: t('notes.projectEmptyMessage'),
    actions,
    isCompact: true,
  });
  const items = [...actions.map(buildAddItem), ...buildNoteItems(notes, true)];
  return {
    key: 'notes',
    label: t('notes.title'),
    count: notes.length,
    items: notes.length > 0 ? items : [emptyItem],
  };
}

function useCreateNoteAction(projectId: string | null): Action {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  return {
    icon: 'plus',
    label: t('notes.new'),
    onPress: () => navigation.navigate('Note', { noteId: createUuid(), newNote: { projectId } }),
  };
}

function buildAddItem({ label, onPress }: Action): ListItem {
  return { key: 'add-note', element: <AddRow label={label} onPress={onPress} /> };
}

function buildNoteItems(notes: Note[], isProjectList: boolean): ListItem[] {
  return notes.map(note => ({
    key: note.id,
    element: <NoteCard note={note} isProjectList={isProjectList} />,
  }));
}
