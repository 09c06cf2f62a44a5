import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonFrame } from '../../components/SkeletonFrame';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/tokens';

const BLOCK_HEIGHTS = [32, 96, 64, 48, 80];

/** Placeholders in the shape of a timeline's hour labels and blocks. */
export function PlanSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonFrame>
      {BLOCK_HEIGHTS.map(height => (
        <View key={height} style={styles.row}>
          <View style={[styles.shape, styles.hourLabel]} />
          <View style={[styles.shape, styles.block, { height }]} />
        </View>
      ))}
    </SkeletonFrame>
  );
}

const useStyles = createStyles(palette => ({
  row: { flexDirection: 'row', gap: 12, paddingTop: 16 },
  shape: { borderRadius: RADII.tile, backgroundColor: palette.selectedFill },
  hourLabel: { width: 32, height: 10 },
  block: { flex: 1 },
}));
