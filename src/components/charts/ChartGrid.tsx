import { Fragment, type ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import { useColors } from '../../design/theme';
import type { Axis } from './chartAxes';
import { ChartLabel } from './ChartLabel';
import { AXIS_LABEL_GAP, positionAxisLabels, type Plot } from './chartLayout';

type ChartGridProps = { plot: Plot; xAxis: Axis; yAxis: Axis };

const TICK_LENGTH = 5;
const LABEL_OFFSET = 17;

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
      <Path
        d={xAxis.ticks
          .map(({ value }) => `M${plot.scaleX(value)} ${plot.bottom}v${TICK_LENGTH}`)
          .join('')}
        stroke={colors.inputOutline}
      />
      {positionAxisLabels(xAxis, plot).map(({ label, center }) => (
        <ChartLabel
          key={center}
          text={label}
          x={center}
          y={plot.bottom + LABEL_OFFSET * plot.textScale}
          anchor="middle"
        />
      ))}
    </>
  );
}
