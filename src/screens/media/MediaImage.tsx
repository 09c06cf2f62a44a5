import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';
import { MediaPlaceholder } from './MediaPlaceholder';
import { UploadStatus } from './UploadStatus';
import { useImageSource } from './useImageSource';

/** A taller image, such as a screenshot, is letterboxed so that it does not fill the screen. */
const MIN_ASPECT_RATIO = 3 / 4;

interface MediaImageProps {
  mediaId: string;
  /** Removes whatever references the image, after the user has cancelled its upload. */
  onCancelUpload?: () => void;
}

/** A full-width image with its loading and upload states. A tap opens it full screen. */
export function MediaImage({ mediaId, onCancelUpload }: MediaImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useWorkspaceNavigation();
  const { status, uri, aspectRatio, retry } = useImageSource(mediaId);
  const openImage = (): void => {
    Keyboard.dismiss();
    navigation.navigate('Image', { mediaId });
  };
  return (
    <View style={styles.container}>
      {uri === null ? (
        <MediaPlaceholder status={status} retry={retry} />
      ) : (
        <Touchable aria-label={t('media.openImage')} onPress={openImage}>
          <Image
            accessible
            role="img"
            aria-label={t('media.image')}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.image, { aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) }]}
          />
        </Touchable>
      )}
      <UploadStatus mediaId={mediaId} onCancel={onCancelUpload} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  container: { gap: 6 },
  image: { width: '100%', borderRadius: RADII.tile, backgroundColor: palette.mutedSurface },
}));
