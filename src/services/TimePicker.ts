/** A chip-sized control that opens the platform's time picker. Times are HH:mm. */
export interface TimePickerProps {
  label: string;
  value: string;
  onChange: (time: string) => void;
}
