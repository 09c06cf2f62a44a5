import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSelector } from '../../../context/WorkspaceProvider';
import {
  type AudioSegment,
  exceedsMinutes,
  getTotalDurationSec,
  type Recording,
} from '../../../domain/recordings';
import { useWorkspaceNavigation } from '../../../navigation/routes';
import { selectIsAiAvailable, selectUser } from '../../../store/account';
import { selectCanTranscribe } from '../../../store/recordings/recordingSelectors';
import { useFormatAudioDuration } from '../useRecordingLabels';
import { useRemainingMinutes } from '../useRemainingMinutes';
import { ProgressCard } from './ProgressCard';
import { useRequestProcessing } from './useRequestProcessing';

interface TranscribeNoticeProps {
  recording: Recording;
  /** The segments to transcribe. Without any, only the summary is missing. */
  newSegments: AudioSegment[];
  hasAllAudio: boolean;
}

/** Offers to transcribe or summarize a recording that has no job running, or says why it cannot. */
export function TranscribeNotice(props: TranscribeNoticeProps): ReactNode {
  const { recording, newSegments } = props;
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const formatAudioDuration = useFormatAudioDuration();
  const needsTranscript = newSegments.length > 0;
  const isAvailable = useSelector(needsTranscript ? selectCanTranscribe : selectIsAiAvailable);
  const remainingMinutes = useRemainingMinutes() ?? Infinity;
  const request = useRequestProcessing(
    recording.id,
    needsTranscript ? 'transcriptionMinutes' : 'aiRequests',
  );
  const { failureReason } = recording;
  const durationSec = getTotalDurationSec(newSegments);

  if (!isAvailable) {
    return needsTranscript && <UnavailableNotice />;
  }
  if (request.isRunning) {
    const message = t(needsTranscript ? 'recordings.transcribing' : 'recordings.summarizing');
    return <ProgressCard message={message} hint={t('recordings.processingHint')} />;
  }
  // After `no_speech` the minutes are already charged, so another attempt needs none.
  const needsMinutes = needsTranscript && failureReason !== 'no_speech';
  if (needsMinutes && exceedsMinutes(durationSec, remainingMinutes)) {
    const action = {
      label: t('media.seePlans'),
      onPress: () => navigation.navigate('Plans', { reachedLimit: 'transcriptionMinutes' }),
    };
    return <Notice hue="amber" message={t('recordings.notEnoughMinutes')} action={action} />;
  }
  const hasFailed = failureReason !== null && failureReason !== 'transcription_limit_reached';
  const failureMessage =
    request.errorMessage ?? (hasFailed ? t(`recordings.failures.${failureReason}`) : null);
  if (failureMessage !== null) {
    const action = { label: t('common.retry'), onPress: request.run };
    return <Notice message={failureMessage} action={action} />;
  }
  return (
    <Notice
      hue="violet"
      icon="creation-outline"
      message={t(`recordings.offers.${getOfferKey(props)}`, {
        duration: formatAudioDuration(durationSec),
      })}
      action={{
        label: t(needsTranscript ? 'recordings.transcribe' : 'recordings.summarize'),
        onPress: request.run,
      }}
    />
  );
}

function UnavailableNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const isAiEnabled = useSelector(state => selectUser(state).aiEnabled);
  return isAiEnabled ? (
    <Notice hue="gray" icon="waveform" message={t('recordings.noTranscription')} />
  ) : (
    <Notice
      hue="gray"
      icon="waveform"
      message={t('recordings.aiOff')}
      action={{ label: t('media.openSettings'), onPress: () => navigation.navigate('Settings') }}
    />
  );
}

function getOfferKey({
  recording,
  newSegments,
  hasAllAudio,
}: TranscribeNoticeProps): 'summary' | 'newAudio' | 'uploadedAudio' | 'allAudio' {
  if (recording.transcript === null) {
    return hasAllAudio ? 'allAudio' : 'uploadedAudio';
  }
  return newSegments.length > 0 ? 'newAudio' : 'summary';
}
