import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Text } from '../../components/Text';
import { toPercentage } from '../../components/timeline/timelineLayout';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/LocaleProvider';
import { usePalette } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../theme/tokens';
import { type CalendarDay, listUntimedEntries } from './calendarDay';
import { EmptyPageHint } from './EmptyPageHint';
import { EntryListSheet } from './EntryListSheet';
import { layOutAllDayBars } from './layOutAllDayBars';

const LANE_HEIGHT = SIZES.touchTarget / 2;

/** The all-day row of the week view. Its bars are too small to press, so each day opens a list. */
export function AllDayLanes({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const { hues } = usePalette();
  const { formatLongDate } = useFormatters();
  const openSheet = useOpenSheet();
  const bars = layOutAllDayBars(days);
  const laneCount = Math.max(2, ...bars.map(bar => bar.laneIndex + 1));

  return (
    <View style={[styles.row, { height: laneCount * LANE_HEIGHT }]}>
      {bars.map(({ title, hue, icon, start, end, laneIndex }) => {
        const frame = {
          top: laneIndex * LANE_HEIGHT,
          left: toPercentage(start, days.length),
          width: toPercentage(end - start, days.length),
        };
        return (
          <View key={`${laneIndex}:${start}`} aria-hidden style={[styles.frame, frame]}>
            <View style={[styles.bar, { backgroundColor: hues[hue].fill }]}>
              {icon && <Icon name={icon} size={11} color="secondaryText" />}
              <Text
                variant="tab"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
            </View>
          </View>
        );
      })}
      <EmptyPageHint days={days} />
      {days.map(day =>
        listUntimedEntries(day).length > 0 ? (
          <Touchable
            key={day.date}
            aria-label={`${t('events.allDay')}: ${formatLongDate(day.date)}`}
            onPress={() =>
              openSheet(<EntryListSheet date={day.date} entries={listUntimedEntries(day)} />)
            }
            style={styles.day}
          />
        ) : (
          <View key={day.date} style={styles.day} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: 6 },
  day: { flex: 1 },
  frame: { position: 'absolute', height: LANE_HEIGHT, padding: 1 },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    borderRadius: 6,
  },
  title: { flexShrink: 1 },
});
