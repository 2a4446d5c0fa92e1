import type { ReactElement, ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';
import { fitLine } from '../../../domain/trends/pearson.ts';
import { useColors } from '../../design/theme';
import { createValueAxis, type Axis } from './chartAxes';
import { ChartFrame } from './ChartFrame';
import type { ChartReading, Plot } from './chartLayout';

type ScatterChartProps = {
  summary: string;
  points: readonly ChartReading[];
  yAxis: Axis;
  /** Requires two distinct `x` values. */
  hasFittedLine: boolean;
};

const EDGE_PADDING_FRACTION = 0.03;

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
          {/* One path of round-capped strokes, since years of days would be thousands of elements. */}
          <Path
            d={points.map(({ x, y }) => `M${plot.scaleX(x)} ${plot.scaleY(y)}h0.01`).join('')}
            stroke={colors.violet}
            strokeOpacity={0.85}
            strokeWidth={7}
            strokeLinecap="round"
          />
        </>
      )}
    />
  );
}
