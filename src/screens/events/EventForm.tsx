import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../server/src/domain/limits';
import { RowCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { type TextFieldProps, WRAPPING_LINE_PROPS } from '../../components/TextField';
import { PermissionNotice } from '../reminders/PermissionNotice';
import { EventLinksCard } from './EventLinksCard';
import { EventOptionsCard, type EventValuesProps } from './EventOptionsCard';
import { EventTimesCard } from './EventTimesCard';

export type EventTextName = 'title' | 'location' | 'notes';

interface EventFormProps extends EventValuesProps {
  /** Binds a text field: a saved event autosaves it, and a new one keeps it in its form. */
  renderField: (name: EventTextName, props: TextFieldProps) => ReactNode;
  titleError?: string;
}

/** The cards that edit a new or a saved event. */
export function EventForm({ renderField, titleError, ...valuesProps }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const { values, isReadOnly, onChange } = valuesProps;
  const { start, end, isAllDay } = values;
  return (
    <>
      <RowCard>
        <View>
          {renderField('title', {
            ...WRAPPING_LINE_PROPS,
            label: t('events.title'),
            variant: 'cardTitle',
            maxLength: MAX_TITLE_LENGTH,
            style: styles.field,
          })}
          {titleError !== undefined && (
            <View style={styles.titleError}>
              <ErrorText message={titleError} />
            </View>
          )}
        </View>
        {(!isReadOnly || values.location !== null) && (
          <View style={styles.locationRow}>
            <Icon name="map-marker-outline" size={22} color="mutedText" />
            {renderField('location', {
              ...WRAPPING_LINE_PROPS,
              label: t('events.location'),
              maxLength: MAX_TITLE_LENGTH,
              style: [styles.field, styles.location],
            })}
          </View>
        )}
      </RowCard>
      <EventTimesCard
        times={{ start, end, isAllDay }}
        isReadOnly={isReadOnly}
        onChange={onChange}
      />
      <EventOptionsCard {...valuesProps} />
      {values.reminderMin !== null && <PermissionNotice />}
      {(!isReadOnly || values.notes !== null) && (
        <RowCard>
          {renderField('notes', {
            multiline: true,
            label: t('events.notes'),
            maxLength: MAX_TEXT_LENGTH,
            style: [styles.field, styles.notes],
          })}
        </RowCard>
      )}
      <EventLinksCard values={values} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: 14, paddingBottom: 14 },
  titleError: { marginTop: -10, marginBottom: 10, marginLeft: -4 },
  locationRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  location: { flex: 1 },
  notes: { minHeight: 76 },
});
