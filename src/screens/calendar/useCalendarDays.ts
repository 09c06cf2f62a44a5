import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from '../../context/WorkspaceProvider';
import { addDaysToDate, listDates } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectBookedEventIds, selectEvents } from '../../store/events/eventSelectors';
import { selectReminders } from '../../store/reminders';
import { selectOpenTasks } from '../../store/tasks/taskSelectors';
import { useToday } from '../../utils/useNow';
import { buildCalendarDay, filterRecordsByDates } from './buildCalendarDay';
import type { CalendarDay } from './calendarDay';
import { useHolidays } from './useHolidays';

export function useCalendarDays(firstDate: string, dayCount: number): CalendarDay[] {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const lastDate = addDaysToDate(firstDate, dayCount - 1);
  const holidays = useHolidays(firstDate, lastDate);
  const bookedEventIds = useSelector(selectBookedEventIds);
  const records = useSelector(state => ({
    events: selectEvents(state),
    tasks: selectOpenTasks(state),
    reminders: selectReminders(state, today),
  }));

  return useMemo(() => {
    // Years of records are scanned once, not once for each day.
    const recordsInRange = filterRecordsByDates({ ...records, holidays }, firstDate, lastDate);
    return listDates(firstDate, dayCount).map(date =>
      buildCalendarDay(date, recordsInRange, { t, formatters, bookedEventIds }),
    );
  }, [records, holidays, firstDate, lastDate, dayCount, t, formatters, bookedEventIds]);
}
