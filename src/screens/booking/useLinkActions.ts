import { useTranslation } from 'react-i18next';
import type { BookingLink } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { useCopyText } from '../../hooks/useCopyText';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useWorkspaceNavigation } from '../../navigation/routes';

type LinkActions = Record<'copyAction' | 'previewAction' | 'editAction' | 'deleteAction', Action>;

/** Copying and previewing need `link.url`, which is empty until the link has synced. */
export function useLinkActions(link: BookingLink): LinkActions {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const deleteRecord = useDeleteRecord();
  return {
    copyAction: {
      icon: 'content-copy',
      label: t('booking.copy'),
      onPress: () => copyText(link.url),
    },
    previewAction: {
      icon: 'eye-outline',
      label: t('booking.preview'),
      onPress: () => openUrl(link.url),
    },
    editAction: {
      icon: 'pencil-outline',
      label: t('booking.edit'),
      onPress: () => navigation.navigate('BookingLinkEditor', { linkId: link.id }),
    },
    deleteAction: {
      icon: 'trash-can-outline',
      label: t('booking.delete'),
      isDestructive: true,
      onPress: () => deleteRecord('bookingLink', link.id),
    },
  };
}
