import { useTranslation } from 'react-i18next';
import type { Booking } from '../../api/types';
import { buildSection, type ListItem } from '../../components/screen/ScreenList';
import { useCollapsedSection } from '../../components/screen/useCollapsedSection';
import { useSelector } from '../../context/WorkspaceProvider';
import { type BookingStatus, getBookingStatus } from '../../domain/booking';
import { selectLinkBookings } from '../../store/booking/bookingSelectors';
import { useNow } from '../../utils/useNow';
import { buildEmptyItem } from '../sync/SyncedList';
import { BookingRow } from './BookingRow';

const buildRowItems = (bookings: Booking[]): ListItem[] =>
  bookings.map(booking => ({ key: booking.id, element: <BookingRow booking={booking} /> }));

/** The upcoming, past and cancelled bookings of a link, as list sections. */
export function useBookingItems(linkId: string): ListItem[] {
  const { t } = useTranslation();
  const now = useNow();
  const bookings = useSelector(state => selectLinkBookings(state, linkId));
  const filterBookings = (status: BookingStatus): Booking[] =>
    bookings.filter(booking => getBookingStatus(booking, now) === status);

  const upcomingBookings = filterBookings('upcoming');
  const upcomingItems = buildSection(
    'upcoming',
    { title: t('booking.upcoming'), count: upcomingBookings.length },
    buildRowItems(upcomingBookings),
  );
  const emptyItem = buildEmptyItem({
    icon: 'calendar-account-outline',
    title: t('booking.noBookingsTitle'),
    message: t('booking.noBookingsMessage'),
    isCompact: true,
  });
  const pastItems = useCollapsedSection(
    'past',
    t('booking.past'),
    filterBookings('past').reverse(),
    buildRowItems,
  );
  const cancelledItems = useCollapsedSection(
    'cancelled',
    t('booking.cancelled'),
    filterBookings('cancelled').reverse(),
    buildRowItems,
  );
  return [
    ...(upcomingBookings.length > 0 ? upcomingItems : [emptyItem]),
    ...pastItems,
    ...cancelledItems,
  ];
}
