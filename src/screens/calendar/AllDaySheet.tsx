import type { ReactNode } from 'react';
import { RowCard } from '../../components/Card';
import { FormRow } from '../../components/FormRow';
import { useCloseSheet } from '../../components/sheet/sheetContexts';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import type { ReminderTarget } from '../../domain/reminders';
import { useFormatters } from '../../i18n/LocaleProvider';
import { usePalette } from '../../theme/ThemeProvider';
import { useOpenTarget } from '../reminders/useOpenTarget';
import type { CalendarDay } from './calendarDay';

/** Lists a day's holidays, all-day events and tasks without a time. */
export function AllDaySheet({ day }: { day: CalendarDay }): ReactNode {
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
      <SheetHeader title={formatDay(day.date)} />
      <RowCard isMuted>
        {[...day.allDayEntries, ...day.taskEntries].map(({ key, title, hue, icon, target }) => (
          <FormRow
            key={key}
            icon={icon ?? 'calendar-blank-outline'}
            iconTint={hues[hue].accent}
            label={title}
            onPress={target && (() => selectTarget(target))}
          />
        ))}
      </RowCard>
    </>
  );
}
