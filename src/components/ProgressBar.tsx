import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  isDanger?: boolean;
}

export function ProgressBar({ label, fraction, isDanger }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, isDanger && styles.dangerFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  track: { height: 6, borderRadius: 3, backgroundColor: palette.divider },
  fill: { height: 6, borderRadius: 3, backgroundColor: palette.primary },
  dangerFill: { backgroundColor: palette.danger },
}));
