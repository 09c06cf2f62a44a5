import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ValueChip } from '../../components/ValueChip';
import { combineDateAndTime, toTimeString } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';
import { usePalette } from '../../theme/ThemeProvider';
import type { TimePickerProps } from '../TimePicker';

/** No time zone changed its offset on this date, so every wall-clock time exists. */
const REFERENCE_DATE = '2025-01-15';

export function NativeTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { formatTime, uses24HourClock } = useFormatters();
  const { colorScheme } = usePalette();
  const pickerProps = {
    mode: 'time' as const,
    value: combineDateAndTime(REFERENCE_DATE, value),
    onValueChange: (_event: unknown, date: Date): void => onChange(toTimeString(date)),
  };

  if (Platform.OS === 'android') {
    return (
      <ValueChip
        label={label}
        value={formatTime(value)}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accessibilityLabel={label}
    />
  );
}
