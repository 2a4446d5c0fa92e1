import { useWindowDimensions } from 'react-native';

const DEFAULT_MAX_SCALE = 2;

/** Returns the system font scale, limited to [1, `maxScale`]. */
export function useClampedFontScale(maxScale = DEFAULT_MAX_SCALE): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
}
