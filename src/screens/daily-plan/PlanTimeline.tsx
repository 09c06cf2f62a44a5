import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasOverlap, type Interval, toInterval } from '../../../server/src/domain/day-intervals';
import type { CalendarEvent } from '../../api/types';
import { NowLine } from '../../components/timeline/NowLine';
import { TimelineBlock } from '../../components/timeline/TimelineBlock';
import { TimelineGrid } from '../../components/timeline/TimelineGrid';
import { layOutBlocks } from '../../components/timeline/timelineLayout';
import { TimelineSlots } from '../../components/timeline/TimelineSlots';
import { useSelector } from '../../context/WorkspaceProvider';
import { getMinuteOfDay } from '../../domain/dates';
import { selectUser } from '../../store/account';
import { selectDayEvents } from '../../store/events/eventSelectors';
import { useClockValue } from '../../utils/useNow';
import { ScheduleRow } from '../today/ScheduleRow';
import { type EditablePlan, useBlockEditor } from './useBlockEditor';
import { useEventEntries, usePlanEntries } from './useTimelineEntries';

function getEnclosingInterval(intervals: Interval[]): Interval {
  return {
    start: Math.min(...intervals.map(({ start }) => start)),
    end: Math.max(...intervals.map(({ end }) => end)),
  };
}

/** A plan with at least one block, among the day's events. Events outside the working hours and the plan are rows. */
export function PlanTimeline(editablePlan: EditablePlan): ReactNode {
  const { date } = editablePlan.plan;
  const { t } = useTranslation();
  const { pickTask } = useBlockEditor(editablePlan);
  const { workdayStart, workdayEnd } = useSelector(selectUser);
  const events = useSelector(state => selectDayEvents(state, date));
  const currentMinute = useClockValue(getMinuteOfDay);
  const planEntries = usePlanEntries(editablePlan);
  const eventEntries = useEventEntries(date);

  const bounds = getEnclosingInterval([
    toInterval({ start: workdayStart, end: workdayEnd }),
    ...planEntries,
  ]);
  const clippedEventEntries = eventEntries
    .filter(entry => hasOverlap(entry, bounds))
    .map(entry => ({
      ...entry,
      start: Math.max(entry.start, bounds.start),
      end: Math.min(entry.end, bounds.end),
    }));
  const entries = layOutBlocks([...clippedEventEntries, ...planEntries]);
  const { start, end } = getEnclosingInterval(entries);
  const [startHour, endHour] = [Math.floor(start / 60), Math.ceil(end / 60)];

  const rowEvents = events.filter(event => !entries.some(entry => entry.key === event.id));
  const isLate = (event: CalendarEvent): boolean =>
    eventEntries.some(entry => entry.key === event.id && entry.start >= bounds.end);
  const renderRow = (event: CalendarEvent): ReactNode => (
    <ScheduleRow key={event.id} event={event} date={date} />
  );

  return (
    <>
      {rowEvents.filter(event => !isLate(event)).map(renderRow)}
      <View style={styles.grid}>
        <TimelineGrid startHour={startHour} endHour={endHour}>
          <TimelineSlots label={t('dailyPlan.pickTask')} onPress={pickTask} />
          {entries.map(({ key, ...entry }) => (
            <TimelineBlock key={key} {...entry} position={entry} />
          ))}
          {currentMinute >= startHour * 60 && currentMinute <= endHour * 60 && <NowLine />}
        </TimelineGrid>
      </View>
      {rowEvents.filter(isLate).map(renderRow)}
    </>
  );
}

// TimelineSlots starts at midnight, and would otherwise take the touches of the content above the grid.
const styles = StyleSheet.create({ grid: { marginBottom: 6, overflow: 'hidden' } });
