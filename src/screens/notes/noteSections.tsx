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
  const userId = useSelector(state => state.userId);
  const notes = useSelector(selectNotes);
  const ownNotes = notes.filter(note => note.ownerId === userId);
  const sharedNotes = notes.filter(note => note.ownerId !== userId);
  return useNotesSection({
    projectId: null,
    canEdit: true,
    noteCount: notes.length,
    noteItems: [
      ...buildNoteItems(ownNotes, false),
      ...buildSection(
        'shared-notes',
        { title: t('projects.shared'), count: sharedNotes.length },
        buildNoteItems(sharedNotes, false),
      ),
    ],
  });
}

export function useProjectNotesSection(projectId: string, canEdit: boolean): ListSection {
  const notes = useSelector(state =>
    selectNotes(state).filter(note => note.projectId === projectId),
  );
  return useNotesSection({
    projectId,
    canEdit,
    noteCount: notes.length,
    noteItems: buildNoteItems(notes, true),
  });
}

interface NotesSectionOptions {
  /** Null in the library. */
  projectId: string | null;
  canEdit: boolean;
  noteCount: number;
  noteItems: ListItem[];
}

function useNotesSection({
  projectId,
  canEdit,
  noteCount,
  noteItems,
}: NotesSectionOptions): ListSection {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const createAction: Action = {
    icon: 'plus',
    label: t('notes.new'),
    onPress: () => navigation.navigate('Note', { noteId: createUuid(), newNote: { projectId } }),
  };
  const emptyItem = buildEmptyItem({
    icon: 'note-text-outline',
    title: t('notes.emptyTitle'),
    message: t(projectId === null ? 'notes.emptyMessage' : 'notes.projectEmptyMessage'),
    actions: canEdit ? [createAction] : [],
    isCompact: projectId !== null,
  });
  const addItems = canEdit ? [{ key: 'add-note', element: <AddRow {...createAction} /> }] : [];
  return {
    key: 'notes',
    label: t('notes.title'),
    count: noteCount,
    items: noteCount > 0 ? [...addItems, ...noteItems] : [emptyItem],
  };
}

function buildNoteItems(notes: Note[], isProjectList: boolean): ListItem[] {
  return notes.map(note => ({
    key: note.id,
    element: <NoteCard note={note} isProjectList={isProjectList} />,
  }));
}
