import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { TimePickerProps } from '../../src/services/TimePicker';

export function FakeTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
