import type { PropsWithChildren, ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canFitSlot, isDateWindowValid } from '../../../server/src/domain/booking-rules';
import { RowCard } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { FormRowLayout, type FormRowLayoutProps } from '../../components/FormRow';
import { DateSheet } from '../../components/sheet/DateSheet';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { TextButton } from '../../components/TextButton';
import { ValueChip } from '../../components/ValueChip';
import { WeekdayPicker } from '../../components/WeekdayPicker';
import { useServices } from '../../context/ServicesContext';
import { useSelector } from '../../context/WorkspaceProvider';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectUser } from '../../store/account';
import type { BookingLinkForm } from './bookingLinkForm';
import { MinutesRow } from './MinutesRow';

interface FormProps {
  control: Control<BookingLinkForm>;
}

/** The fields that determine a link's slots. */
export function AvailabilityCard({ control }: FormProps): ReactNode {
  const { t } = useTranslation();
  const userTimeZone = useSelector(state => selectUser(state).tz);
  const { field: weekdaysField } = useController({ control, name: 'weekdays' });
  const { field: timeZoneField } = useController({ control, name: 'tz' });
  return (
    <RowCard>
      <MinutesRow control={control} name="durationMin" />
      <DateWindowRow control={control} />
      <DailyHoursRow control={control} />
      {timeZoneField.value !== userTimeZone && (
        <FormRowLayout icon="earth" label={t('booking.timeZone')} description={timeZoneField.value}>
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

function DateWindowRow({ control }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const openSheet = useOpenSheet();
  const from = useController({ control, name: 'fromDate', rules: { deps: 'toDate' } });
  const to = useController({
    control,
    name: 'toDate',
    rules: { validate: (_, values) => isDateWindowValid(values) || t('booking.invalidDates') },
  });
  return (
    <RangeRow
      icon="calendar-blank-outline"
      label={t('booking.dates')}
      errorMessage={to.fieldState.error?.message}
    >
      {[from.field, to.field].map(({ name, value, onChange }) => (
        <ValueChip
          key={name}
          label={t(`booking.${name}`)}
          value={formatShortDate(value)}
          onPress={() =>
            openSheet(<DateSheet title={t(`booking.${name}`)} date={value} onSelect={onChange} />)
          }
        />
      ))}
    </RangeRow>
  );
}

function DailyHoursRow({ control }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const start = useController({ control, name: 'dayStart', rules: { deps: 'dayEnd' } });
  const end = useController({
    control,
    name: 'dayEnd',
    rules: { validate: (_, values) => canFitSlot(values) || t('booking.invalidHours') },
  });
  return (
    <RangeRow
      icon="clock-outline"
      label={t('booking.hours')}
      errorMessage={end.fieldState.error?.message}
    >
      {[start.field, end.field].map(({ name, value, onChange }) => (
        <TimePicker key={name} label={t(`booking.${name}`)} value={value} onChange={onChange} />
      ))}
    </RangeRow>
  );
}

/** A label and two pickers, which wrap below it when they do not fit. */
function RangeRow({
  errorMessage,
  children,
  ...layoutProps
}: PropsWithChildren<FormRowLayoutProps & { errorMessage?: string }>): ReactNode {
  return (
    <View style={errorMessage !== undefined && styles.invalidRange}>
      <View style={styles.range}>
        <FormRowLayout {...layoutProps} />
        <View style={styles.pickers}>{children}</View>
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingTop: 12, paddingBottom: 14 },
  invalidRange: { paddingBottom: 10 },
  range: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  pickers: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingVertical: 3,
  },
});
