import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

export function Logo({ size = 64 }: { size?: number }): ReactNode {
  const { colorScheme, border } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect
        x={0.5}
        y={0.5}
        width={63}
        height={63}
        rx={17}
        fill={LOGO_COLORS.background}
        stroke={colorScheme === 'dark' ? border : LOGO_COLORS.background}
      />
      <Path d="M25 12a23 23 0 0 1 23 23H25z" fill={LOGO_COLORS.sail} />
      <Path d="M22 20v15H13z" fill={LOGO_COLORS.sail} opacity={0.6} />
      <Path d="M11 38h42c-2 6-7 8-13 8h-3l-5 8h-5l1-8h-4c-6 0-11-2-13-8z" fill={LOGO_COLORS.hull} />
    </Svg>
  );
}
