import { curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Tone } from '../../design/colors';
import { useColors } from '../../design/theme';
import type { Plot } from './chartLayout';

type Vertex = { x: number; value: number | null };

type ChartLineProps = {
  plot: Plot;
  /** In axis values. A null value breaks the line. */
  vertices: readonly Vertex[];
  tone: Tone;
  isSmooth?: boolean;
};

export function ChartLine({ plot, vertices, tone, isSmooth }: ChartLineProps): ReactElement {
  const colors = useColors();
  const path = line<Vertex>()
    .curve(isSmooth ? curveMonotoneX : curveLinear)
    .defined(({ value }) => value !== null)
    .x(({ x }) => plot.scaleX(x))
    .y(({ value }) => plot.scaleY(value ?? 0))(vertices);

  return (
    <Path
      d={path ?? ''}
      fill="none"
      stroke={colors[tone]}
      strokeWidth={2}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}
