import { useScaledWindowWidth } from './useScaledWindowWidth';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on the smallest phones, and on wider ones when the font is scaled up. */
export function useIsNarrowLayout(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
