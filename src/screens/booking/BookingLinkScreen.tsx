import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingLink } from '../../api/types';
import { DeleteCard } from '../../components/DeleteCard';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { useSelector } from '../../context/WorkspaceProvider';
import { type ScreenProps, useWorkspaceNavigation } from '../../navigation/routes';
import { selectBookingLink } from '../../store/booking/bookingSelectors';
import { GUTTERS } from '../../theme/tokens';
import { SyncedList } from '../sync/SyncedList';
import { BookingLinkSummary } from './BookingLinkSummary';
import { useBookingItems } from './useBookingItems';
import { useLinkActions } from './useLinkActions';

export function BookingLinkScreen({ route }: ScreenProps<'BookingLink'>): ReactNode {
  const link = useSelector(state => selectBookingLink(state, route.params.linkId));
  return link ? <BookingLinkContent link={link} /> : <MissingRecordScreen />;
}

function BookingLinkContent({ link }: { link: BookingLink }): ReactNode {
  const navigation = useWorkspaceNavigation();
  const { previewAction, editAction, deleteAction } = useLinkActions(link);
  const bookingItems = useBookingItems(link.id);
  const deleteLink = (): void => {
    navigation.goBack();
    deleteAction.onPress();
  };
  const deleteCard = (
    <View style={styles.deleteCard}>
      <DeleteCard label={deleteAction.label} onPress={deleteLink} />
    </View>
  );

  return (
    <Screen actions={link.url ? [previewAction, editAction] : [editAction]}>
      <SyncedList
        items={[
          {
            key: 'summary',
            element: <BookingLinkSummary link={link} onEdit={editAction.onPress} />,
          },
          ...bookingItems,
          { key: 'delete', element: deleteCard },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteCard: { padding: GUTTERS.card } });
