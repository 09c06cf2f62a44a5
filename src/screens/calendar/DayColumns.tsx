import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NowLine } from '../../components/timeline/NowLine';
import { TimelineBlock } from '../../components/timeline/TimelineBlock';
import {
  getTimelineHeight,
  layOutBlocks,
  toPercentage,
} from '../../components/timeline/timelineLayout';
import { TimelineSlots } from '../../components/timeline/TimelineSlots';
import { formatMinuteOfDay, MINUTES_PER_DAY } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { useToday } from '../../utils/useNow';
import { useOpenTarget } from '../reminders/useOpenTarget';
import type { CalendarDay } from './calendarDay';

/** The timed entries of one page, with a column for each day. */
export function DayColumns({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const openTarget = useOpenTarget();
  const today = useToday();
  const todayIndex = days.findIndex(day => day.date === today);

  const openNewEvent = (date: string, minute: number | null): void =>
    navigation.navigate('NewEvent', {
      date,
      time: minute === null ? undefined : formatMinuteOfDay(minute),
    });

  const renderColumn = ({ date, timedEntries }: CalendarDay): ReactNode => {
    const longDate = formatLongDate(date);
    return (
      <View key={date} style={styles.column}>
        <TimelineSlots
          label={`${t('events.new')}: ${longDate}`}
          onPress={minute => openNewEvent(date, minute)}
        />
        {layOutBlocks(timedEntries).map(
          ({ key, title, subtitle, hue, icon, target, ...position }) => (
            <TimelineBlock
              key={key}
              position={position}
              title={title}
              subtitle={subtitle}
              hue={hue}
              icon={icon}
              isCompact={days.length > 1}
              accessibilityHint={longDate}
              onPress={() => openTarget(target)}
            />
          ),
        )}
      </View>
    );
  };

  return (
    <View style={styles.page}>
      {days.map(renderColumn)}
      {todayIndex >= 0 && <NowLine dotOffset={toPercentage(todayIndex, days.length)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: getTimelineHeight(MINUTES_PER_DAY), flexDirection: 'row' },
  column: { flex: 1 },
});
