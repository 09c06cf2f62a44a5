import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Share } from '../../api/types';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useConfirm } from '../../components/sheet/useConfirm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../theme/ThemeProvider';
import { MemberRow } from './MemberRow';
import { RoleSheet } from './RoleSheet';
import { useSharesApi } from './useSharesApi';

interface CollaboratorRowProps {
  share: Share;
  canManage: boolean;
}

export function CollaboratorRow({ share, canManage }: CollaboratorRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const openSheet = useOpenSheet();
  const confirm = useConfirm();
  const { changeRole, deleteShare } = useSharesApi();
  const request = useAsyncAction((_signal, sendRequest: () => Promise<void>) => sendRequest());
  const name = share.userName || share.email;
  const roleName = t(`projects.roles.${share.role}`);

  const removeCollaborator = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('sharing.removeTitle'),
      message: t('sharing.removeMessage', { name }),
      confirmLabel: t('sharing.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await request.run(() => deleteShare(share.id));
    }
  };
  const pickRole = (): Promise<void> =>
    openSheet(
      <RoleSheet
        title={share.email}
        value={share.role}
        onSelect={role => request.run(() => changeRole(share.id, role))}
        onRemove={removeCollaborator}
      />,
    );
  const control = request.isRunning ? (
    <ActivityIndicator aria-label={t('common.loading')} color={palette.mutedText} />
  ) : (
    <Chip
      label={roleName}
      accessibilityLabel={`${name}: ${roleName}`}
      trailingIcon="chevron-down"
      onPress={pickRole}
    />
  );

  return (
    <>
      <MemberRow
        name={share.userName}
        email={share.email}
        memberRole={share.role}
        control={canManage && control}
      />
      <ErrorText message={request.errorMessage} />
    </>
  );
}
