import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// Unlike React Native's ScrollView, this one also receives drags inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { GUTTERS } from '../theme/tokens';

interface ChipScrollViewProps extends PropsWithChildren {
  /** The horizontal padding of the parent, which the chips scroll across. */
  parentPadding?: number;
}

/** Lays out chips in one row that scrolls sideways. */
export function ChipScrollView({ parentPadding = 0, children }: ChipScrollViewProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding || GUTTERS.card }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingBottom: 4 },
});
