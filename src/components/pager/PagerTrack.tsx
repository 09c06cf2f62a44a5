import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Pager } from './usePager';

interface PagerTrackProps {
  pager: Pager;
  /** `pageOffset` is -1, 0 or 1, relative to the current page. */
  renderPage: (pageOffset: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Mounts the current page, which sets the height, and its two neighbours. */
export function PagerTrack({ pager, renderPage, style }: PagerTrackProps): ReactNode {
  return (
    <View collapsable={false} style={[styles.track, style]}>
      {[-1, 0, 1].map(pageOffset => {
        const index = pager.pageIndex + pageOffset;
        return (
          <Page key={index} pager={pager} index={index}>
            {renderPage(pageOffset)}
          </Page>
        );
      })}
    </View>
  );
}

function Page({
  pager: { pageIndex, pageWidth, position },
  index,
  children,
}: PropsWithChildren<{ pager: Pager; index: number }>): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  const isNeighbor = index !== pageIndex;
  return (
    <Animated.View aria-hidden={isNeighbor} style={[isNeighbor && styles.neighbor, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  neighbor: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
