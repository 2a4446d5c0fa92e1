import { useWindowDimensions } from 'react-native';

/** Returns the system font scale, limited to [1, `maxScale`]. */
export function useClampedFontScale(maxScale: number): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
}
