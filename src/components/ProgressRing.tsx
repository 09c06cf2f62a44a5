import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import type { Hue } from '../theme/palette';
import { usePalette } from '../theme/ThemeProvider';

const SIZE = 28;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 12, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** Decorative: the row beside it states the progress. At zero, the round cap still shows the colour as a dot. */
export function ProgressRing({ fraction, hue }: { fraction: number; hue: Hue }): ReactNode {
  const { fill, accent } = usePalette().hues[hue];
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Circle {...CIRCLE} stroke={fill} />
      <Circle
        {...CIRCLE}
        stroke={accent}
        strokeLinecap="round"
        strokeDasharray={`${Math.max(CIRCUMFERENCE * fraction, 0.1)} ${CIRCUMFERENCE}`}
        transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
      />
    </Svg>
  );
}
