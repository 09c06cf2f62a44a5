import { useEffect } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SNAP_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const DRAG_THRESHOLD = 12;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SEC = 0.3;

export interface Pager {
  pageIndex: number;
  pageWidth: number;
  /** The index of the page in view, with a fraction during a swipe. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

/** The state of an endless horizontal pager. Several PagerTracks can share it and move together. */
export function usePager(
  pageIndex: number,
  pageWidth: number,
  onChange: (pageIndex: number) => void,
): Pager {
  const position = useSharedValue(pageIndex);
  const dragStartPosition = useSharedValue(pageIndex);

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - pageIndex) <= 1;
    position.set(isAdjacent ? withTiming(pageIndex, SNAP_ANIMATION) : pageIndex);
  }, [pageIndex, position]);

  const gesture = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: () => {
      'worklet';
      dragStartPosition.set(position.get());
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(dragStartPosition.get() - translationX / pageWidth);
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      const startIndex = Math.round(dragStartPosition.get());
      const projectedIndex = Math.round(position.get() - (velocityX * PROJECTION_SEC) / pageWidth);
      const targetIndex = clamp(projectedIndex, startIndex - 1, startIndex + 1);
      position.set(withTiming(targetIndex, SNAP_ANIMATION));
      scheduleOnRN(onChange, targetIndex);
    },
  });

  return { pageIndex, pageWidth, position, gesture };
}
