import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AutosaveField } from '../../components/AutosaveField';
import { Badge } from '../../components/Badge';
import { ChipRow } from '../../components/Chip';
import { DeleteCard } from '../../components/DeleteCard';
import { Notice } from '../../components/Notice';
import { MissingRecordScreen } from '../../components/screen/MissingRecordScreen';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { ViewOnlyBadge } from '../../components/ViewOnlyBadge';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { updateEvent } from '../../store/events/eventActions';
import { selectBookedEventIds, selectEvent } from '../../store/events/eventSelectors';
import { SyncStatus } from '../sync/SyncStatus';
import { EventForm, type EventTextName } from './EventForm';

export function EventScreen({ route, navigation }: ScreenProps<'Event'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const deleteRecord = useDeleteRecord();
  const event = useSelector(state => selectEvent(state, eventId));
  const isBooked = useSelector(state => selectBookedEventIds(state).has(eventId));
  if (!event) {
    return <MissingRecordScreen />;
  }

  const isImported = event.source === 'google';
  const saveText = (name: EventTextName, text: string): void => {
    const value = name === 'title' ? text : text || null;
    updateEvent(store, eventId, { [name]: value }, { isAutosave: true });
  };
  const deleteEvent = (): void => {
    navigation.goBack();
    deleteRecord('event', eventId);
  };

  return (
    <Screen title={t('events.event')}>
      <ScreenScrollView>
        <SyncStatus />
        {(event.isReadOnly || isImported) && (
          <ChipRow>
            {event.isReadOnly && <ViewOnlyBadge />}
            {isImported && <Badge icon="google" label={t('events.google')} hue="blue" />}
          </ChipRow>
        )}
        {isBooked && <Notice hue="green" icon="link-variant" message={t('events.bookedHint')} />}
        <EventForm
          values={event}
          isReadOnly={event.isReadOnly}
          onChange={fields => updateEvent(store, eventId, fields, { isAutosave: true })}
          renderField={(name, props) => (
            <AutosaveField
              {...props}
              readOnly={event.isReadOnly}
              savedValue={event[name] ?? ''}
              onSave={text => saveText(name, text)}
            />
          )}
        />
        {!event.isReadOnly && <DeleteCard label={t('events.delete')} onPress={deleteEvent} />}
      </ScreenScrollView>
    </Screen>
  );
}
