import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { selectOwnShare } from '../../store/shares/shareSelectors';
import { InvitationForm } from './InvitationForm';
import { MemberList } from './MemberList';
import { useLeaveItem } from './useLeaveItem';
import type { ItemKey } from './useSharesApi';

/** Lists who has access to a project or note. The owner manages them, and a collaborator can leave. */
export function SharingSheet({ itemType, itemId }: ItemKey): ReactNode {
  const { t } = useTranslation();
  const item = useSelector(state => state.records[itemType].get(itemId));
  const isOwner = useSelector(state => item?.ownerId === state.userId);
  const ownShare = useSelector(state => selectOwnShare(state, itemId));
  const isOffline = useSelector(state => state.connection === 'offline');
  const { leaveItem, isLeaving, errorMessage } = useLeaveItem();

  if (!item || item.deletedAt !== null) {
    return (
      <>
        <SheetHeader title={t('common.missingTitle')} hasDoneButton />
        <Text variant="control" color="secondaryText">
          {t('common.missingMessage')}
        </Text>
      </>
    );
  }
  const title = item.title || t('common.untitled');

  return (
    <>
      <SheetHeader
        title={isOwner ? t('sharing.title', { title }) : t('sharing.people')}
        hasDoneButton
      />
      {isOffline && <Notice hue="gray" icon="cloud-off-outline" message={t('sharing.offline')} />}
      {isOwner && <InvitationForm itemType={itemType} itemId={itemId} isDisabled={isOffline} />}
      <MemberList
        itemId={itemId}
        projectId={'projectId' in item ? item.projectId : null}
        canManage={isOwner && !isOffline}
      />
      {errorMessage !== null && <Notice message={errorMessage} />}
      {ownShare && (
        <Button
          icon="logout"
          label={t(`sharing.leave.${itemType}`)}
          variant="secondary"
          isDisabled={isOffline}
          isLoading={isLeaving}
          onPress={() => leaveItem(ownShare, title)}
        />
      )}
      {isOwner && (
        <Text variant="subtitle" color="mutedText">
          {t(`sharing.scope.${itemType}`)}
        </Text>
      )}
    </>
  );
}
