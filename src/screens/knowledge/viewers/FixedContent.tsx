import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentInsetsContext, useContentInsets } from '../../../components/screen/screenInsets';

/** Lays a screen's content out below the header, for a native view that cannot scroll under it. */
export function FixedContent({ children }: PropsWithChildren): ReactNode {
  const insets = useContentInsets();
  const remainingInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={[styles.content, { paddingTop: insets.top }]}>
      <ContentInsetsContext value={remainingInsets}>{children}</ContentInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
