import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { DateSheet } from '../../components/sheet/DateSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useTabHeaderActions } from '../../hooks/useTabHeaderActions';
import { useFormatters } from '../../i18n/LocaleProvider';
import { type TabRoutes, useWorkspaceNavigation } from '../../navigation/routes';
import type { LocalValue } from '../../store/localValues';
import { useToday } from '../../utils/useNow';
import { CalendarPages } from './CalendarPages';
import type { PageDayCount } from './useDatePager';

const PAGE_DAY_COUNT: LocalValue<PageDayCount> = { key: 'calendarDayCount', defaultValue: 1 };

export function CalendarScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const { formatMonthName } = useFormatters();
  const { settingsAction } = useTabHeaderActions();
  const workspaceNavigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const [dayCount, setDayCount] = useLocalValue(PAGE_DAY_COUNT);
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const isWeek = dayCount === 7;

  // Today is stored as no date, so that the calendar moves on at midnight.
  const selectDate = (date: string): void =>
    navigation.setParams({ date: date === today ? undefined : date });
  const pickDate = (): Promise<void> =>
    openSheet(
      <DateSheet title={t('calendar.goToDate')} date={selectedDate} onSelect={selectDate} />,
    );

  return (
    <Screen
      title={formatMonthName(selectedDate)}
      subtitle={selectedDate.slice(0, 4)}
      titleAction={{ label: t('calendar.goToDate'), onPress: pickDate }}
      leading={settingsAction}
      actions={[
        {
          icon: 'link-variant',
          label: t('booking.title'),
          onPress: () => workspaceNavigation.navigate('BookingLinks'),
        },
        {
          icon: isWeek ? 'view-day-outline' : 'view-week-outline',
          label: t(isWeek ? 'calendar.dayView' : 'calendar.weekView'),
          onPress: () => setDayCount(isWeek ? 1 : 7),
        },
      ]}
    >
      <CalendarPages
        key={dayCount}
        dayCount={dayCount}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        onOpenDay={date => {
          selectDate(date);
          setDayCount(1);
        }}
      />
    </Screen>
  );
}
