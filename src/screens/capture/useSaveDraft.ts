import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import { useWorkspace } from '../../context/WorkspaceProvider';
import type { DraftFields } from '../../domain/capture/drafts';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { createRecordFromDraft } from '../../store/captures/captureActions';

/** Returns a function that creates a draft's record and offers to open it. */
export function useSaveDraft(): (draft: DraftFields) => void {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();

  return draft => {
    const recordId = createRecordFromDraft(store, draft);
    const openRecord = {
      task: () => navigation.navigate('Task', { taskId: recordId }),
      event: () => navigation.navigate('Event', { eventId: recordId }),
      note: () => navigation.navigate('Note', { noteId: recordId }),
    }[draft.type];
    showToast({
      message: t(`capture.added.${draft.type}`),
      actions: [{ label: t('common.open'), onPress: openRecord }],
    });
  };
}
