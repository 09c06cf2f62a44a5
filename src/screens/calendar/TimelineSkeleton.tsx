import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonFrame } from '../../components/SkeletonFrame';
import { getTimelineHeight } from '../../components/timeline/timelineLayout';
import { createStyles } from '../../theme/createStyles';

/** With the gaps, the blocks fill a day, so some are in view at any scroll position. */
const BLOCK_DURATIONS_MIN = [60, 90, 60, 120, 60, 90, 60, 120, 60];
const GAP_MIN = 60;

/** Placeholders in the shape of events, for use inside a TimelineGrid. */
export function TimelineSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonFrame>
      {BLOCK_DURATIONS_MIN.map((durationMin, index) => (
        <View key={index} style={[styles.block, { height: getTimelineHeight(durationMin) }]} />
      ))}
    </SkeletonFrame>
  );
}

const useStyles = createStyles(palette => ({
  block: {
    marginTop: getTimelineHeight(GAP_MIN),
    borderRadius: 10,
    backgroundColor: palette.selectedFill,
  },
}));
