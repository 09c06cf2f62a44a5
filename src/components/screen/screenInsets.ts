import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen's floating header and its footer or tab bar cover. */
interface ContentInsets {
  top: number;
  bottom: number;
  /** What the footer covers while it rests on the keyboard. */
  aboveKeyboard: number;
}

export const ContentInsetsContext = createContext<ContentInsets>({
  top: 0,
  bottom: 0,
  aboveKeyboard: 0,
});

export function useContentInsets(): ContentInsets {
  return use(ContentInsetsContext);
}

/** The distance from the bottom edge of the screen to the tab bar or a footer. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12) + 4;
}
