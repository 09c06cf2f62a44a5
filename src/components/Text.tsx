import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ContentColor } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], { color: palette[color], textAlign: align }, style]}
    />
  );
}
