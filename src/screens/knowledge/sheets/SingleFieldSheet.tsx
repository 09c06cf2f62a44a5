import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { useCloseSheet } from '../../../components/sheet/sheetContexts';
import { SheetHeader } from '../../../components/sheet/SheetHeader';
import type { TextFieldProps } from '../../../components/TextField';
import { useLocalValue } from '../../../hooks/useLocalValue';
import type { LocalKey } from '../../../store/localKeys';

interface SingleFieldSheetProps {
  /** Names the local value that keeps the text if the sheet is dismissed. */
  draftKey: LocalKey;
  title: string;
  field: TextFieldProps;
  /** Returns the value to submit, or null if `text` is invalid. */
  parseText: (text: string) => string | null;
  invalidMessage: string;
  submitLabel: string;
  onSubmit: (value: string) => void;
}

export function SingleFieldSheet({
  draftKey,
  title,
  field,
  parseText,
  invalidMessage,
  submitLabel,
  onSubmit,
}: SingleFieldSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [draft, setDraft] = useLocalValue({ key: draftKey, defaultValue: '' });
  const { control, getValues, handleSubmit, setError } = useForm({
    defaultValues: { text: draft },
  });
  const submitForm = handleSubmit(({ text }) => {
    const value = parseText(text);
    if (value === null) {
      setError('text', { message: invalidMessage }, { shouldFocus: true });
      return;
    }
    setDraft('');
    closeSheet();
    onSubmit(value);
  });

  return (
    <>
      <SheetHeader title={title} />
      <FormField
        {...field}
        autoFocus
        control={control}
        name="text"
        rules={{ onChange: () => setDraft(getValues('text')) }}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
