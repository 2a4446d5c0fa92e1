import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { useColors } from '../../design/theme';
import type { Axis } from './chartAxes';
import { ChartLabel } from './ChartLabel';
import { AXIS_LABEL_GAP, estimateLabelWidth, type Plot } from './chartLayout';

type ChartGridProps = { plot: Plot; xAxis: Axis; yAxis: Axis };

/** Centers a label on `x`, shifting it where it would leave the plot. */
function clampLabelCenter(x: number, label: string, plot: Plot): number {
  const halfWidth = estimateLabelWidth(label) / 2;
  return Math.min(Math.max(x, plot.left + halfWidth - AXIS_LABEL_GAP), plot.right - halfWidth);
}

export function ChartGrid({ plot, xAxis, yAxis }: ChartGridProps): ReactElement {
  const colors = useColors();

  return (
    <>
      {yAxis.ticks.map(({ value, label }) => {
        const y = plot.scaleY(value);
        return (
          <Fragment key={value}>
            <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
            <ChartLabel text={label} x={plot.left - AXIS_LABEL_GAP} y={y} anchor="end" />
          </Fragment>
        );
      })}
      {xAxis.ticks.map(({ value, label }) => {
        const x = plot.scaleX(value);
        return (
          <Fragment key={value}>
            <Line
              x1={x}
              x2={x}
              y1={plot.bottom}
              y2={plot.bottom + 5}
              stroke={colors.inputOutline}
            />
            <ChartLabel
              text={label}
              x={clampLabelCenter(x, label, plot)}
              y={plot.bottom + 17}
              anchor="middle"
            />
          </Fragment>
        );
      })}
    </>
  );
}
