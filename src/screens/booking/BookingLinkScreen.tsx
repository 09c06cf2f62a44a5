import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingLink } from '../../api/types';
import type { Action } from '../../components/IconButton';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { type ScreenProps, useWorkspaceNavigation } from '../../navigation/routes';
import { selectBookingLink } from '../../store/booking/bookingSelectors';
import { SyncedList } from '../sync/SyncedList';
import { BookingLinkSummary } from './BookingLinkSummary';
import { useBookingItems } from './useBookingItems';

export function BookingLinkScreen({ route }: ScreenProps<'BookingLink'>): ReactNode {
  const link = useSelector(state => selectBookingLink(state, route.params.linkId));
  return link ? <BookingLinkContent link={link} /> : <MissingRecordScreen />;
}

function BookingLinkContent({ link }: { link: BookingLink }): ReactNode {
  const { t } = useTranslation();
  const navigation = useWorkspaceNavigation();
  const deleteRecord = useDeleteRecord();
  const bookingItems = useBookingItems(link.id);
  const openEditor = (): void => navigation.navigate('BookingLinkEditor', { linkId: link.id });
  const deleteLink = (): void => {
    navigation.goBack();
    deleteRecord('bookingLink', link.id);
  };
  const actions: Action[] = [
    { icon: 'pencil-outline', label: t('booking.edit'), onPress: openEditor },
    { icon: 'trash-can-outline', label: t('booking.delete'), onPress: deleteLink },
  ];

  return (
    <Screen actions={actions}>
      <SyncedList
        items={[
          { key: 'summary', element: <BookingLinkSummary link={link} onEdit={openEditor} /> },
          ...bookingItems,
        ]}
      />
    </Screen>
  );
}
