import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { cancelUpload, retryUpload } from '../../store/media/mediaActions';
import { selectPendingUpload } from '../../store/media/mediaSelectors';

interface Upload {
  status: 'queued' | 'uploading' | 'failed';
  /** From 0 to 1. */
  fraction: number;
  /** A short label for `status`, such as "Uploading 40%". */
  statusText: string;
  /** Why the upload failed. */
  errorMessage: string | null;
  retry: () => void;
  /** Deletes the media. The caller removes the block or item that references it. */
  cancel: () => void;
  /** Present if the upload failed because the storage quota is full. */
  openPlans?: () => void;
}

/** The state of this device's upload of `mediaId`, or null if it has nothing to upload. */
export function useUpload(mediaId: string | null): Upload | null {
  const { t } = useTranslation();
  const { store, uploadQueue } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const upload = useSelector(state => selectPendingUpload(state, mediaId));
  const isOnline = useSelector(state => state.connection === 'online');
  const percent = useStore(uploadQueue.progressStore, progress =>
    upload && progress.mediaId === mediaId ? progress.percent : null,
  );
  if (!upload) {
    return null;
  }

  const commonFields = {
    fraction: (percent ?? 0) / 100,
    errorMessage: null,
    retry: () => retryUpload(store, upload.mediaId),
    cancel: () => cancelUpload(store, upload.mediaId),
  };
  if (upload.errorCode !== null) {
    const isQuotaExceeded = upload.errorCode === 'tier_limit_reached';
    const openPlans = (): void => navigation.navigate('Plans', { reachedLimit: 'storageMb' });
    return {
      ...commonFields,
      status: 'failed',
      statusText: t(isQuotaExceeded ? 'media.storageFull' : 'media.uploadFailed'),
      errorMessage: t(`errors.${upload.errorCode}`),
      openPlans: isQuotaExceeded ? openPlans : undefined,
    };
  }
  if (percent !== null) {
    return { ...commonFields, status: 'uploading', statusText: t('media.uploading', { percent }) };
  }
  const statusText = t(isOnline ? 'media.queued' : 'media.queuedOffline');
  return { ...commonFields, status: 'queued', statusText };
}
