import { useWindowDimensions } from 'react-native';

/** Up to this font scale, two texts fit side by side on the narrowest phone. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.25;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
