import type { BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import { Platform, TextInput, type ViewInstance } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Scrolls to the focused input after the keyboard has shortened a sheet, which Android's scroll view
 * does by itself. `visibleHeight` is the height of `content` that fits above an open keyboard.
 * Call the returned function when `content` grows.
 */
export function useFocusedInputScroll(
  list: RefObject<BottomSheetFlatListMethods | null>,
  content: RefObject<ViewInstance | null>,
  visibleHeight: number | undefined,
): () => void {
  const scrollToFocusedInput = (): void => {
    if (Platform.OS !== 'ios' || visibleHeight === undefined || !content.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const offset = top + height - visibleHeight;
        if (offset > 0) {
          list.current?.scrollToOffset({ offset });
        }
      },
    );
  };

  const handleKeyboardShow = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return scrollToFocusedInput;
}
