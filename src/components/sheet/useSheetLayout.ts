import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomBarOffset } from '../screen/screenInsets';

const STATUS_BAR_GAP = 12;
const KEYBOARD_GAP = 8;

interface SheetLayout {
  topInset: number;
  /** Keeps the content clear of the home indicator. */
  paddingBottom: number;
  /** The part of `paddingBottom` that the open keyboard covers. */
  keyboardOverlap: number;
  /** The height that fits above the keyboard. Undefined while the keyboard is closed. */
  maxHeight: number | undefined;
}

export function useSheetLayout(): SheetLayout {
  const screenHeight = useSafeAreaFrame().height;
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  const topInset = useSafeAreaInsets().top + STATUS_BAR_GAP;
  const paddingBottom = useBottomBarOffset();
  const keyboardOverlap = paddingBottom - KEYBOARD_GAP;
  const maxHeight =
    keyboardHeight > 0 ? screenHeight - topInset - keyboardHeight + keyboardOverlap : undefined;
  return { topInset, paddingBottom, keyboardOverlap, maxHeight };
}
