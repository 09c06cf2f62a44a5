import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampOffset, scaleAroundPoint } from '../domain/zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** Without a limit, two quick drags would count as a double tap. */
const MAX_TAP_DISTANCE = 24;

interface ZoomableImageProps {
  uri: string;
  aspectRatio: number;
  label: string;
}

/** An image that fills the window. A pinch or a double tap zooms it, and a drag pans it. */
export function ZoomableImage({ uri, aspectRatio, label }: ZoomableImageProps): ReactNode {
  const viewport = useWindowDimensions();
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scale = zoom.get().scale * scaleChange;
      const scaled = scaleAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, viewport);
      zoom.set(clampOffset(scaled, aspectRatio, viewport));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, aspectRatio, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: point => {
      'worklet';
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const scaled = scaleAroundPoint(zoom.get(), scale, point, viewport);
      zoom.set(withTiming({ ...clampOffset(scaled, aspectRatio, viewport) }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // By default Android decodes a file at the size of its view, which blurs when zoomed.
            resizeMethod="resize"
            resizeMultiplier={2}
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
