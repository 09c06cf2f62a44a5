import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Interval, LanePosition } from '../../domain/events/assignLanes';
import { insertSoftHyphens } from '../../domain/insertSoftHyphens';
import type { Hue } from '../../theme/palette';
import { usePalette } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { getTimelineHeight } from './timelineLayout';

/** The part of a block's height that holds no text. */
const VERTICAL_INSET = 7;
/** A shorter block has a smaller title. */
const MIN_FULL_TITLE_DURATION_MIN = 25;
/** A title of this length, such as "+2", fits any block without being rotated. */
const MAX_UPRIGHT_TITLE_LENGTH = 2;

export interface BlockContentProps {
  /** From `layOutBlocks`. */
  position: Interval & LanePosition;
  title: string;
  subtitle: string;
  hue: Hue;
  icon?: IconName;
}

const getTextHeight = ({ start, end }: Interval): number =>
  getTimelineHeight(end - start) - VERTICAL_INSET;

const isShortBlock = ({ start, end }: Interval): boolean =>
  end - start < MIN_FULL_TITLE_DURATION_MIN;

function useLineCount(position: Interval, variant: TextVariant): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const lineHeight = TYPOGRAPHY[variant].lineHeight * fontScale;
  return Math.max(Math.floor(getTextHeight(position) / lineHeight), 1);
}

/** The title and, if it fits, the subtitle, beside the accent bar. */
export function FullContent({
  position,
  title,
  subtitle,
  hue,
  icon,
}: BlockContentProps): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  const lineCount = useLineCount(position, 'chip');
  const isMultiline = lineCount > 1;
  const isLessThanHalfWidth = position.laneSpan < position.laneCount / 2;
  const hasSubtitle = isMultiline && !isLessThanHalfWidth;
  const text = isLessThanHalfWidth ? insertSoftHyphens(title) : title;
  return (
    <View style={[styles.block, { backgroundColor: fill }]}>
      <View style={[styles.sideBar, { backgroundColor: accent }]} />
      <View style={[styles.labels, isMultiline ? styles.topAligned : styles.centered]}>
        <Text
          variant={isShortBlock(position) ? 'badge' : 'chip'}
          numberOfLines={hasSubtitle ? lineCount - 1 : lineCount}
          // Android ignores soft hyphens while hyphenation is off.
          android_hyphenationFrequency="normal"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {icon && <Icon name={icon} size={13} color="secondaryText" isInline />}
          {icon ? ` ${text}` : text}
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

/** The hyphenated title alone. The icon follows it, unless there is only one line. */
export function CompactContent({ position, title, hue, icon }: BlockContentProps): ReactNode {
  const lineCount = useLineCount(position, 'tab');
  const iconElement = icon && <Icon name={icon} size={10} color="secondaryText" isInline />;
  return (
    <NarrowBlock hue={hue}>
      <Text
        variant="tab"
        numberOfLines={lineCount}
        android_hyphenationFrequency="normal"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.narrowTitle, styles.compactTitle]}
      >
        {lineCount === 1 && iconElement}
        {`${insertSoftHyphens(title)} `}
        {lineCount > 1 && iconElement}
      </Text>
    </NarrowBlock>
  );
}

/** One line that runs downwards, for a block that is narrower than most words. */
export function RotatedContent({ position, title, hue }: BlockContentProps): ReactNode {
  const isRotated = title.length > MAX_UPRIGHT_TITLE_LENGTH;
  return (
    <NarrowBlock hue={hue}>
      <View style={styles.rotationFrame}>
        <View style={isRotated && [styles.rotated, { width: getTextHeight(position) }]}>
          <Text
            variant="tab"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.narrowTitle}
          >
            {title}
          </Text>
        </View>
      </View>
    </NarrowBlock>
  );
}

/** Has the accent bar on top, to leave the full width to `children`. */
function NarrowBlock({ hue, children }: PropsWithChildren<{ hue: Hue }>): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  return (
    <View style={[styles.narrowBlock, { backgroundColor: fill }]}>
      <View style={[styles.topBar, { backgroundColor: accent }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, flexDirection: 'row', borderRadius: 10, overflow: 'hidden' },
  sideBar: { width: 3, margin: 5, borderRadius: 2 },
  labels: { flex: 1, paddingLeft: 3, paddingRight: 4 },
  topAligned: { paddingTop: 4 },
  centered: { justifyContent: 'center' },
  narrowBlock: { flex: 1, borderRadius: 6, overflow: 'hidden' },
  topBar: { height: 3 },
  narrowTitle: { fontWeight: '500', letterSpacing: -0.3 },
  compactTitle: { marginTop: 1, marginLeft: 3, marginRight: 1 },
  rotationFrame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  rotated: { paddingLeft: 2, transform: [{ rotate: '90deg' }] },
});
