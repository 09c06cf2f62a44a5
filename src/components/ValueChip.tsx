import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADII, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueChipProps {
  /** Names the value for screen readers. */
  label: string;
  value: string;
  /** Without it the chip is read-only. */
  onPress?: () => void;
}

/** A date or a time that opens its picker. */
export function ValueChip({ label, value, onPress }: ValueChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      disabled={!onPress}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Text variant="control" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  target: { minHeight: SIZES.touchTarget, flexShrink: 1, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.valueChip,
    backgroundColor: palette.mutedSurface,
  },
  // Digits of equal width keep the chips of adjacent rows aligned.
  value: { fontVariant: ['tabular-nums'] },
}));
