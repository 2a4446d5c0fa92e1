import type { ReactElement, ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { fitLine } from '../../../domain/trends/pearson.ts';
import { useColors } from '../../design/theme';
import { createValueAxis, type Axis } from './chartAxes';
import { ChartFrame } from './ChartFrame';
import type { ChartReading, Plot } from './chartLayout';
import { ChartMarkers } from './ChartMarkers';

type ScatterChartProps = {
  summary: string;
  points: readonly ChartReading[];
  yAxis: Axis;
  /** Requires two distinct `x` values. */
  hasFittedLine: boolean;
};

const EDGE_PADDING_FRACTION = 0.03;
const DOT_RADIUS = 3.5;

function padAxis({ domain: [start, end], ticks }: Axis): Axis {
  const padding = (end - start) * EDGE_PADDING_FRACTION;
  return { domain: [start - padding, end + padding], ticks };
}

export function ScatterChart({
  summary,
  points,
  yAxis,
  hasFittedLine,
}: ScatterChartProps): ReactElement {
  const colors = useColors();
  const xValues = points.map(({ x }) => x);

  function renderFittedLine(plot: Plot): ReactNode {
    const { slope, intercept } = fitLine(points);
    const [firstX, lastX] = [Math.min(...xValues), Math.max(...xValues)];
    return (
      <Line
        x1={plot.scaleX(firstX)}
        y1={plot.scaleY(intercept + slope * firstX)}
        x2={plot.scaleX(lastX)}
        y2={plot.scaleY(intercept + slope * lastX)}
        stroke={colors.violet}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    );
  }

  return (
    <ChartFrame
      summary={summary}
      xAxis={padAxis(createValueAxis(xValues))}
      yAxis={yAxis}
      readings={points}
      isScatterPlot
      renderMarks={(plot) => (
        <>
          {hasFittedLine && renderFittedLine(plot)}
          <ChartMarkers
            markers={points.map(({ x, y }) => ({
              shape: 'dot',
              tone: 'violet',
              x: plot.scaleX(x),
              y: plot.scaleY(y),
              radius: DOT_RADIUS,
            }))}
          />
        </>
      )}
    />
  );
}
