import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipRow } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { formatElapsedTime } from '../../../domain/elapsedTime';
import type { RecordedAudio } from '../../../services/AudioRecorder';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { MicrophoneDeniedNotice } from '../../recordings/MicrophoneDeniedNotice';
import type { VoiceInput } from './useVoiceInput';

/** Explains why speech did not become text, and offers what can be done about it. */
export function VoiceNotice({ voice }: { voice: VoiceInput }): ReactNode {
  const { t } = useTranslation();
  const { errorCode, progress } = voice.recorder;
  if (errorCode === 'microphoneDenied') {
    return <MicrophoneDeniedNotice />;
  }
  if (errorCode) {
    return <Notice hue="amber" icon="microphone-off" message={t(`capture.voice.${errorCode}`)} />;
  }
  const isBusy = voice.transcription.isRunning || progress !== null;
  return voice.audio && !isBusy && <ClipCard voice={voice} audio={voice.audio} />;
}

function ClipCard({ voice, audio }: { voice: VoiceInput; audio: RecordedAudio }): ReactNode {
  const { t } = useTranslation();
  const { canTranscribe, isSilent, transcription } = voice;
  const reason = canTranscribe ? 'notTranscribed' : 'aiOff';
  const message =
    transcription.errorMessage ?? t(`capture.voice.${isSilent ? 'noSpeech' : reason}`);
  const canRetry = canTranscribe && !isSilent;
  useAnnouncement(message);
  return (
    <Card isMuted style={styles.card}>
      <View style={styles.header}>
        <Icon name="waveform" />
        <Text variant="button" style={styles.title}>
          {t('capture.voice.clip', { duration: formatElapsedTime(Math.ceil(audio.durationSec)) })}
        </Text>
        <IconButton
          icon="trash-can-outline"
          label={t('capture.voice.discard')}
          onPress={() => voice.discardAudio(audio)}
        />
      </View>
      <Text variant="control" color="secondaryText">
        {message}
      </Text>
      <ChipRow>
        {canRetry && (
          <Button
            label={t(transcription.errorCode ? 'common.retry' : 'capture.voice.transcribe')}
            size="small"
            onPress={() => transcription.run(audio)}
          />
        )}
        <Button
          label={t('capture.voice.keep')}
          size="small"
          variant={canRetry ? 'surface' : 'primary'}
          onPress={voice.keepAudio}
        />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginRight: -12,
    marginBottom: -10,
  },
  title: { flex: 1 },
});
