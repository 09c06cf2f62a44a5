import { type ReactNode, useEffect } from 'react';
import type { Role } from '../../../server/src/domain/roles';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps, WorkspaceRoutes } from '../../navigation/routes';
import { selectRole } from '../../store/access';
import { selectNote } from '../../store/notes/noteSelectors';
import { selectProject } from '../../store/projects/projectSelectors';
import type { WorkspaceState } from '../../store/workspaceStore';
import { BlockList } from './editor/BlockList';
import { EditorToolbar } from './editor/EditorToolbar';
import { useNoteEditor } from './editor/useNoteEditor';
import { NoteHeader } from './NoteHeader';
import { useNoteHeaderActions } from './useNoteHeaderActions';

/** It excludes the note's content, so that an autosave does not re-render the screen. */
interface NoteAccess {
  projectId: string | null;
  role: Role;
  isNew: boolean;
}

export function NoteScreen({ route: { params }, navigation }: ScreenProps<'Note'>): ReactNode {
  const access = useSelector(state => selectNoteAccess(state, params));
  const isJustCreated = params.newNote !== undefined && access?.isNew === false;
  // Without this, a note that is deleted elsewhere would be shown as new again.
  useEffect(() => {
    if (isJustCreated) {
      navigation.setParams({ newNote: undefined });
    }
  }, [isJustCreated, navigation]);

  return access ? <NoteContent noteId={params.noteId} {...access} /> : <MissingRecordScreen />;
}

function NoteContent({
  noteId,
  projectId,
  role,
  isNew,
}: NoteAccess & { noteId: string }): ReactNode {
  const editor = useNoteEditor(noteId, projectId);
  const headerActions = useNoteHeaderActions(editor.draft, projectId, role);
  const canEdit = role !== 'viewer';
  return (
    <Screen actions={headerActions} footer={canEdit && <EditorToolbar editor={editor} />}>
      <BlockList
        editor={editor}
        canEdit={canEdit}
        header={
          <NoteHeader editor={editor} projectId={projectId} canEdit={canEdit} isNew={isNew} />
        }
      />
    </Screen>
  );
}

function selectNoteAccess(
  state: WorkspaceState,
  { noteId, newNote }: WorkspaceRoutes['Note'],
): NoteAccess | undefined {
  const note = selectNote(state, noteId);
  if (note) {
    return { projectId: note.projectId, role: selectRole(state, note), isNew: false };
  }
  const project = selectProject(state, newNote?.projectId);
  return (
    newNote && { ...newNote, role: project ? selectRole(state, project) : 'owner', isNew: true }
  );
}
