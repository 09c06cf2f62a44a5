import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { DayCell } from '../../components/DayCell';
import { PagerTrack } from '../../components/pager/PagerTrack';
import { useToday } from '../../utils/useNow';
import { type DateSelection, useDatePager } from './useDatePager';

const STRIP_INSETS = { marginLeft: 12, marginRight: 12 };

/** The week of the selected day. A swipe moves to the same weekday of another week. */
export function WeekStrip(selection: DateSelection): ReactNode {
  const pager = useDatePager(selection, 7, STRIP_INSETS);
  return (
    <GestureDetector gesture={pager.gesture}>
      <View collapsable={false} style={STRIP_INSETS}>
        <PagerTrack
          pager={pager}
          renderPage={pageOffset => (
            <WeekDays dates={pager.listPageDates(pageOffset)} {...selection} />
          )}
        />
      </View>
    </GestureDetector>
  );
}

export function WeekDays({
  dates,
  selectedDate,
  onSelectDate,
}: DateSelection & { dates: string[] }): ReactNode {
  const today = useToday();
  return (
    <View style={styles.week}>
      {dates.map(date => (
        <DayCell
          key={date}
          date={date}
          hasWeekday
          isToday={date === today}
          isSelected={date === selectedDate}
          onSelect={onSelectDate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' } });
