import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../utils/useHasLargeText';

/** The lines of text of a list row. `badge` is beside them, or below them if the text is large. */
export function RowLabels({ badge, children }: PropsWithChildren<{ badge: ReactNode }>): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={styles.labels}>
        {children}
        {hasLargeText && badge ? <View style={styles.badgeLine}>{badge}</View> : null}
      </View>
      {!hasLargeText && badge}
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, gap: 1 },
  badgeLine: { alignItems: 'flex-start', paddingTop: 4 },
});
