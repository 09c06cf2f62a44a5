import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getMinuteOfDay } from '../../domain/dates';
import { createStyles } from '../../theme/createStyles';
import { useClockValue } from '../../utils/useNow';
import { getTimelineHeight, toPercentage } from './timelineLayout';

const DOT_SIZE = 8;

interface NowLineProps {
  /** Today's column. The line is faint in the others. */
  columnIndex?: number;
  columnCount?: number;
}

/** Marks the current time in a TimelineGrid. */
export function NowLine({ columnIndex = 0, columnCount = 1 }: NowLineProps): ReactNode {
  const styles = useStyles();
  const top = getTimelineHeight(useClockValue(getMinuteOfDay));
  const left = toPercentage(columnIndex, columnCount);
  return (
    <View aria-hidden style={[styles.frame, { top }]}>
      <View style={[styles.line, styles.faintLine]} />
      <View style={[styles.line, { left, width: toPercentage(1, columnCount) }]} />
      <View style={[styles.dot, { left }]} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  frame: { position: 'absolute', left: 0, right: 0, height: 1, pointerEvents: 'none' },
  line: { position: 'absolute', height: 1, backgroundColor: palette.danger },
  faintLine: { width: '100%', opacity: 0.25 },
  dot: {
    position: 'absolute',
    top: (1 - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: palette.danger,
  },
}));
