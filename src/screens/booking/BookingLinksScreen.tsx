import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { selectBookingLinks } from '../../store/booking/bookingSelectors';
import { buildEmptyItem, SyncedList } from '../sync/SyncedList';
import { BookingLinkRow } from './BookingLinkRow';

export function BookingLinksScreen({ navigation }: ScreenProps<'BookingLinks'>): ReactNode {
  const { t } = useTranslation();
  const links = useSelector(selectBookingLinks);
  const createAction: Action = {
    icon: 'plus',
    label: t('booking.new'),
    onPress: () => navigation.navigate('BookingLinkEditor', {}),
  };
  const linkItems = links.map(link => ({ key: link.id, element: <BookingLinkRow link={link} /> }));
  const emptyItem = buildEmptyItem({
    icon: 'link-variant',
    title: t('booking.emptyTitle'),
    message: t('booking.emptyMessage'),
    actions: [createAction],
  });

  return (
    <Screen title={t('booking.title')} actions={[createAction]}>
      <SyncedList items={links.length > 0 ? linkItems : [emptyItem]} />
    </Screen>
  );
}
