import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import type { ContentColor } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../theme/tokens';

export interface TextFieldProps extends TextInputProps {
  /** The accessibility label and the default placeholder. */
  label: string;
  variant?: TextVariant;
  color?: ContentColor;
  ref?: Ref<TextInputInstance>;
}

/** Props for a title: it wraps, but Return ends the edit instead of adding a line. */
export const WRAPPING_LINE_PROPS = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
} satisfies TextInputProps;

/** A borderless text input. */
export function TextField({
  label,
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.mutedText}
      keyboardAppearance={palette.colorScheme}
      cursorColor={palette.link}
      scrollEnabled={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        styles.input,
        props.multiline ? styles.multiline : styles.singleLine,
        { color: palette[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, paddingTop: 0, includeFontPadding: false },
  multiline: { textAlignVertical: 'top' },
  // iOS draws the text of a single-line input off-centre when lineHeight is set.
  singleLine: { lineHeight: undefined },
});
