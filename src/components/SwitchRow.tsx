import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { DISABLED_OPACITY, RADII, SHADOWS } from '../theme/tokens';
import { FormRowLayout, type FormRowLayoutProps } from './FormRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<FormRowLayoutProps, 'children'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...layoutProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={layoutProps.label}
      accessibilityHint={layoutProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <FormRowLayout {...layoutProps}>
        <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </FormRowLayout>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  track: {
    width: 51,
    height: 31,
    padding: 2,
    borderRadius: RADII.capsule,
    backgroundColor: palette.switchTrack.off,
  },
  trackOn: { backgroundColor: palette.switchTrack.on },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADII.capsule,
    backgroundColor: palette.switchThumb,
    boxShadow: SHADOWS.thumb,
  },
}));
