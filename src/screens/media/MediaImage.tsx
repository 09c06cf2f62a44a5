import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';
import { MediaPlaceholder } from './MediaPlaceholder';
import { UploadStatus } from './UploadStatus';
import { useMediaSource } from './useMediaSource';

const INITIAL_ASPECT_RATIO = 2;
/** A taller image, such as a screenshot, is letterboxed so that it does not fill the screen. */
const MIN_ASPECT_RATIO = 3 / 4;

interface MediaImageProps {
  mediaId: string;
  label?: string;
  /** Removes whatever references the image, after the user has cancelled its upload. */
  onCancelUpload?: () => void;
}

/** A full-width image with its loading and upload states. It contains buttons, so do not wrap it in one. */
export function MediaImage({ mediaId, label, onCancelUpload }: MediaImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, uri, retry } = useMediaSource(mediaId, 'cache');
  return (
    <View style={styles.container}>
      {uri === null ? (
        <MediaPlaceholder status={status} retry={retry} />
      ) : (
        <FittedImage key={uri} uri={uri} label={label ?? t('media.image')} onRetry={retry} />
      )}
      <UploadStatus mediaId={mediaId} onCancel={onCancelUpload} />
    </View>
  );
}

interface FittedImageProps {
  uri: string;
  label: string;
  onRetry: () => void;
}

function FittedImage({ uri, label, onRetry }: FittedImageProps): ReactNode {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(Math.max(width / height, MIN_ASPECT_RATIO)),
      () => setHasDecodeError(true),
    );
  }, [uri]);

  if (hasDecodeError) {
    return <MediaPlaceholder status="failed" retry={onRetry} />;
  }
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const useStyles = createStyles(palette => ({
  container: { gap: 6 },
  image: { width: '100%', borderRadius: RADII.tile, backgroundColor: palette.mutedSurface },
}));
