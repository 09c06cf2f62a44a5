import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentInsetsContext, useContentInsets } from '../../../components/screen/screenInsets';

/** Lays a screen's content out below the header, for a native view that cannot scroll under it. */
export function FixedContent({ children }: PropsWithChildren): ReactNode {
  const { top, bottom } = useContentInsets();
  const remainingInsets = useMemo(() => ({ top: 0, bottom }), [bottom]);
  return (
    <View style={[styles.content, { paddingTop: top }]}>
      <ContentInsetsContext value={remainingInsets}>{children}</ContentInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
