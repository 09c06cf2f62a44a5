import type { PropsWithChildren, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTERS, SIZES } from '../../theme/tokens';
import { useContentInsets } from './screenInsets';

/** Keeps the caret above a footer that rests on the keyboard. */
const CARET_CLEARANCE = SIZES.button + 40;

/** Scrolls a focused input into view, and lets a tap reach a control while the keyboard is open. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      keyboardDismissMode="on-drag"
      {...props}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** The content of a form screen: a column of cards. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  const { top, bottom } = useContentInsets();
  return (
    <KeyboardScrollView
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      {children}
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTERS.card, gap: 12 } });
