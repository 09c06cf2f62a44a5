import { useTranslation } from 'react-i18next';
import type { Share } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useShowToast } from '../../components/ToastProvider';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectRole } from '../../store/access';
import { SharingSheet } from './SharingSheet';
import { useAcceptShare } from './useAcceptShare';

/** The header action that opens the sharing sheet. Showing it also accepts the user's invitation to the item. */
export function useShareAction(itemType: Share['itemType'], itemId: string): Action {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  // Undefined for a new note, which has no record until it has content.
  const role = useSelector(state => {
    const item = state.records[itemType].get(itemId);
    return item && selectRole(state, item);
  });
  useAcceptShare(itemId);

  const openSharing = (): void => {
    if (role) {
      openSheet(<SharingSheet itemType={itemType} itemId={itemId} />);
    } else {
      showToast({ message: t('sharing.emptyNote') });
    }
  };
  return role === 'editor' || role === 'viewer'
    ? { icon: 'account-multiple-outline', label: t('sharing.people'), onPress: openSharing }
    : { icon: 'account-plus-outline', label: t('sharing.share'), onPress: openSharing };
}
