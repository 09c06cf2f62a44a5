import type { ReactNode } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { SIZES } from '../theme/tokens';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> &
  TextFieldProps;

/** A react-hook-form text field with a visible label, an outline and its error below. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  style,
  ...fieldProps
}: FormFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="section" color="secondaryText" style={styles.label}>
        {fieldProps.label}
      </Text>
      <TextField
        placeholder=""
        {...fieldProps}
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[styles.input, fieldState.invalid && styles.invalid, style]}
      />
      <ErrorText message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  field: { gap: 6 },
  label: { paddingHorizontal: 4 },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
}));
