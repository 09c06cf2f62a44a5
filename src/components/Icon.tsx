import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';
import type { ContentColor } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** A palette value that has no ContentColor name, such as a hue's accent. */
  tint?: string;
  /** For an icon inside a Text. It scales with the font, or its line would keep the unscaled height. */
  isInline?: boolean;
}

/** Decorative: the control that contains it has the label. */
export function Icon({
  name,
  size = SIZES.icon,
  color = 'text',
  tint,
  isInline,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={tint ?? palette[color]}
      allowFontScaling={isInline}
      aria-hidden
    />
  );
}
