import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { hasAudio } from '../../domain/recordings';
import { useAiConsent } from '../../hooks/useAiAccess';
import {
  selectActiveRecordingId,
  selectCanTranscribe,
  selectRecording,
} from '../../store/recordings/recordingSelectors';
import { useAudioDisclosure } from './useAudioDisclosure';
import { useSessionState } from './useSessionState';

interface RecorderControlsProps {
  /** Starts or resumes the recording. */
  onRecord: () => void;
  onStopped: (recordingId: string) => void;
}

export function RecorderControls({ onRecord, onStopped }: RecorderControlsProps): ReactNode {
  const { t } = useTranslation();
  const { store, recordingSession } = useWorkspace();
  const requestConsent = useAiConsent();
  const disclosure = useAudioDisclosure();
  const status = useSessionState(state => state.status);
  const [isStopping, setIsStopping] = useState(false);

  const stopRecording = async (): Promise<void> => {
    setIsStopping(true);
    await recordingSession.pauseRecording();
    const recordingId = selectActiveRecordingId(store.getState());
    const recording = selectRecording(store.getState(), recordingId);
    // The server transcribes by itself only if the consent reaches it before the end of the recording.
    if (recording && hasAudio(recording) && selectCanTranscribe(store.getState())) {
      await requestConsent(disclosure);
    }
    await recordingSession.stopRecording();
    setIsStopping(false);
    const stoppedRecording = selectRecording(store.getState(), recordingId);
    if (stoppedRecording?.hasEnded) {
      onStopped(stoppedRecording.id);
    }
  };

  if (status === 'idle') {
    return <Button isWide icon="microphone" label={t('recordings.record')} onPress={onRecord} />;
  }
  const isPaused = status === 'paused';
  return (
    <>
      <View style={styles.half}>
        <Button
          isWide
          variant="secondary"
          icon={isPaused ? 'microphone' : 'pause'}
          label={t(isPaused ? 'recordings.resume' : 'recordings.pause')}
          isDisabled={isStopping}
          onPress={isPaused ? onRecord : () => recordingSession.pauseRecording()}
        />
      </View>
      <View style={styles.half}>
        <Button
          icon="stop"
          label={t('recordings.stop')}
          isLoading={isStopping}
          onPress={stopRecording}
        />
      </View>
    </>
  );
}

// Equal widths keep Stop in position when the other label changes.
const styles = StyleSheet.create({ half: { flex: 1 } });
