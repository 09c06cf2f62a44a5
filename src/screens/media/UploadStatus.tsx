import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { RADII, SHADOWS, SIZES } from '../../theme/tokens';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useUpload } from './useUpload';

interface UploadStatusProps {
  mediaId: string;
  /** Removes whatever references the media. */
  onCancel?: () => void;
}

/** The progress of an upload with Cancel, or its failure with Retry. Renders nothing once it has finished. */
export function UploadStatus({ mediaId, onCancel }: UploadStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUpload(mediaId);
  const hasFailed = upload?.status === 'failed';
  useAnnouncement(hasFailed ? upload.statusText : null);
  if (!upload) {
    return null;
  }
  const cancelUpload = (): void => {
    upload.cancel();
    onCancel?.();
  };

  return (
    <View style={styles.panel}>
      <View style={styles.summary}>
        <Icon
          name={hasFailed ? 'alert-circle-outline' : 'cloud-upload-outline'}
          color={hasFailed ? 'danger' : 'mutedText'}
        />
        <Text variant="chip" color={hasFailed ? 'text' : 'secondaryText'} style={styles.statusText}>
          {upload.statusText}
        </Text>
        <View style={styles.progress}>
          {upload.status === 'uploading' && (
            <ProgressBar label={t('media.uploadProgress')} fraction={upload.fraction} />
          )}
        </View>
        <IconButton icon="close" label={t('media.cancelUpload')} onPress={cancelUpload} />
      </View>
      {hasFailed && (
        <View style={styles.failure}>
          <Text role="alert" variant="subtitle" color="secondaryText">
            {upload.errorMessage}
          </Text>
          <View style={styles.buttons}>
            {upload.openPlans && (
              <Button label={t('media.seePlans')} size="small" onPress={upload.openPlans} />
            )}
            <Button
              label={t('common.retry')}
              size="small"
              variant={upload.openPlans ? 'secondary' : 'primary'}
              onPress={upload.retry}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const ICON_GAP = 8;

const useStyles = createStyles(palette => ({
  panel: {
    paddingLeft: 12,
    borderRadius: RADII.tile,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.card,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  statusText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  progress: { flex: 1 },
  failure: { gap: 4, paddingLeft: SIZES.icon + ICON_GAP, paddingRight: 12, paddingBottom: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
