import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Interval, LanePosition } from '../../domain/events/assignLanes';
import type { Hue } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, SIZES, TYPOGRAPHY } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getTimelineHeight, toPercentage } from './timelineLayout';

const VERTICAL_PADDING = 4;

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
  position,
  title,
  subtitle,
  hue,
  icon,
  isCompact,
  accessibilityHint,
  onPress,
}: TimelineBlockProps): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  const height = getTimelineHeight(position.end - position.start);
  const frame = {
    height,
    top: getTimelineHeight(position.start),
    left: toPercentage(position.laneIndex, position.laneCount),
    width: toPercentage(position.laneSpan, position.laneCount),
  };
  const hitSlop = Math.max((SIZES.touchTarget - height) / 2, 0);
  const titleVariant = isCompact ? 'tab' : 'chip';
  const lineCount = Math.floor(
    (height - 2 * VERTICAL_PADDING) / TYPOGRAPHY[titleVariant].lineHeight,
  );
  const hasSubtitle = !isCompact && lineCount > 1;
  // A compact block that shares its column clips its title instead of wrapping it letter by letter.
  const columnWidth = toPercentage(position.laneCount, position.laneSpan);

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      accessibilityHint={accessibilityHint}
      hitSlop={{ top: hitSlop, bottom: hitSlop }}
      onPress={onPress}
      style={[styles.frame, frame]}
    >
      <View style={[isCompact ? styles.compactBlock : styles.block, { backgroundColor: fill }]}>
        <View style={[isCompact ? styles.topBar : styles.sideBar, { backgroundColor: accent }]} />
        <View
          style={[
            isCompact ? [styles.compactLabels, { width: columnWidth }] : styles.labels,
            lineCount > 1 ? styles.topAligned : styles.centered,
          ]}
        >
          <Text
            variant={titleVariant}
            numberOfLines={Math.max(hasSubtitle ? lineCount - 1 : lineCount, 1)}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {icon && <Icon name={icon} size={isCompact ? 10 : 13} color="secondaryText" />}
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
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: 1 },
  block: { flex: 1, flexDirection: 'row', borderRadius: 10, overflow: 'hidden' },
  compactBlock: { flex: 1, borderRadius: 6, overflow: 'hidden' },
  sideBar: { width: 3, margin: 5, borderRadius: 2 },
  topBar: { height: 3 },
  labels: { flex: 1, paddingLeft: 3, paddingRight: 6 },
  compactLabels: { flex: 1, paddingLeft: 2 },
  topAligned: { paddingTop: VERTICAL_PADDING },
  centered: { justifyContent: 'center' },
});
