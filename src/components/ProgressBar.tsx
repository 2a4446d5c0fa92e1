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
};

/** Hidden from screen readers, so the adjacent text must state the same value. */
export function ProgressBar({
  fraction,
  tone = 'accent',
  previewFraction = 0,
  height = SIZE.bar,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = getFillColor(useColors(), tone);
  const filled = useAnimatedFraction(fraction);
  const previewed = useAnimatedFraction(fraction + previewFraction);
  const filledStyle = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));
  const previewedStyle = useAnimatedStyle(() => ({ width: `${previewed.get() * 100}%` }));

  return (
    <View aria-hidden style={[styles.track, { height }]}>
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
