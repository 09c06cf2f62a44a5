import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import type { Action } from '../../../components/IconButton';
import { useShowToast } from '../../../components/ToastProvider';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { formatElapsedTime } from '../../../domain/elapsedTime';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import { createNoteFromText } from '../../../store/notes/noteActions';
import { selectNote } from '../../../store/notes/noteSelectors';

/** Saves a result as a note, or opens the note that this device has saved. */
export function useResultNoteAction(
  runId: string,
  title: string,
  result: Schemas['AgentRunResult'],
): Pick<Action, 'label' | 'onPress'> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();
  const [noteId, setNoteId] = useLocalValue({ key: `agentResultNote:${runId}`, defaultValue: '' });
  const isSaved = useSelector(state => selectNote(state, noteId) !== undefined);

  const saveNote = (): void => {
    // The note stays out of the task's project, whose members cannot see the bases that it quotes.
    setNoteId(createNoteFromText(store, { title, text: buildNoteText(result, t) }));
    showToast({ message: t('agents.noteSaved') });
  };
  return isSaved
    ? { label: t('agents.openNote'), onPress: () => navigation.navigate('Note', { noteId }) }
    : { label: t('agents.saveNote'), onPress: saveNote };
}

function buildNoteText({ text, citations }: Schemas['AgentRunResult'], t: TFunction): string {
  const sourceLines = citations.map(({ title, page, startSec }) =>
    [
      title,
      page !== null && t('search.page', { page }),
      startSec !== null && formatElapsedTime(startSec),
    ]
      .filter(Boolean)
      .join(' · '),
  );
  return citations.length > 0
    ? [text, `# ${t('agents.sources')}`, ...sourceLines].join('\n')
    : text;
}
