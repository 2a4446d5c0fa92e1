import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { VALUE_ANIMATION_MS } from '../design/tokens';

/** Follows `fraction`, clamped to [0, 1]. Reanimated skips the animation under reduced motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    const clampedFraction = Math.min(Math.max(fraction, 0), 1);
    animatedFraction.set(withTiming(clampedFraction, { duration: VALUE_ANIMATION_MS }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
