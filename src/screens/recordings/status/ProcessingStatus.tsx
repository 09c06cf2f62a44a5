import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSelector } from '../../../context/WorkspaceProvider';
import { useSendCommand } from '../../../hooks/useSendCommand';
import { ProgressCard } from './ProgressCard';

interface ProcessingStatusProps {
  recordingId: string;
  isTranscribing: boolean;
}

export function ProcessingStatus({
  recordingId,
  isTranscribing,
}: ProcessingStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSelector(state => state.connection === 'online');
  const { isSending, sendCommand } = useSendCommand();
  const cancelProcessing = (): Promise<boolean> =>
    sendCommand((client, signal) =>
      client.POST('/recordings/{id}/cancel', { params: { path: { id: recordingId } }, signal }),
    );

  return isOnline ? (
    <ProgressCard
      message={t(isTranscribing ? 'recordings.transcribing' : 'recordings.summarizing')}
      hint={t('recordings.processingHint')}
      isCancelling={isSending}
      onCancel={cancelProcessing}
    />
  ) : (
    <Notice hue="gray" icon="cloud-off-outline" message={t('recordings.processingOffline')} />
  );
}
