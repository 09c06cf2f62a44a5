import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/LocaleProvider';
import { createStyles } from '../../theme/createStyles';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { Text } from '../Text';
import { DAY_INSETS, getTimelineHeight, type TimelineInsets } from './timelineLayout';

const HOUR_ROW_HEIGHT = 20;

interface TimelineGridProps extends PropsWithChildren {
  startHour?: number;
  endHour?: number;
  insets?: TimelineInsets;
}

/** Hour lines with their labels. `children` position themselves by minute of the day. */
export function TimelineGrid({
  startHour = 0,
  endHour = 24,
  insets = DAY_INSETS,
  children,
}: TimelineGridProps): ReactNode {
  const styles = useStyles();
  const { formatHour } = useFormatters();
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);
  const getOffset = (hour: number): number => getTimelineHeight((hour - startHour) * 60);
  return (
    <View style={[styles.grid, { height: getOffset(endHour) }]}>
      {hours.map(hour => (
        <View key={hour} aria-hidden style={[styles.hour, { top: getOffset(hour) }]}>
          <Text
            variant="badge"
            color="mutedText"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.label, { width: insets.marginLeft }]}
          >
            {formatHour(hour % 24)}
          </Text>
          <View style={[styles.line, { marginRight: insets.marginRight }]} />
        </View>
      ))}
      <View style={[styles.content, insets, { top: getOffset(0) }]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(palette => ({
  grid: { marginVertical: HOUR_ROW_HEIGHT / 2 },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HOUR_ROW_HEIGHT,
    marginTop: -HOUR_ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { fontWeight: '400' },
  line: { flex: 1, height: 1, backgroundColor: palette.border },
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
}));
