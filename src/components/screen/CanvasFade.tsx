import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeProvider';

const FADE_LENGTH = 20;

/** A band of the canvas colour that fades out towards the content scrolling under it. */
export function CanvasFade({
  edge,
  height,
}: {
  edge: 'top' | 'bottom';
  height: number;
}): ReactNode {
  const { canvas } = usePalette();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.band, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            x2="0"
            y1={isTop ? '0' : '1'}
            y2={isTop ? '1' : '0'}
          >
            <Stop offset={1 - FADE_LENGTH / height} stopColor={canvas} stopOpacity={1} />
            <Stop offset={1} stopColor={canvas} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
