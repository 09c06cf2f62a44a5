import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { KnowledgeItem } from '../../../api/types';
import type { Action } from '../../../components/IconButton';
import { useShowToast } from '../../../components/ToastProvider';
import { useWorkspaceNavigation } from '../../../navigation/routes';

/** Opens an item's note or link, or shares its file. */
export function useSourceAction(
  { noteId, url, mediaId }: KnowledgeItem,
  shareMedia: (mediaId: string) => void,
): Action {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const showToast = useShowToast();
  if (noteId !== null) {
    return {
      icon: 'note-edit-outline',
      label: t('knowledge.openNote'),
      onPress: () => navigation.navigate('Note', { noteId }),
    };
  }
  if (url !== null) {
    const showFailure = (): void =>
      showToast({ message: t('knowledge.reasons.link_unreachable.summary') });
    return {
      icon: 'open-in-new',
      label: t('knowledge.openLink'),
      onPress: () => Linking.openURL(url).catch(showFailure),
    };
  }
  return {
    icon: 'export-variant',
    label: t('knowledge.shareFile'),
    onPress: () => mediaId && shareMedia(mediaId),
  };
}
