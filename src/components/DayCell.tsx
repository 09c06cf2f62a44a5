import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getWeekday } from '../domain/tasks/schedule';
import { useFormatters } from '../i18n/LocaleProvider';
import { createStyles } from '../theme/createStyles';
import { MAX_BAR_FONT_SCALE, RADII, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayCellProps {
  date: string;
  isToday: boolean;
  isSelected: boolean;
  isMuted?: boolean;
  hasWeekday?: boolean;
  onSelect: (date: string) => void;
}

/** A selectable day in a row of seven. */
export function DayCell({
  date,
  isToday,
  isSelected,
  isMuted,
  hasWeekday,
  onSelect,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const { formatLongDate, formatWeekday } = useFormatters();
  const unselectedColor = isMuted ? 'mutedText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {hasWeekday && (
        <Text variant="badge" color="mutedText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatWeekday(getWeekday(date))}
        </Text>
      )}
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isToday ? 'button' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  day: {
    width: 40,
    height: 40,
    borderRadius: RADII.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: palette.primary },
  selected: { backgroundColor: palette.primary },
}));
