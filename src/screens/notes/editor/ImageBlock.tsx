import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useSelector } from '../../../context/WorkspaceProvider';
import { selectPendingUpload } from '../../../store/media/mediaSelectors';
import { MediaImage } from '../../media/MediaImage';

/** Without `onRemove` the image is read-only. */
export function ImageBlock({
  imageId,
  onRemove,
}: {
  imageId: string;
  onRemove?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  // A pending upload has its own Cancel button, which also removes the block.
  const isUploading = useSelector(state => Boolean(selectPendingUpload(state, imageId)));
  return (
    <View style={styles.block}>
      <MediaImage mediaId={imageId} onCancelUpload={onRemove} />
      {onRemove && !isUploading && (
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            variant="muted"
            label={t('notes.removeImage')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginVertical: 8 },
  removeButton: { position: 'absolute', top: 4, right: 4 },
});
