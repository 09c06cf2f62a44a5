import type { ReactNode } from 'react';
import type { TimePickerProps } from '../../src/services/TimePicker';
import { usePalette } from '../../src/theme/ThemeProvider';
import { RADII } from '../../src/theme/tokens';

const INPUT_STYLE = {
  padding: '6px 10px',
  border: 0,
  borderRadius: RADII.valueChip,
  fontSize: 15,
  flexShrink: 0,
};

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const palette = usePalette();
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{ ...INPUT_STYLE, color: palette.text, backgroundColor: palette.mutedSurface }}
    />
  );
}
