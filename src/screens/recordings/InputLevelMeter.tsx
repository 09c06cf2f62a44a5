import { type ReactNode, useEffect } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { createStyles } from '../../theme/createStyles';
import { RECORDER_COLORS } from '../../theme/palette';
import { RADII } from '../../theme/tokens';
import { useSessionState } from './useSessionState';

const LEVEL_TRANSITION = { duration: 100 };

/** A microphone inside two rings that grow with the input level. */
export function InputLevelMeter({ diameter }: { diameter: number }): ReactNode {
  const styles = useStyles();
  const { stateStore } = useWorkspace().recordingSession;
  const isRecording = useSessionState(state => state.status === 'recording');
  const level = useSharedValue(0);
  useEffect(
    () => stateStore.subscribe(state => level.set(withTiming(state.inputLevel, LEVEL_TRANSITION))),
    [stateStore, level],
  );

  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      <LevelRing level={level} maxGrowth={0.12} style={styles.outerRing} />
      <LevelRing level={level} maxGrowth={0.24} style={styles.innerRing} />
      <View style={[styles.circle, styles.core, isRecording && styles.activeCore]}>
        <Icon name="microphone" size={diameter / 5} tint={RECORDER_COLORS.onActive} />
      </View>
    </View>
  );
}

interface LevelRingProps {
  level: SharedValue<number>;
  maxGrowth: number;
  style: ViewStyle;
}

function LevelRing({ level, maxGrowth, style }: LevelRingProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const levelStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 0.5 + level.get() / 2 }
      : { transform: [{ scale: 1 + level.get() * maxGrowth }] },
  );
  return <Animated.View style={[useStyles().circle, style, levelStyle]} />;
}

const useStyles = createStyles(palette => ({
  circle: { position: 'absolute', borderRadius: RADII.capsule },
  outerRing: { inset: 0, backgroundColor: palette.surface },
  innerRing: { inset: '13%', backgroundColor: palette.mutedSurface },
  core: {
    inset: '26%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: RECORDER_COLORS.inactive,
  },
  activeCore: { backgroundColor: RECORDER_COLORS.active },
}));
