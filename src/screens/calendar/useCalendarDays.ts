import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../context/WorkspaceProvider';
import { addDaysToDate, listDates } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectDailyPlan } from '../../store/dailyPlans';
import { selectBookedEventIds, selectEvents } from '../../store/events/eventSelectors';
import { selectReminders } from '../../store/reminders';
import { selectOpenTasks } from '../../store/tasks/taskSelectors';
import { useToday } from '../../utils/useNow';
import { buildCalendarDay, filterRecordsByDates } from './buildCalendarDay';
import type { CalendarDay } from './calendarDay';
import { useHolidays } from './useHolidays';

const NO_RECORDS = { events: [], tasks: [], reminders: [] };

export function useCalendarDays(firstDate: string, dayCount: number): CalendarDay[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const lastDate = addDaysToDate(firstDate, dayCount - 1);
  const holidays = useHolidays(firstDate, lastDate);
  const bookedEventIds = useSelector(selectBookedEventIds);
  // The tab stays mounted while another one is shown, and must not be rebuilt for each edit there.
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Calendar',
  );
  const records = useSelector(state =>
    isTabSelected
      ? {
          events: selectEvents(state),
          tasks: selectOpenTasks(state),
          reminders: selectReminders(state, today),
          plan: selectDailyPlan(state, today),
        }
      : NO_RECORDS,
  );

  return useMemo(() => {
    // Years of records are scanned once, not once for each day.
    const recordsInRange = filterRecordsByDates({ ...records, holidays }, firstDate, lastDate);
    return listDates(firstDate, dayCount).map(date =>
      buildCalendarDay(date, recordsInRange, { t, formatters, bookedEventIds }),
    );
  }, [records, holidays, firstDate, lastDate, dayCount, t, formatters, bookedEventIds]);
}
