import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckRingProps {
  label: string;
  isChecked: boolean;
  /** Without it the ring is read-only. */
  onToggle?: () => void;
  /** The colour while unchecked. */
  tint?: string;
  isInProgress?: boolean;
}

/** How far the touch target extends beyond the ring on each side. */
const TARGET_INSET = (SIZES.touchTarget - SIZES.ring) / 2;

/** The checkbox of tasks and checklists. It takes the ring's width in a layout and has a larger touch target. */
export function CheckRing({
  label,
  isChecked,
  onToggle,
  tint,
  isInProgress,
}: CheckRingProps): ReactNode {
  const palette = usePalette();
  const color = isChecked ? palette.hues.green.accent : (tint ?? palette.priorities[0]);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={!onToggle}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.ring, { borderColor: color }]}>
        {isChecked && <Icon name="check-bold" size={13} tint={color} />}
        {isInProgress && !isChecked && <View style={[styles.dot, { backgroundColor: color }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: TARGET_INSET, marginHorizontal: -TARGET_INSET },
  ring: {
    width: SIZES.ring,
    height: SIZES.ring,
    borderRadius: SIZES.ring / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
