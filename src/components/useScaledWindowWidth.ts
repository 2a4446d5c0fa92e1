import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale, so that one breakpoint covers both. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
