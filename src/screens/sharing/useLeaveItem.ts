import { useTranslation } from 'react-i18next';
import type { Share } from '../../api/types';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectOwnShare } from '../../store/shares/shareSelectors';
import { useSharesApi } from './useSharesApi';

interface LeaveItem {
  leaveItem: (ownShare: Share, title: string) => Promise<void>;
  isLeaving: boolean;
  errorMessage: string | null;
}

/** Asks, deletes the user's own share, and closes the item's screen unless its project is still shared. */
export function useLeaveItem(): LeaveItem {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { deleteShare } = useSharesApi();
  const navigation = useWorkspaceNavigation();
  const closeSheet = useCloseSheet();
  const confirm = useConfirm();

  const deletion = useAsyncAction(async (signal, shareId: string, keepsAccess: boolean) => {
    await deleteShare(shareId);
    // After the sheet was dismissed, the user may be on another screen.
    if (!keepsAccess && !signal.aborted) {
      closeSheet();
      navigation.goBack();
    }
  });

  const leaveItem = async ({ id, itemType, itemId }: Share, title: string): Promise<void> => {
    const state = store.getState();
    const keepsAccess = Boolean(selectOwnShare(state, state.records.note.get(itemId)?.projectId));
    const isConfirmed = await confirm({
      title: t('sharing.leaveTitle', { title }),
      message: t(keepsAccess ? 'sharing.leaveKeepsAccess' : 'sharing.leaveMessage'),
      confirmLabel: t(`sharing.leave.${itemType}`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run(id, keepsAccess);
    }
  };
  return { leaveItem, isLeaving: deletion.isRunning, errorMessage: deletion.errorMessage };
}
