import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen's floating header and its footer or tab bar cover. */
export const ContentInsetsContext = createContext({ top: 0, bottom: 0 });

export function useContentInsets(): { top: number; bottom: number } {
  return use(ContentInsetsContext);
}

/** The distance from the bottom edge of the screen to the tab bar or a footer. */
export function useBottomBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 12) + 4;
}
