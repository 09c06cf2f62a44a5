import type { ReactNode } from 'react';
import { type Control, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canFitSlot, isDateWindowValid } from '../../../server/src/domain/booking-rules';
import { RowCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FormRowLayout } from '../../components/FormRow';
import { DateSheet } from '../../components/sheet/DateSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TextButton } from '../../components/TextButton';
import { ValueChip } from '../../components/ValueChip';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { useServices } from '../../context/ServicesContext';
import { useSelector } from '../../context/WorkspaceProvider';
import { getTimeZoneName } from '../../domain/booking';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectUser } from '../../store/account';
import type { BookingLinkForm } from './bookingLinkForm';
import { MinutesRow } from './MinutesRow';

/** The fields that determine a link's slots. */
export function AvailabilityCard({ control }: { control: Control<BookingLinkForm> }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const userTimeZone = useSelector(state => selectUser(state).tz);
  const { field: weekdaysField } = useController({ control, name: 'weekdays' });
  const { field: timeZoneField } = useController({ control, name: 'tz' });
  return (
    <RowCard>
      <MinutesRow control={control} name="durationMin" />
      <DateRow control={control} name="fromDate" rules={{ deps: 'toDate' }} />
      <DateRow
        control={control}
        name="toDate"
        rules={{ validate: (_, values) => isDateWindowValid(values) || t('booking.invalidDates') }}
      />
      <TimeRow control={control} name="dayStart" rules={{ deps: 'dayEnd' }} />
      <TimeRow
        control={control}
        name="dayEnd"
        rules={{ validate: (_, values) => canFitSlot(values) || t('booking.invalidHours') }}
      />
      {timeZoneField.value !== userTimeZone && (
        <FormRowLayout
          icon="earth"
          label={t('booking.timeZone')}
          description={getTimeZoneName(timeZoneField.value, locale)}
        >
          <TextButton
            label={t('booking.useCurrentZone')}
            onPress={() => timeZoneField.onChange(userTimeZone)}
          />
        </FormRowLayout>
      )}
      <View role="group" aria-label={t('booking.weekdays')} style={styles.weekdays}>
        <WeekdayPicker weekdays={weekdaysField.value} onChange={weekdaysField.onChange} />
      </View>
    </RowCard>
  );
}

function DateRow(props: UseControllerProps<BookingLinkForm, 'fromDate' | 'toDate'>): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const openSheet = useOpenSheet();
  const { field, fieldState } = useController(props);
  const label = t(`booking.${field.name}`);
  return (
    <View style={fieldState.invalid && styles.invalidRow}>
      <FormRowLayout
        icon={field.name === 'fromDate' ? 'calendar-start-outline' : 'calendar-end-outline'}
        label={label}
      >
        <ValueChip
          label={label}
          value={formatShortDate(field.value)}
          onPress={() =>
            openSheet(<DateSheet title={label} date={field.value} onSelect={field.onChange} />)
          }
        />
      </FormRowLayout>
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

function TimeRow(props: UseControllerProps<BookingLinkForm, 'dayStart' | 'dayEnd'>): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { field, fieldState } = useController(props);
  const label = t(`booking.${field.name}`);
  return (
    <View style={fieldState.invalid && styles.invalidRow}>
      <FormRowLayout
        icon={field.name === 'dayStart' ? 'clock-time-nine-outline' : 'clock-time-five-outline'}
        label={label}
      >
        <TimePicker label={label} value={field.value} onChange={field.onChange} />
      </FormRowLayout>
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need part of the card's padding on a narrow phone.
  weekdays: { marginHorizontal: -8, paddingVertical: 10 },
  invalidRow: { paddingBottom: 10 },
});
