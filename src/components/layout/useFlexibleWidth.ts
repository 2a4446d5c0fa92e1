import type { ViewStyle } from 'react-native';
import { useClampedFontScale } from '../useClampedFontScale';

/**
 * Returns the style for a child of a wrapping row that shares its line while it has `minWidth`.
 * The width grows with the font scale, so that large text wraps sooner.
 */
export function useFlexibleWidth(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useClampedFontScale() };
}
