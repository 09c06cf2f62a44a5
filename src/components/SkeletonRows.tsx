import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { GUTTERS, RADII, SIZES } from '../theme/tokens';
import { SkeletonFrame } from './SkeletonFrame';

const TITLE_WIDTHS = ['72%', '48%', '86%', '60%'] as const;

interface SkeletonRowsProps {
  /** Leaves out the gutters, for a parent that has its own. */
  isFlush?: boolean;
}

/** Placeholders in the shape of list rows. */
export function SkeletonRows({ isFlush }: SkeletonRowsProps): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonFrame>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={[styles.row, isFlush && styles.flushRow]}>
          <View style={[styles.shape, styles.ring]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title, { width }]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
        </View>
      ))}
    </SkeletonFrame>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    height: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTERS.list,
  },
  flushRow: { paddingHorizontal: 2 },
  lines: { flex: 1, gap: 8 },
  shape: { borderRadius: RADII.capsule, backgroundColor: palette.selectedFill },
  ring: { width: SIZES.ring, height: SIZES.ring },
  title: { height: 13 },
  subtitle: { width: 104, height: 10 },
}));
