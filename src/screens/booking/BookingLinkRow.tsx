import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BookingLink } from '../../api/types';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SwipeRow } from '../../components/SwipeRow';
import { useSelector } from '../../context/WorkspaceProvider';
import { getBookingStatus, getLinkStatus } from '../../domain/booking';
import { useOpenContextMenu } from '../../hooks/useOpenContextMenu';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useWorkspaceNavigation } from '../../navigation/routes';
import { selectLinkBookings } from '../../store/booking/bookingSelectors';
import { usePalette } from '../../theme/ThemeProvider';
import { useNow, useToday } from '../../utils/useNow';
import { useLinkActions } from './useLinkActions';

export function BookingLinkRow({ link }: { link: BookingLink }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatShortDate } = useFormatters();
  const { canvas } = usePalette();
  const navigation = useWorkspaceNavigation();
  const now = useNow();
  const status = getLinkStatus(link, useToday());
  const bookings = useSelector(state => selectLinkBookings(state, link.id));
  const upcomingCount = bookings.filter(
    booking => getBookingStatus(booking, now) === 'upcoming',
  ).length;
  const title = link.title || t('common.untitled');
  const { copyAction, previewAction, editAction, deleteAction } = useLinkActions(link);
  const actions = [...(link.url ? [copyAction, previewAction] : []), editAction, deleteAction];
  const openMenu = useOpenContextMenu(title, actions);

  return (
    <SwipeRow actions={[{ ...deleteAction, label: t('common.delete') }]}>
      <View style={{ backgroundColor: canvas }}>
        <ListRow
          leading={<IconTile icon="link-variant" hue={status === 'open' ? 'green' : 'gray'} />}
          title={title}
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
          actions={actions}
          onPress={() => navigation.navigate('BookingLink', { linkId: link.id })}
          onLongPress={openMenu}
        />
      </View>
    </SwipeRow>
  );
}
