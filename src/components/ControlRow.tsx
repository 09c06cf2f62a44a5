import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useHasLargeText } from '../utils/useHasLargeText';

interface ControlRowProps extends PropsWithChildren {
  control: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Shows `control` beside `children`, or on a line of its own if the text is large. */
export function ControlRow({ control, style, children }: ControlRowProps): ReactNode {
  const hasControlBelow = useHasLargeText() && Boolean(control);
  return (
    <View style={[styles.row, hasControlBelow && styles.wrapping, style]}>
      {children}
      {hasControlBelow ? <View style={styles.controlLine}>{control}</View> : control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  wrapping: { flexWrap: 'wrap' },
  controlLine: { width: '100%', alignItems: 'flex-start', paddingVertical: 6 },
});
