import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { NowLine } from '../../components/timeline/NowLine';
import { TimelineBlock } from '../../components/timeline/TimelineBlock';
import { getTimelineHeight, layOutBlocks } from '../../components/timeline/timelineLayout';
import { TimelineSlots } from '../../components/timeline/TimelineSlots';
import { formatMinuteOfDay, MINUTES_PER_DAY } from '../../domain/dates';
import { type LaneCell, limitLanes } from '../../domain/events/limitLanes';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { useToday } from '../../utils/useNow';
import { useOpenTarget } from '../reminders/useOpenTarget';
import type { CalendarDay, TimedEntry } from './calendarDay';
import { EntryListSheet } from './EntryListSheet';

const MAX_DAY_LANE_COUNT = 4;
const MAX_WEEK_LANE_COUNT = 2;

/** The timed entries of one page, with a column for each day. */
export function DayColumns({ days }: { days: CalendarDay[] }): ReactNode {
  const today = useToday();
  const todayIndex = days.findIndex(day => day.date === today);
  return (
    <View style={styles.page}>
      {days.map(day => (
        <DayColumn key={day.date} day={day} columnCount={days.length} />
      ))}
      {todayIndex >= 0 && <NowLine columnIndex={todayIndex} columnCount={days.length} />}
    </View>
  );
}

function DayColumn({ day, columnCount }: { day: CalendarDay; columnCount: number }): ReactNode {
  const { date, timedEntries } = day;
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const openTarget = useOpenTarget();
  const longDate = formatLongDate(date);
  const maxLaneCount = columnCount === 1 ? MAX_DAY_LANE_COUNT : MAX_WEEK_LANE_COUNT;

  const openNewEvent = (minute: number | null): void =>
    navigation.navigate('NewEvent', {
      date,
      time: minute === null ? undefined : formatMinuteOfDay(minute),
    });

  const renderCell = ({ position, items }: LaneCell<TimedEntry>): ReactNode => {
    const blockProps = { position, columnCount, accessibilityHint: longDate };
    const [entry] = items;
    if (entry && items.length === 1) {
      return (
        <TimelineBlock
          key={entry.key}
          {...blockProps}
          title={entry.title}
          subtitle={entry.subtitle}
          hue={entry.hue}
          icon={entry.icon}
          onPress={() => openTarget(entry.target)}
        />
      );
    }
    const startTime = formatTime(formatMinuteOfDay(position.start));
    return (
      <TimelineBlock
        key={position.start}
        {...blockProps}
        title={`+${items.length}`}
        subtitle={startTime}
        hue="gray"
        accessibilityLabel={t('calendar.moreEntries', { entryCount: items.length, startTime })}
        onPress={() => openSheet(<EntryListSheet date={date} entries={items} />)}
      />
    );
  };

  return (
    <View style={styles.column}>
      <TimelineSlots label={`${t('events.new')}: ${longDate}`} onPress={openNewEvent} />
      {limitLanes(layOutBlocks(timedEntries), maxLaneCount).map(renderCell)}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: getTimelineHeight(MINUTES_PER_DAY), flexDirection: 'row' },
  column: { flex: 1 },
});
