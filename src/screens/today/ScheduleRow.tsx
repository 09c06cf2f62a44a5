import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CalendarEvent } from '../../api/types';
import { getMetaLabel, MetaLine, type MetaPart } from '../../components/MetaLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSelector } from '../../context/WorkspaceProvider';
import { getDayInterval } from '../../domain/events/eventDays';
import { getWallClockTimes } from '../../domain/events/eventTimes';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectBookedEventIds } from '../../store/events/eventSelectors';
import { selectProject } from '../../store/projects/projectSelectors';
import { usePalette } from '../../theme/ThemeProvider';
import { GUTTERS, MAX_FONT_SCALE } from '../../theme/tokens';

/** An event in the list of `date`. */
export function ScheduleRow({ event, date }: { event: CalendarEvent; date: string }): ReactNode {
  const { t } = useTranslation();
  const { hues } = usePalette();
  const { formatTime, formatShortDate, uses24HourClock } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const project = useSelector(state => selectProject(state, event.projectId));
  const isBooked = useSelector(state => selectBookedEventIds(state).has(event.id));
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const timesWidth = (uses24HourClock ? 48 : 68) * fontScale;

  const { startDate, startTime, endDate, endTime } = getWallClockTimes(event);
  const timeLabels = getDayInterval(event, date)
    ? [startDate < date ? t('events.until') : formatTime(startTime), formatTime(endTime)]
    : [t('events.allDay')];
  const title = event.title || t('common.untitled');
  const meta: MetaPart[] = [
    startDate < endDate && { text: `${formatShortDate(startDate)} – ${formatShortDate(endDate)}` },
    isBooked && { text: t('events.booked') },
    project && { text: project.title || t('common.untitled') },
    event.location !== null && { text: event.location },
  ];

  return (
    <Touchable
      aria-label={`${title}, ${timeLabels.join(' ')}`}
      accessibilityHint={getMetaLabel(meta)}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={styles.row}
    >
      <View style={{ width: timesWidth }}>
        <Text variant="subtitle" style={styles.startLabel}>
          {timeLabels[0]}
        </Text>
        {timeLabels.length > 1 && (
          <Text variant="subtitle" color="mutedText">
            {timeLabels[1]}
          </Text>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: hues[isBooked ? 'green' : 'blue'].accent }]} />
      <View style={styles.labels}>
        <Text numberOfLines={2}>{title}</Text>
        <MetaLine parts={meta} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 53,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: GUTTERS.list,
    paddingVertical: 6,
  },
  startLabel: { fontWeight: '600' },
  bar: { alignSelf: 'stretch', width: 3, marginLeft: 6, marginRight: 12, borderRadius: 2 },
  labels: { flex: 1, gap: 1 },
});
