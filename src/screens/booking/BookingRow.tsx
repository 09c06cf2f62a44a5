import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import type { Action } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/sheet/MenuSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { getBookingStatus } from '../../domain/booking';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { useClockValue } from '../../utils/useNow';
import { useCancelBooking } from './useCancelBooking';

export function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const navigation = useWorkspaceNavigation();
  const openSheet = useOpenSheet();
  const copyText = useCopyText();
  const cancelBooking = useCancelBooking();
  const status = useClockValue(now => getBookingStatus(booking, now));
  const { eventId, guestName, guestContact } = booking;

  const actions: Action[] = [
    {
      icon: 'content-copy',
      label: t('booking.copyContact'),
      onPress: () => copyText(guestContact),
    },
  ];
  if (status === 'upcoming' && eventId !== null) {
    actions.push({
      icon: 'calendar-blank-outline',
      label: t('booking.openEvent'),
      onPress: () => navigation.navigate('Event', { eventId }),
    });
  }
  if (status === 'upcoming') {
    actions.push({
      icon: 'calendar-remove-outline',
      label: t('booking.cancel'),
      isDestructive: true,
      onPress: () => cancelBooking(booking),
    });
  }

  return (
    <ListRow
      leading={<Avatar name={guestName} hue={status === 'upcoming' ? 'green' : 'gray'} />}
      title={guestName}
      meta={[{ text: formatInstant(booking.start) }, { text: guestContact }]}
      onPress={() => openSheet(<MenuSheet title={guestName} actions={actions} />)}
    />
  );
}
