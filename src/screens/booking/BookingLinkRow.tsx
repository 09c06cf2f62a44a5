import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingLink } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { getBookingStatus, getLinkStatus } from '../../domain/booking';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectLinkBookings } from '../../store/booking/bookingSelectors';
import { useNow, useToday } from '../../utils/useNow';

export function BookingLinkRow({ link }: { link: BookingLink }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const now = useNow();
  const status = getLinkStatus(link, useToday());
  const bookings = useSelector(state => selectLinkBookings(state, link.id));
  const upcomingCount = bookings.filter(
    booking => getBookingStatus(booking, now) === 'upcoming',
  ).length;

  return (
    <ListRow
      leading={<IconTile icon="link-variant" hue={status === 'open' ? 'green' : 'gray'} />}
      title={link.title || t('common.untitled')}
      meta={[
        { text: formatDuration(link.durationMin) },
        status === 'open' && {
          text: t('booking.untilDate', { date: formatShortDate(link.toDate) }),
        },
        upcomingCount > 0 && { text: t('booking.bookingCount', { count: upcomingCount }) },
      ]}
      badge={
        status !== 'open' && {
          label: t(`booking.${status}`),
          hue: status === 'paused' ? 'amber' : 'gray',
        }
      }
      onPress={() => navigation.navigate('BookingLink', { linkId: link.id })}
    />
  );
}
