import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitIntoBatches } from '../domain/collections';
import { toDateString } from '../domain/dates';
import { useFormatters } from '../i18n/LocaleProvider';
import { MAX_BAR_FONT_SCALE } from '../theme/tokens';
import { DayCell } from './DayCell';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Six weeks fit every month, so the height never changes while paging. */
const VISIBLE_DAY_COUNT = 42;

interface MonthCalendarProps {
  selectedDate: string | null;
  today: string;
  onSelect: (date: string) => void;
}

export function MonthCalendar({ selectedDate, today, onSelect }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday, weekStartsOn, orderedWeekdays } = useFormatters();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate ?? today)));
  const firstDay = startOfWeek(month, { weekStartsOn });
  const days = Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) => addDays(firstDay, index));

  const renderDay = (day: Date): ReactNode => {
    const date = toDateString(day);
    return (
      <DayCell
        key={date}
        date={date}
        isToday={date === today}
        isSelected={date === selectedDate}
        isMuted={!isSameMonth(day, month)}
        onSelect={onSelect}
      />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 4 },
  weekday: { flex: 1, paddingBottom: 4 },
});
