import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { ValueChip } from '../../src/components/ValueChip';
import { useFormatters } from '../../src/i18n/LocaleProvider';
import type { TimePickerProps } from '../../src/services/TimePicker';

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** The phone's chip under a transparent time input, which opens the browser's picker. */
export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <View>
      <View aria-hidden>
        <ValueChip label="" value={formatTime(value)} />
      </View>
      <input
        type="time"
        required
        aria-label={label}
        value={value}
        onClick={event => event.currentTarget.showPicker()}
        onChange={event => event.target.value && onChange(event.target.value)}
        style={INPUT_STYLE}
      />
    </View>
  );
}
