import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { PagerTrack } from '../../components/pager/PagerTrack';
import { useContentInsets } from '../../components/screen/screenInsets';
import { DAY_INSETS, WEEK_INSETS } from '../../components/timeline/timelineLayout';
import { useSelector } from '../../context/WorkspaceProvider';
import { addDaysToDate } from '../../domain/dates';
import { SIZES } from '../../theme/tokens';
import { useToday } from '../../utils/useNow';
import { ReconnectChip } from '../google/ReconnectChip';
import { useSessionState } from '../recordings/useSessionState';
import { SyncStatus } from '../sync/SyncStatus';
import { AllDayChips } from './AllDayChips';
import { AllDayLanes } from './AllDayLanes';
import type { CalendarDay } from './calendarDay';
import { DayColumns } from './DayColumns';
import { TimelineScrollView } from './TimelineScrollView';
import { TimelineSkeleton } from './TimelineSkeleton';
import { useCalendarDays } from './useCalendarDays';
import { type DateSelection, type PageDayCount, useDatePager } from './useDatePager';
import { WeekDays, WeekStrip } from './WeekStrip';

interface CalendarPagesProps extends DateSelection {
  dayCount: PageDayCount;
  onOpenDay: (date: string) => void;
}

/** The day or week view: a header and a timeline that page together. */
export function CalendarPages({
  dayCount,
  onOpenDay,
  ...selection
}: CalendarPagesProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useContentInsets();
  const today = useToday();
  const isLoading = useSelector(state => state.cursor === null && state.connection === 'online');
  // The recording indicator floats in the same position as the Today button.
  const hasIndicator = useSessionState(state => state.status !== 'idle');
  const todayButtonOffset = bottom + (hasIndicator ? SIZES.chip : 0);
  const insets = dayCount === 1 ? DAY_INSETS : WEEK_INSETS;
  const pager = useDatePager(selection, dayCount, insets);
  const days = useCalendarDays(addDaysToDate(pager.firstDate, -dayCount), 3 * dayCount);
  const getPageDays = (pageOffset: number): CalendarDay[] =>
    days.slice((pageOffset + 1) * dayCount, (pageOffset + 2) * dayCount);

  const renderHeader = (pageOffset: number): ReactNode =>
    dayCount === 1 ? (
      getPageDays(pageOffset).map(day => <AllDayChips key={day.date} day={day} />)
    ) : (
      <>
        <WeekDays dates={pager.listPageDates(pageOffset)} {...selection} onSelectDate={onOpenDay} />
        <AllDayLanes days={getPageDays(pageOffset)} />
      </>
    );

  return (
    <View style={[styles.fill, { paddingTop: top }]}>
      <SyncStatus />
      <ReconnectChip />
      {dayCount === 1 && <WeekStrip {...selection} />}
      <GestureDetector gesture={pager.gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <PagerTrack pager={pager} renderPage={renderHeader} style={insets} />
          <TimelineScrollView insets={insets} isScrollEnabled={!isLoading}>
            {isLoading ? (
              <TimelineSkeleton />
            ) : (
              <PagerTrack
                pager={pager}
                renderPage={pageOffset => <DayColumns days={getPageDays(pageOffset)} />}
              />
            )}
          </TimelineScrollView>
        </View>
      </GestureDetector>
      {!pager.listPageDates(0).includes(today) && (
        <View style={[styles.todayButton, { bottom: todayButtonOffset }]}>
          <Button
            icon="calendar-today-outline"
            label={t('calendar.backToToday')}
            size="small"
            onPress={() => selection.onSelectDate(today)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  todayButton: { position: 'absolute', alignSelf: 'center' },
});
