import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { getFillColor, type Tone } from '../design/colors';
import { useColors } from '../design/theme';
import { SIZE } from '../design/tokens';
import { useAnimatedFraction } from './useAnimatedFraction';

type ProgressRingProps = { fraction: number; tone?: Tone; size?: number; children: ReactNode };

const STROKE_WIDTH = 11;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({
  fraction,
  tone = 'accent',
  size = SIZE.ring,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const filled = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filled.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={getFillColor(colors, tone)}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', padding: STROKE_WIDTH + 4 },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
