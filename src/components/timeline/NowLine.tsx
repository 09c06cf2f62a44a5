import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { getMinuteOfDay } from '../../domain/dates';
import { createStyles } from '../../theme/createStyles';
import { useClockValue } from '../../utils/useNow';
import { getTimelineHeight } from './timelineLayout';

const DOT_SIZE = 8;

/** Marks the current time in a TimelineGrid. `dotOffset` moves the dot to today's column. */
export function NowLine({ dotOffset = 0 }: { dotOffset?: DimensionValue }): ReactNode {
  const styles = useStyles();
  const top = getTimelineHeight(useClockValue(getMinuteOfDay));
  return (
    <View aria-hidden testID="now-line" style={[styles.line, { top }]}>
      <View style={[styles.dot, { left: dotOffset }]} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: palette.danger,
  },
}));
