import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDaysToDate } from '../../domain/dates';
import { createStyles } from '../../theme/createStyles';
import { useToday } from '../../utils/useNow';
import { Icon } from '../Icon';
import type { Action } from '../IconButton';
import { MonthCalendar } from '../MonthCalendar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCloseSheet } from './sheetContexts';
import { SheetHeader } from './SheetHeader';

interface DateSheetProps extends PropsWithChildren {
  title: string;
  date: string | null;
  onSelect: (date: string) => void;
  /** Offers "No date". */
  onClear?: () => void;
}

/** Picks a day and closes. `children` are further controls below the calendar. */
export function DateSheet({ title, date, onSelect, onClear, children }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const selectDate = (selectedDate: string): void => {
    closeSheet();
    onSelect(selectedDate);
  };
  const clearDate = (): void => {
    closeSheet();
    onClear?.();
  };
  return (
    <>
      <SheetHeader title={title} hasDoneButton={Boolean(children)} />
      <View style={styles.shortcuts}>
        <Shortcut
          icon="white-balance-sunny"
          label={t('dates.today')}
          onPress={() => selectDate(today)}
        />
        <Shortcut
          icon="weather-sunset-up"
          label={t('dates.tomorrow')}
          onPress={() => selectDate(addDaysToDate(today, 1))}
        />
        <Shortcut
          icon="calendar-arrow-right"
          label={t('dates.nextWeek')}
          onPress={() => selectDate(addDaysToDate(today, 7))}
        />
        {onClear && (
          <Shortcut icon="calendar-remove-outline" label={t('dates.noDate')} onPress={clearDate} />
        )}
      </View>
      <MonthCalendar selectedDate={date} today={today} onSelect={selectDate} />
      {children}
    </>
  );
}

function Shortcut({ icon, label, onPress }: Action): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().shortcut}>
      <Icon name={icon} color="secondaryText" />
      <Text variant="badge" color="secondaryText" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  shortcut: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: palette.mutedSurface,
  },
}));
