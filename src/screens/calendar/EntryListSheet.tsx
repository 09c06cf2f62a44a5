import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormRow } from '../../components/FormRow';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import type { ReminderTarget } from '../../domain/reminders';
import { useFormatters } from '../../i18n/LocaleProvider';
import { usePalette } from '../../theme/ThemeProvider';
import { useOpenTarget } from '../reminders/useOpenTarget';
import type { CalendarEntry } from './calendarDay';

interface EntryListSheetProps {
  date: string;
  entries: CalendarEntry[];
}

/** Lists entries of `date` that the calendar has no room to show in full. */
export function EntryListSheet({ date, entries }: EntryListSheetProps): ReactNode {
  const { hues } = usePalette();
  const { formatDay } = useFormatters();
  const closeSheet = useCloseSheet();
  const openTarget = useOpenTarget();
  const selectTarget = (target: ReminderTarget): void => {
    closeSheet();
    openTarget(target);
  };
  return (
    <>
      <SheetHeader title={formatDay(date)} />
      <View>
        {entries.map(({ key, title, subtitle, hue, icon, target }) => (
          <FormRow
            key={key}
            icon={icon ?? 'calendar-blank-outline'}
            iconTint={hues[hue].accent}
            label={title}
            description={subtitle}
            onPress={target && (() => selectTarget(target))}
          />
        ))}
      </View>
    </>
  );
}
