import { useTranslation } from 'react-i18next';
import { getNoteMarkdown } from '../../../server/src/domain/note-content';
import type { Role } from '../../../server/src/domain/roles';
import type { Action } from '../../components/IconButton';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { useCopyText } from '../../hooks/useCopyText';
import { useWorkspaceNavigation } from '../../navigation/routes';
import type { NoteDraft } from '../../store/notes/NoteDraft';
import { selectNoteVersions } from '../../store/notes/noteSelectors';
import { useShareAction } from '../sharing/useShareAction';
import { useOpenVersions } from './NoteVersionsSheet';
import { useNoteOwnerActions } from './useNoteOwnerActions';

/** The share button and the button that opens the note's menu. */
export function useNoteHeaderActions(
  draft: NoteDraft,
  projectId: string | null,
  role: Role,
): Action[] {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const copyText = useCopyText();
  const openVersions = useOpenVersions(draft);
  const shareAction = useShareAction('note', draft.noteId);
  const { moveAction, deleteAction } = useNoteOwnerActions(draft.noteId, projectId);
  const hasVersions = useSelector(state => selectNoteVersions(state, draft.noteId).length > 0);

  // A new note has no record until its first input.
  const requireRecord = (action: Action): Action => ({
    ...action,
    onPress: () => {
      draft.saveNow({ isRecordRequired: true });
      action.onPress();
    },
  });
  const deleteAndClose = (): void => {
    navigation.goBack();
    deleteAction.onPress();
  };

  const openMenu = (): void => {
    const { title, blocks } = draft.state.getState();
    // A selection cannot span the blocks' inputs, so this is the way to copy a whole note.
    const copyNote = (): void => copyText(`${title}\n${getNoteMarkdown(blocks, () => '')}`.trim());
    const actions: Action[] = [
      { icon: 'content-copy', label: t('notes.copyText'), onPress: copyNote },
    ];
    if (hasVersions && role !== 'viewer') {
      actions.push({ icon: 'history', label: t('notes.versions'), onPress: openVersions });
    }
    if (role === 'owner') {
      actions.push(
        requireRecord(moveAction),
        requireRecord({ ...deleteAction, onPress: deleteAndClose }),
      );
    }
    openSheet(<MenuSheet title={title || t('common.untitled')} actions={actions} />);
  };

  return [
    requireRecord(shareAction),
    { icon: 'dots-horizontal', label: t('common.more'), onPress: openMenu },
  ];
}
