import type { ReactNode } from 'react';
import { useAutosave } from '../utils/useAutosave';
import { TextField, type TextFieldProps } from './TextField';

interface AutosaveFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  savedValue: string;
  onSave: (text: string) => void;
}

/** A text field that saves while the user types. */
export function AutosaveField({
  savedValue,
  onSave,
  ...fieldProps
}: AutosaveFieldProps): ReactNode {
  const { value, changeValue, saveNow } = useAutosave(savedValue, onSave);
  return <TextField {...fieldProps} value={value} onChangeText={changeValue} onBlur={saveNow} />;
}
