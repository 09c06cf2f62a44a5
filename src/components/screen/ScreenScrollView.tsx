import type { PropsWithChildren, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTERS } from '../../theme/tokens';
import { useContentInsets } from './screenInsets';

/** The space that stays visible below the caret: enough for a field's error or the button after it. */
const CARET_CLEARANCE = 92;

/** Scrolls a focused input into view, and lets a tap reach a control while the keyboard is open. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  const { aboveKeyboard } = useContentInsets();
  return (
    <KeyboardAwareScrollView
      keyboardDismissMode="on-drag"
      {...props}
      bottomOffset={aboveKeyboard + CARET_CLEARANCE}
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
