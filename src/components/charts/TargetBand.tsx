import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { TargetRange } from '../../../domain/labs/rangeStatus.ts';
import { getTintColor } from '../../design/colors';
import { useColors } from '../../design/theme';
import type { Plot } from './chartLayout';

type TargetBandProps = {
  plot: Plot;
  /** In ascending order of `x`. */
  points: readonly { x: number; target?: TargetRange }[];
};

/** Draws each point's own range halfway to its neighbors. An absent bound extends to the edge. */
export function TargetBand({ plot, points }: TargetBandProps): ReactElement {
  const colors = useColors();
  const rectangles = points.map(({ x, target }, index) => {
    if (!target || (target.rangeLow === null && target.rangeHigh === null)) return '';
    const previous = points[index - 1];
    const next = points[index + 1];
    const left = previous ? plot.scaleX((previous.x + x) / 2) : plot.left;
    const right = next ? plot.scaleX((next.x + x) / 2) : plot.right;
    const top = target.rangeHigh === null ? plot.top : plot.scaleY(target.rangeHigh);
    const bottom = target.rangeLow === null ? plot.bottom : plot.scaleY(target.rangeLow);
    return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  });

  return <Path d={rectangles.join('')} fill={getTintColor(colors, 'accent', 0.18)} />;
}
