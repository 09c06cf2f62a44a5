import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { ListItem } from '../../components/screen/ScreenList';
import { useSelector } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectUnsavedCaptures } from '../../store/captures/captureSelectors';

/** A row for each capture whose drafts are neither saved nor discarded. */
export function useCaptureDraftItems(): ListItem[] {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  return useSelector(selectUnsavedCaptures).map(({ id, drafts }) => ({
    key: `capture:${id}`,
    element: (
      <ListRow
        leading={<IconTile icon="creation-outline" hue="violet" />}
        title={t('capture.review.pending', { count: drafts.length })}
        meta={drafts.map(draft => ({ text: draft.title }))}
        onPress={() => navigation.navigate('CaptureReview', { captureId: id })}
      />
    ),
  }));
}
