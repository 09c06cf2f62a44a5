import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useWindowDimensions } from 'react-native';
import { type Pager, usePager } from '../../components/pager/usePager';
import { addDaysToDate, listDates, toDateString } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';

/** A page is a day or a calendar week. */
export type PageDayCount = 1 | 7;

export interface DateSelection {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

interface DatePager extends Pager {
  /** The first date of the current page. */
  firstDate: string;
  listPageDates: (pageOffset: number) => string[];
}

/** A pager whose swipe moves the selected date by `dayCount`. Its track fills the window less `insets`. */
export function useDatePager(
  { selectedDate, onSelectDate }: DateSelection,
  dayCount: PageDayCount,
  insets: { marginLeft: number; marginRight: number },
): DatePager {
  const { weekStartsOn } = useFormatters();
  const pageWidth = useWindowDimensions().width - insets.marginLeft - insets.marginRight;
  const selectedDay = parseISO(selectedDate);
  const firstDay = dayCount === 1 ? selectedDay : startOfWeek(selectedDay, { weekStartsOn });
  const firstDate = toDateString(firstDay);
  const pageIndex = Math.floor(differenceInCalendarDays(firstDay, new Date(2000, 0)) / dayCount);
  const pager = usePager(pageIndex, pageWidth, newIndex =>
    onSelectDate(addDaysToDate(selectedDate, (newIndex - pageIndex) * dayCount)),
  );
  return {
    ...pager,
    firstDate,
    listPageDates: pageOffset =>
      listDates(addDaysToDate(firstDate, pageOffset * dayCount), dayCount),
  };
}
