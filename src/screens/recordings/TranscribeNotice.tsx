import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { exceedsMinutes, getTotalDurationSec, type Recording } from '../../domain/recordings';
import { useAiAccess } from '../../hooks/useAiAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSendAiRequest } from '../../hooks/useSendAiRequest';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectIsAiAvailable, selectUser } from '../../store/account';
import { selectCanTranscribe } from '../../store/recordings/recordingSelectors';
import { ProgressCard } from './ProgressCard';
import { useAudioDisclosure } from './useAudioDisclosure';
import { useRemainingMinutes } from './useRemainingMinutes';

/** For an uploaded recording that lacks its transcript or its summary and has no job running. */
export function TranscribeNotice({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useWorkspace();
  const navigation = useWorkspaceNavigation();
  const checkAiAccess = useAiAccess();
  const disclosure = useAudioDisclosure();
  const sendAiRequest = useSendAiRequest();
  const { id, failureReason } = recording;
  const hasTranscript = recording.transcript !== null;
  const isAvailable = useSelector(hasTranscript ? selectIsAiAvailable : selectCanTranscribe);
  const isAiEnabled = useSelector(state => selectUser(state).aiEnabled);
  const remainingMinutes = useRemainingMinutes() ?? Infinity;

  const request = useAsyncAction(async abortSignal => {
    await sendAiRequest(
      (client, signal) =>
        client.POST('/recordings/{id}/transcribe', { params: { path: { id } }, signal }),
      abortSignal,
    );
    await syncEngine.syncNow();
  });
  const onPress = async (): Promise<void> => {
    if (await checkAiAccess(disclosure, hasTranscript ? 'aiRequests' : 'transcriptionMinutes')) {
      await request.run();
    }
  };

  if (!isAvailable) {
    const message = t(isAiEnabled ? 'recordings.noTranscription' : 'recordings.aiOff');
    return hasTranscript ? null : <Notice hue="gray" icon="waveform" message={message} />;
  }
  if (request.isRunning) {
    const title = t(hasTranscript ? 'recordings.summarizing' : 'recordings.transcribing');
    return <ProgressCard title={title} message={t('recordings.processingHint')} />;
  }
  // After `no_speech` the minutes are already charged, so another attempt needs none.
  const needsMinutes = !hasTranscript && failureReason !== 'no_speech';
  const durationSec = getTotalDurationSec(recording.audioSegments);
  if (needsMinutes && exceedsMinutes(durationSec, remainingMinutes)) {
    const action = {
      label: t('media.seePlans'),
      onPress: () => navigation.navigate('Plans', { reachedLimit: 'transcriptionMinutes' }),
    };
    return <Notice hue="amber" message={t('recordings.notEnoughMinutes')} action={action} />;
  }
  const failureMessage =
    request.errorMessage ??
    (failureReason === null || failureReason === 'transcription_limit_reached'
      ? null
      : t(`recordings.failures.${failureReason}`));
  if (failureMessage !== null) {
    return <Notice message={failureMessage} action={{ label: t('common.retry'), onPress }} />;
  }
  return (
    <Notice
      hue="violet"
      icon="creation-outline"
      message={t(hasTranscript ? 'recordings.notSummarized' : 'recordings.notTranscribed')}
      action={{
        label: t(hasTranscript ? 'recordings.summarize' : 'recordings.transcribe'),
        onPress,
      }}
    />
  );
}
