import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_BLOCK_COUNT, MAX_NOTE_KB } from '../../../../server/src/domain/note-content';
import { useShowToast } from '../../../components/ToastProvider';
import { useWorkspace } from '../../../context/WorkspaceProvider';
import { NoteDraft } from '../../../store/notes/NoteDraft';
import { useAppStateChange } from '../../../utils/useAppStateChange';
import { NoteEditor } from './NoteEditor';

const LIMIT_VALUES = { blockCount: MAX_NOTE_BLOCK_COUNT, size: MAX_NOTE_KB };

/** Opens the note for as long as the calling component is mounted. */
export function useNoteEditor(noteId: string, newNoteProjectId: string | null): NoteEditor {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const showToast = useShowToast();
  const [editor] = useState(
    () =>
      new NoteEditor(new NoteDraft(store, noteId, newNoteProjectId), limit =>
        showToast({ message: t(`notes.limits.${limit}`, { limit: LIMIT_VALUES[limit] }) }),
      ),
  );
  useEffect(() => editor.draft.followWorkspace(), [editor]);
  useAppStateChange(() => editor.draft.saveNow());
  return editor;
}
