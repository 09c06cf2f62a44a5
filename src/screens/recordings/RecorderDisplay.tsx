import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector } from '../../context/WorkspaceProvider';
import { formatElapsedTime } from '../../domain/elapsedTime';
import { exceedsMinutes } from '../../domain/recordings';
import { selectCanTranscribe } from '../../store/recordings/recordingSelectors';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { InputLevelMeter } from './InputLevelMeter';
import { useRemainingMinutes } from './useRemainingMinutes';
import { useSessionState } from './useSessionState';

interface RecorderDisplayProps {
  /** Makes room for a notice. */
  isCompact: boolean;
  onRecord: () => void;
}

/** The input level, the timer and the minutes left. */
export function RecorderDisplay({ isCompact, onRecord }: RecorderDisplayProps): ReactNode {
  const { t } = useTranslation();
  const isRecording = useSessionState(state => state.status === 'recording');
  const elapsedSec = useSessionState(state => state.elapsedSec);
  const canTranscribe = useSelector(selectCanTranscribe);
  const remainingMinutes = useRemainingMinutes();
  return (
    <View style={styles.display}>
      {/* Screen readers skip this shortcut, because the footer has the same action. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        testID="microphone"
        disabled={isRecording}
        onPress={onRecord}
      >
        <InputLevelMeter diameter={isCompact ? 132 : 232} />
      </Touchable>
      <Text role="timer" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.timer}>
        {formatElapsedTime(elapsedSec)}
      </Text>
      {canTranscribe && remainingMinutes !== undefined && (
        <Text variant="subtitle" color="mutedText" align="center">
          {exceedsMinutes(elapsedSec, remainingMinutes)
            ? t('recordings.notEnoughMinutes')
            : t('recordings.minutesLeft', { count: remainingMinutes })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', paddingHorizontal: 12, paddingVertical: 14 },
  timer: {
    marginTop: 20,
    fontSize: 52,
    lineHeight: 62,
    fontWeight: '200',
    fontVariant: ['tabular-nums'],
  },
});
