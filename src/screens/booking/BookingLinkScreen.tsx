import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BookingLink } from '../../api/types';
import { DeleteCard } from '../../components/DeleteCard';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { type ScreenProps, useWorkspaceNavigation } from '../../navigation/routes';
import { selectBookingLink } from '../../store/booking/bookingSelectors';
import { GUTTERS } from '../../theme/tokens';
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
  const deleteCard = (
    <View style={styles.deleteCard}>
      <DeleteCard label={t('booking.delete')} onPress={deleteLink} />
    </View>
  );

  return (
    <Screen actions={[{ icon: 'pencil-outline', label: t('booking.edit'), onPress: openEditor }]}>
      <SyncedList
        items={[
          { key: 'summary', element: <BookingLinkSummary link={link} onEdit={openEditor} /> },
          ...bookingItems,
          { key: 'delete', element: deleteCard },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteCard: { padding: GUTTERS.card } });
