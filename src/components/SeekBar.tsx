import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { formatElapsedTime } from '../domain/elapsedTime';
import { MAX_BAR_FONT_SCALE, SIZES } from '../theme/tokens';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

const ACCESSIBILITY_STEP_SEC = 15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface SeekBarProps {
  positionSec: number;
  /** 0 if unknown. */
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

/** The position, a track that seeks on a tap or at the end of a drag, and the duration. */
export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const [trackWidth, setTrackWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;
  const label = t('media.player.position');

  const getSecondAt = (x: number): number => clamp(x / trackWidth, 0, 1) * durationSec;
  const gesture = usePanGesture({
    enabled: durationSec > 0,
    minDistance: 0,
    runOnJS: true,
    onBegin: ({ x }) => setDraggedSec(getSecondAt(x)),
    onUpdate: ({ x }) => setDraggedSec(getSecondAt(x)),
    onFinalize: ({ x }) => {
      setDraggedSec(null);
      onSeek(getSecondAt(x));
    },
  });
  const seekByStep = (direction: 1 | -1): void =>
    onSeek(clamp(positionSec + direction * ACCESSIBILITY_STEP_SEC, 0, durationSec));

  return (
    <View style={styles.bar}>
      <TimeLabel seconds={shownSec} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={Math.ceil(Math.max(durationSec, shownSec))}
          aria-valuenow={Math.floor(shownSec)}
          aria-valuetext={formatElapsedTime(shownSec)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            seekByStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <View aria-hidden>
            <ProgressBar label={label} fraction={durationSec > 0 ? shownSec / durationSec : 0} />
          </View>
        </View>
      </GestureDetector>
      {durationSec > 0 && <TimeLabel seconds={durationSec} />}
    </View>
  );
}

function TimeLabel({ seconds }: { seconds: number }): ReactNode {
  return (
    <Text
      variant="subtitle"
      color="mutedText"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.time}
    >
      {formatElapsedTime(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: { flex: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
