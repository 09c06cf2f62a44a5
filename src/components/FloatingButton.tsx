import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { RADII, SHADOWS, SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import type { Action } from './IconButton';
import { usePressHandler } from './usePressHandler';

const PRESSED_SCALE = 1.12;
const PRESS_SPRING = { mass: 0.3, stiffness: 600, damping: 20 };
const RELEASE_SPRING = { mass: 1, stiffness: 220, damping: 14 };

export function FloatingButton({
  icon,
  label,
  onPress,
  size = SIZES.headerButton,
}: Action & { size?: number }): ReactNode {
  const styles = useStyles();
  const handlePress = usePressHandler(onPress);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, RELEASE_SPRING))}
    >
      <Animated.View style={[styles.circle, { width: size, height: size }, scaleStyle]}>
        <Icon name={icon} size={Math.round(size * 0.46)} />
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyles(palette => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
}));
