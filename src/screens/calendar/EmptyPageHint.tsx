import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { useSelector } from '../../context/WorkspaceProvider';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { type CalendarDay, listUntimedEntries } from './calendarDay';

/** Lies over the all-day row. Before the first sync, `days` are not known to be empty. */
export function EmptyPageHint({ days }: { days: CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const hasSynced = useSelector(state => state.cursor !== null);
  const hasEntries = days.some(day => listUntimedEntries(day).length + day.timedEntries.length > 0);
  if (!hasSynced || hasEntries) {
    return null;
  }
  return (
    <Text
      variant="subtitle"
      color="mutedText"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.hint}
    >
      {t('calendar.emptyDay')}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: 0, right: 12, alignSelf: 'center' },
});
