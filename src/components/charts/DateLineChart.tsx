import { line } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { countDaysBetween } from '../../../domain/dates/localDate.ts';
import type { TargetRange } from '../../../domain/labs/rangeStatus.ts';
import type { Tone } from '../../design/colors';
import { useColors } from '../../design/theme';
import { createDateAxis, type Axis } from './chartAxes';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import type { Plot } from './chartLayout';
import { ChartMarker, type MarkerStyle } from './ChartMarker';
import { TargetBand } from './TargetBand';

export type LinePoint = {
  date: LocalDate;
  /** Null breaks the line. */
  value: number | null;
  /** Replaces the plain dot. */
  marker?: MarkerStyle;
  /** Drawn beside the point. */
  label?: string;
  target?: TargetRange;
  title: string;
  detail: string;
};

type DateLineChartProps = {
  summary: string;
  range: DateRange;
  /** Oldest first. */
  points: readonly LinePoint[];
  yAxis: Axis;
  tone: Tone;
};

const DENSE_POINT_COUNT = 45;
const EDGE_PADDING_FRACTION = 0.03;
const LABEL_OFFSET = 11;

export function DateLineChart({
  summary,
  range,
  points,
  yAxis,
  tone,
}: DateLineChartProps): ReactElement {
  const colors = useColors();
  const positionedPoints = points.map((point) => ({
    ...point,
    x: countDaysBetween(range.from, point.date),
    y: point.value ?? 0,
  }));
  const knownPoints = positionedPoints.filter(({ value }) => value !== null);
  const isDense = knownPoints.length > DENSE_POINT_COUNT;
  const paddingDays = Math.max(countDaysBetween(range.from, range.to) * EDGE_PADDING_FRACTION, 0.5);

  function renderMarks(plot: Plot): ReactNode {
    const path = line<(typeof positionedPoints)[number]>()
      .defined(({ value }) => value !== null)
      .x(({ x }) => plot.scaleX(x))
      .y(({ y }) => plot.scaleY(y))(positionedPoints);

    return (
      <>
        <Path
          d={path ?? ''}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={isDense ? 1.25 : 2}
          strokeLinejoin="round"
        />
        {knownPoints.map(({ x, y, marker }, index) => (
          <ChartMarker
            key={index}
            {...(marker ?? { shape: 'dot', tone })}
            x={plot.scaleX(x)}
            y={plot.scaleY(y)}
            size={(isDense ? 3 : 6.5) + (marker ? 2.5 : 0)}
          />
        ))}
        {knownPoints.map(({ x, y, marker, label }, index) => {
          if (!label) return null;
          const isInLeftHalf = plot.scaleX(x) < (plot.left + plot.right) / 2;
          return (
            <ChartLabel
              key={index}
              text={label}
              x={plot.scaleX(x) + (isInLeftHalf ? LABEL_OFFSET : -LABEL_OFFSET)}
              y={plot.scaleY(y)}
              anchor={isInLeftHalf ? 'start' : 'end'}
              color={marker?.tone}
              hasOutline
            />
          );
        })}
      </>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      xAxis={createDateAxis(range, paddingDays)}
      yAxis={yAxis}
      readings={positionedPoints}
      renderBackground={(plot) => <TargetBand plot={plot} points={positionedPoints} />}
      renderMarks={renderMarks}
    />
  );
}
