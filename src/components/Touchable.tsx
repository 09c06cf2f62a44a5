import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../theme/tokens';
import { usePressHandler } from './usePressHandler';

const LONG_PRESS_DELAY_MS = 400;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** Receives no event, and its result is ignored. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role and pressed feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const handlePress = usePressHandler(onPress);
  return (
    <Pressable
      role="button"
      delayLongPress={LONG_PRESS_DELAY_MS}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
