import { useTranslation } from 'react-i18next';
import type { KnowledgeItem } from '../../../api/types';
import type { Action } from '../../../components/IconButton';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useWorkspaceNavigation } from '../../../navigation/routes';

/** Opens an item's note or link, or shares its file. */
export function useSourceAction(
  { noteId, url, mediaId }: KnowledgeItem,
  shareMedia: (mediaId: string) => void,
): Action {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const openUrl = useOpenUrl();
  if (noteId !== null) {
    return {
      icon: 'note-edit-outline',
      label: t('notes.edit'),
      onPress: () => navigation.navigate('Note', { noteId }),
    };
  }
  if (url !== null) {
    return {
      icon: 'open-in-new',
      label: t('knowledge.openLink'),
      onPress: () => openUrl(url),
    };
  }
  return {
    icon: 'export-variant',
    label: t('knowledge.shareFile'),
    onPress: () => mediaId && shareMedia(mediaId),
  };
}
