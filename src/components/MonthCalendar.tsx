import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { splitIntoBatches } from '../domain/collections';
import { toDateString } from '../domain/dates';
import { useFormatters } from '../i18n/LocaleProvider';
import { createStyles } from '../theme/createStyles';
import type { ContentColor } from '../theme/palette';
import { MAX_BAR_FONT_SCALE, RADII, SIZES } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Six weeks fit every month, so the height never changes while paging. */
const VISIBLE_DAY_COUNT = 42;

interface MonthCalendarProps {
  selectedDate: string | null;
  today: string;
  onSelect: (date: string) => void;
}

export function MonthCalendar({ selectedDate, today, onSelect }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonth, formatWeekday, formatLongDate, weekStartsOn, orderedWeekdays } =
    useFormatters();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate ?? today)));
  const firstDay = startOfWeek(month, { weekStartsOn });
  const days = Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) => addDays(firstDay, index));

  const renderDay = (day: Date): ReactNode => {
    const date = toDateString(day);
    const isSelected = date === selectedDate;
    const unselectedColor: ContentColor = isSameMonth(day, month) ? 'text' : 'mutedText';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View style={[styles.day, date === today && styles.today, isSelected && styles.selected]}>
          <Text
            variant={isSelected || date === today ? 'button' : 'body'}
            color={isSelected ? 'onPrimary' : unselectedColor}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {day.getDate()}
          </Text>
        </View>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {formatMonth(toDateString(month))}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('dates.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('dates.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {orderedWeekdays.map(weekday => (
          <Text
            key={weekday}
            variant="subtitle"
            color="mutedText"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </View>
      {splitIntoBatches(days, 7).map((week, index) => (
        <View key={index} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 4 },
  weekday: { flex: 1, paddingBottom: 4 },
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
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
