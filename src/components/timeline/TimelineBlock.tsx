import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme/tokens';
import { Touchable } from '../Touchable';
import {
  type BlockContentProps,
  CompactContent,
  FullContent,
  RotatedContent,
} from './BlockContent';
import { getTimelineHeight, toPercentage } from './timelineLayout';

/** The least share of the timeline's width that each kind of content needs. */
const MIN_FULL_WIDTH_RATIO = 1 / 3;
const MIN_COMPACT_WIDTH_RATIO = 1 / 7;

interface TimelineBlockProps extends BlockContentProps {
  /** The number of day columns that share the timeline's width. */
  columnCount?: number;
  /** Replaces the title and the subtitle for screen readers. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  onPress: () => void;
}

/** A tinted block with an accent bar, for use inside a TimelineGrid. */
export function TimelineBlock({
  columnCount = 1,
  accessibilityLabel,
  accessibilityHint,
  onPress,
  ...content
}: TimelineBlockProps): ReactNode {
  const { start, end, laneIndex, laneSpan, laneCount } = content.position;
  const frame = {
    top: getTimelineHeight(start),
    height: getTimelineHeight(end - start),
    left: toPercentage(laneIndex, laneCount),
    width: toPercentage(laneSpan, laneCount),
  };
  const hitSlop = Math.max((SIZES.touchTarget - frame.height) / 2, 0);
  const widthRatio = laneSpan / (laneCount * columnCount);
  const NarrowContent = widthRatio >= MIN_COMPACT_WIDTH_RATIO ? CompactContent : RotatedContent;
  const Content = widthRatio >= MIN_FULL_WIDTH_RATIO ? FullContent : NarrowContent;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? `${content.title}, ${content.subtitle}`}
      accessibilityHint={accessibilityHint}
      hitSlop={{ top: hitSlop, bottom: hitSlop }}
      onPress={onPress}
      style={[styles.frame, frame]}
    >
      <Content {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', padding: 1 } });
