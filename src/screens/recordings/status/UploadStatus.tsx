import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSelector, useWorkspace } from '../../../context/WorkspaceProvider';
import { retryUpload, suspendUploads } from '../../../store/media/mediaActions';
import type { PendingUpload } from '../../../store/media/mediaSelectors';
import { useUpload } from '../../media/useUpload';
import { ProgressCard } from './ProgressCard';

interface UploadStatusProps {
  /** Empty if only the end of the recording has yet to sync. */
  uploads: PendingUpload[];
  segmentCount: number;
}

/** The upload of a recording that was made on this device. */
export function UploadStatus({ uploads, segmentCount }: UploadStatusProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const isOnline = useSelector(state => state.connection === 'online');
  const mediaIds = uploads.map(upload => upload.mediaId);
  const firstUpload = useUpload(mediaIds[0] ?? null);
  const retryUploads = (): void => mediaIds.forEach(mediaId => retryUpload(store, mediaId));

  if (uploads.some(upload => upload.errorCode === 'cancelled')) {
    return (
      <Notice
        hue="gray"
        icon="cloud-upload-outline"
        message={t('recordings.uploadCancelled')}
        action={{ label: t('recordings.upload'), onPress: retryUploads }}
      />
    );
  }
  if (!isOnline) {
    return <Notice hue="gray" icon="cloud-off-outline" message={t('recordings.uploadOffline')} />;
  }
  if (firstUpload?.status === 'failed') {
    const { statusText, openPlans } = firstUpload;
    return (
      <Notice
        message={t('recordings.uploadFailed', { reason: statusText })}
        action={{ label: t('common.retry'), onPress: retryUploads }}
        secondaryAction={openPlans && { label: t('media.seePlans'), onPress: openPlans }}
      />
    );
  }
  const fraction = firstUpload ? 1 - (uploads.length - firstUpload.fraction) / segmentCount : 1;
  return (
    <ProgressCard
      message={t('media.uploading', { percent: Math.floor(fraction * 100) })}
      hint={t('recordings.uploadingHint')}
      fraction={fraction}
      onCancel={() => suspendUploads(store, mediaIds)}
    />
  );
}
