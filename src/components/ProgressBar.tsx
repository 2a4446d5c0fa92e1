import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getFillColor, type Tone } from '../design/colors';
import { createThemedStyles, useColors } from '../design/theme';
import { RADIUS, SIZE } from '../design/tokens';
import { useAnimatedFraction } from './useAnimatedFraction';

type ProgressBarProps = {
  fraction: number;
  tone?: Tone;
  /** Drawn in a lighter color after `fraction`: what an unsaved change would add. */
  previewFraction?: number;
  height?: number;
  /** Omit when the text beside the bar says the same. */
  accessibilityLabel?: string;
};

export function ProgressBar({
  fraction,
  tone = 'accent',
  previewFraction = 0,
  height = SIZE.bar,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = getFillColor(useColors(), tone);
  const filled = useAnimatedFraction(fraction);
  const previewed = useAnimatedFraction(fraction + previewFraction);
  const filledStyle = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));
  const previewedStyle = useAnimatedStyle(() => ({ width: `${previewed.get() * 100}%` }));

  return (
    <View
      role="progressbar"
      accessible={Boolean(accessibilityLabel)}
      aria-hidden={!accessibilityLabel}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(fraction, 1) * 100)}
      style={[styles.track, { height }]}
    >
      {previewFraction > 0 && (
        <Animated.View style={[styles.fill, styles.preview, { backgroundColor }, previewedStyle]} />
      )}
      <Animated.View
        testID="progress-fill"
        style={[styles.fill, { backgroundColor }, filledStyle]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.pill },
  preview: { opacity: 0.45 },
}));
