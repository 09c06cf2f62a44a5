import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Touchable } from '../../components/Touchable';
import { SIZES } from '../../theme/tokens';
import { useOpenTarget } from '../reminders/useOpenTarget';
import { type CalendarDay, listUntimedEntries } from './calendarDay';
import { EmptyPageHint } from './EmptyPageHint';
import { EntryListSheet } from './EntryListSheet';

const MAX_VISIBLE_ENTRY_COUNT = 2;

/** The all-day row of the day view. It keeps its height when empty, so that paging does not shift the grid. */
export function AllDayChips({ day }: { day: CalendarDay }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openTarget = useOpenTarget();
  const { allDayEntries, taskEntries } = day;
  const hiddenCount = allDayEntries.length - MAX_VISIBLE_ENTRY_COUNT;
  const tasksLabel = t('calendar.tasksDue', { count: taskEntries.length });
  const openList = (): Promise<void> =>
    openSheet(<EntryListSheet date={day.date} entries={listUntimedEntries(day)} />);

  return (
    <View style={styles.row}>
      {allDayEntries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map(entry => (
        <Touchable
          key={entry.key}
          aria-label={`${entry.title}, ${entry.subtitle}`}
          onPress={() => (entry.target ? openTarget(entry.target) : openList())}
          style={[styles.chip, styles.shrinkable]}
        >
          <Badge label={entry.title} hue={entry.hue} icon={entry.icon} />
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Touchable aria-label={t('calendar.showAll')} onPress={openList} style={styles.chip}>
          <Badge label={`+${hiddenCount}`} hue="blue" />
        </Touchable>
      )}
      {taskEntries.length > 0 && (
        <Touchable aria-label={tasksLabel} onPress={openList} style={styles.chip}>
          <Badge label={tasksLabel} />
        </Touchable>
      )}
      <EmptyPageHint days={[day]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shrinkable: { flexShrink: 1 },
});
