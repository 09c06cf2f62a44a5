import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Weekday } from '../../server/src/domain/repeats';
import { toggleItem } from '../domain/collections';
import { useFormatters } from '../i18n/LocaleProvider';
import { createStyles } from '../theme/createStyles';
import { RADII, SIZES } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Picks one or more weekdays. The last selected one cannot be cleared. */
export function WeekdayPicker({
  weekdays,
  onChange,
}: {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}): ReactNode {
  const styles = useStyles();
  const { orderedWeekdays, formatWeekday } = useFormatters();
  return (
    <View style={styles.row}>
      {orderedWeekdays.map(weekday => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            disabled={isSelected && weekdays.length === 1}
            onPress={() => onChange(toggleItem(weekdays, weekday))}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                variant="subtitle"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatWeekday(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: SIZES.chip,
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: palette.selectedFill,
  },
  selected: { backgroundColor: palette.primary },
}));
