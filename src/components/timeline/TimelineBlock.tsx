import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Interval, LanePosition } from '../../domain/events/assignLanes';
import type { Hue } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, SIZES, TYPOGRAPHY } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getTimelineHeight, toPercentage } from './timelineLayout';

const VERTICAL_PADDING = 4;
/** A shorter block has a smaller title. */
const MIN_FULL_TITLE_DURATION_MIN = 25;
/** A narrow column has no room for two titles, so its blocks extend over this many further lanes. */
const COMPACT_OVERLAP_LANE_COUNT = 3;

interface TimelineBlockProps {
  /** From `layOutBlocks`. */
  position: Interval & LanePosition;
  title: string;
  subtitle: string;
  hue: Hue;
  icon?: IconName;
  /** For a narrow column: a small title alone, under the accent bar. */
  isCompact?: boolean;
  accessibilityHint?: string;
  onPress: () => void;
}

/** A tinted block with an accent bar, for use inside a TimelineGrid. */
export function TimelineBlock({
  isCompact,
  accessibilityHint,
  onPress,
  ...content
}: TimelineBlockProps): ReactNode {
  const { position, title, subtitle } = content;
  const height = getTimelineHeight(position.end - position.start);
  const overlapLaneCount = isCompact ? COMPACT_OVERLAP_LANE_COUNT : 0;
  const laneCount = position.laneCount + overlapLaneCount;
  const frame = {
    height,
    top: getTimelineHeight(position.start),
    left: toPercentage(position.laneIndex, laneCount),
    width: toPercentage(position.laneSpan + overlapLaneCount, laneCount),
  };
  const hitSlop = Math.max((SIZES.touchTarget - height) / 2, 0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const lineHeight = TYPOGRAPHY[isCompact ? 'tab' : 'chip'].lineHeight * fontScale;
  const lineCount = Math.max(Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight), 1);
  const Content = isCompact ? CompactContent : FullContent;

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      accessibilityHint={accessibilityHint}
      hitSlop={{ top: hitSlop, bottom: hitSlop }}
      onPress={onPress}
      style={[styles.frame, frame]}
    >
      <Content {...content} lineCount={lineCount} />
    </Touchable>
  );
}

type ContentProps = Omit<TimelineBlockProps, 'onPress'> & { lineCount: number };

function FullContent({ position, title, subtitle, hue, icon, lineCount }: ContentProps): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  const hasSubtitle = lineCount > 1;
  const isShort = position.end - position.start < MIN_FULL_TITLE_DURATION_MIN;
  return (
    <View style={[styles.block, { backgroundColor: fill }]}>
      <View style={[styles.sideBar, { backgroundColor: accent }]} />
      <View style={[styles.labels, hasSubtitle ? styles.topAligned : styles.centered]}>
        <Text
          variant={isShort ? 'badge' : 'chip'}
          numberOfLines={hasSubtitle ? lineCount - 1 : 1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {icon && <Icon name={icon} size={13} color="secondaryText" isInline />}
          {icon ? ` ${title}` : title}
        </Text>
        {hasSubtitle && (
          <Text
            variant="subtitle"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

/** One word a line, so that a long word is clipped instead of broken. */
function CompactContent({ title, hue, icon, lineCount }: ContentProps): ReactNode {
  const { canvas, hues } = usePalette();
  const { fill, accent } = hues[hue];
  const words = title.split(/\s+/, lineCount);
  return (
    <View style={[styles.compactBlock, { backgroundColor: fill, outlineColor: canvas }]}>
      <View style={[styles.topBar, { backgroundColor: accent }]} />
      {words.map((word, index) => (
        <Text
          key={index}
          variant="tab"
          numberOfLines={1}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.word}
        >
          {word}
        </Text>
      ))}
      {icon && words.length < lineCount && (
        <View style={styles.compactIcon}>
          <Icon name={icon} size={11} color="secondaryText" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: 1 },
  block: { flex: 1, flexDirection: 'row', borderRadius: 10, overflow: 'hidden' },
  sideBar: { width: 3, margin: 5, borderRadius: 2 },
  labels: { flex: 1, paddingLeft: 3, paddingRight: 4 },
  topAligned: { paddingTop: VERTICAL_PADDING },
  centered: { justifyContent: 'center' },
  compactBlock: {
    flex: 1,
    borderRadius: 6,
    outlineWidth: 1,
    outlineStyle: 'solid',
    overflow: 'hidden',
  },
  compactIcon: { padding: 2 },
  topBar: { height: 3, marginBottom: 2 },
  word: { paddingLeft: 3, fontWeight: '500', letterSpacing: -0.3 },
});
