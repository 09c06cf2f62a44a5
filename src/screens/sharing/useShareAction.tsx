import { useTranslation } from 'react-i18next';
import type { Share } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useSelector } from '../../context/WorkspaceProvider';
import { SharingSheet } from './SharingSheet';
import { useAcceptShare } from './useAcceptShare';

/** The header action that opens the sharing sheet. Showing it also accepts the user's invitation to the item. */
export function useShareAction(itemType: Share['itemType'], itemId: string): Action {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const isCollaborator = useSelector(({ records, userId }) => {
    const item = records[itemType].get(itemId);
    return item !== undefined && item.ownerId !== userId;
  });
  useAcceptShare(itemId);

  const openSharing = (): Promise<void> =>
    openSheet(<SharingSheet itemType={itemType} itemId={itemId} />);
  return isCollaborator
    ? { icon: 'account-multiple-outline', label: t('sharing.people'), onPress: openSharing }
    : { icon: 'account-plus-outline', label: t('sharing.share'), onPress: openSharing };
}
