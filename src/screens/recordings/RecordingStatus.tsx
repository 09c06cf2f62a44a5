import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import type { Recording } from '../../domain/recordings';
import { retryUpload } from '../../store/media/mediaActions';
import { selectPendingUpload } from '../../store/media/mediaSelectors';
import { useUpload } from '../media/useUpload';
import { ProgressCard } from './ProgressCard';
import { TranscribeNotice } from './TranscribeNotice';

/** Says why a recording has no summary yet, and offers the next step. */
export function RecordingStatus({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  switch (recording.state) {
    case 'recording':
      return <Notice hue="gray" icon="microphone-outline" message={t('recordings.otherDevice')} />;
    case 'uploading':
      return <UploadProgress recording={recording} />;
    case 'processing':
      return (
        <ProgressCard
          title={t(recording.transcript ? 'recordings.summarizing' : 'recordings.transcribing')}
          message={t('recordings.processingHint')}
        />
      );
    case 'ready':
    case 'failed':
      return <TranscribeNotice recording={recording} />;
  }
}

function UploadProgress({ recording: { audioSegments } }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const isOnline = useSelector(state => state.connection === 'online');
  const pendingSegments = useSelector(state =>
    audioSegments.filter(segment => selectPendingUpload(state, segment.mediaId)),
  );
  const upload = useUpload(pendingSegments[0]?.mediaId ?? null);
  const retryUploads = (): void =>
    pendingSegments.forEach(segment => retryUpload(store, segment.mediaId));

  if (!upload) {
    return (
      <ProgressCard
        title={t('recordings.uploading')}
        message={t('recordings.uploadingElsewhere')}
      />
    );
  }
  if (!isOnline) {
    return <Notice hue="gray" icon="cloud-off-outline" message={t('recordings.uploadOffline')} />;
  }
  if (upload.status === 'failed') {
    return (
      <>
        <Notice
          message={t('recordings.uploadFailed', { reason: upload.statusText })}
          action={{ label: t('common.retry'), onPress: retryUploads }}
        />
        {upload.openPlans && (
          <Button variant="secondary" label={t('media.seePlans')} onPress={upload.openPlans} />
        )}
      </>
    );
  }
  return (
    <ProgressCard
      title={t('recordings.uploading')}
      message={t('recordings.uploadingHint')}
      fraction={1 - (pendingSegments.length - upload.fraction) / audioSegments.length}
    />
  );
}
