import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { getFillColor, getTintColor, type Tone } from '../../design/colors';
import { useColors } from '../../design/theme';
import type { Plot } from './chartLayout';

type ChartBarProps = { plot: Plot; dayIndex: number; value: number; tone: Tone; isHollow: boolean };

const MAXIMUM_WIDTH = 22;
const WIDTH_FRACTION = 0.68;
const MAXIMUM_CORNER_RADIUS = 6;
// Distinguishes a measured 0 from a gap.
const MINIMUM_HEIGHT = 2;

export function ChartBar({ plot, dayIndex, value, tone, isHollow }: ChartBarProps): ReactElement {
  const colors = useColors();
  const color = getFillColor(colors, tone);
  const width = Math.min((plot.scaleX(1) - plot.scaleX(0)) * WIDTH_FRACTION, MAXIMUM_WIDTH);
  const height = Math.max(plot.bottom - plot.scaleY(value), MINIMUM_HEIGHT);

  return (
    <Rect
      x={plot.scaleX(dayIndex) - width / 2}
      y={plot.bottom - height}
      width={width}
      height={height}
      rx={Math.min(width / 2, MAXIMUM_CORNER_RADIUS)}
      fill={isHollow ? getTintColor(colors, tone) : color}
      stroke={isHollow ? color : 'none'}
    />
  );
}
