import type { ReactElement, ReactNode } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { countDaysBetween } from '../../../domain/dates/localDate.ts';
import type { TargetRange } from '../../../domain/labs/rangeStatus.ts';
import type { Tone } from '../../design/colors';
import { createDateAxis, type Axis } from './chartAxes';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { DENSE_VALUE_COUNT, type Plot } from './chartLayout';
import { ChartLine } from './ChartLine';
import { ChartMarkers, type MarkerStyle } from './ChartMarkers';
import { SICK_DAY_MARKER } from './sickDayMarker';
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
  /** When given, the line joins these, and `points` are drawn faintly behind it. */
  averages?: readonly Pick<LinePoint, 'date' | 'value'>[];
  /** Marked on the date axis, whether or not they have a point. */
  sickDates?: readonly LocalDate[];
  yAxis: Axis;
  tone: Tone;
};

const DOT_RADIUS = 3.5;
const DENSE_DOT_RADIUS = 1.75;
const MARKER_RADIUS = 4.5;
const FAINT_OPACITY = 0.4;
const EDGE_PADDING_FRACTION = 0.03;
const LABEL_OFFSET = 11;

export function DateLineChart({
  summary,
  range,
  points,
  averages,
  sickDates = [],
  yAxis,
  tone,
}: DateLineChartProps): ReactElement {
  const positionedPoints = points.map((point) => ({
    ...point,
    x: countDaysBetween(range.from, point.date),
    y: point.value ?? 0,
  }));
  const knownPoints = positionedPoints.filter(({ value }) => value !== null);
  const dotRadius = knownPoints.length > DENSE_VALUE_COUNT ? DENSE_DOT_RADIUS : DOT_RADIUS;
  const vertices = (averages ?? points).map(({ date, value }) => ({
    x: countDaysBetween(range.from, date),
    value,
  }));
  const paddingDays = Math.max(countDaysBetween(range.from, range.to) * EDGE_PADDING_FRACTION, 0.5);

  function renderMarks(plot: Plot): ReactNode {
    const scaledPoints = knownPoints.map((point) => ({
      ...point,
      x: plot.scaleX(point.x),
      y: plot.scaleY(point.y),
    }));

    return (
      <>
        <ChartMarkers
          markers={sickDates.map((date) => ({
            ...SICK_DAY_MARKER,
            x: plot.scaleX(countDaysBetween(range.from, date)),
            y: plot.bottom,
            radius: DOT_RADIUS,
          }))}
        />
        <ChartLine plot={plot} vertices={vertices} tone={tone} isSmooth={averages !== undefined} />
        <ChartMarkers
          opacity={averages && FAINT_OPACITY}
          markers={scaledPoints.flatMap(({ x, y, marker }) =>
            marker ? [] : { shape: 'dot', tone, x, y, radius: dotRadius },
          )}
        />
        <ChartMarkers
          markers={scaledPoints.flatMap(({ x, y, marker }) =>
            marker ? { ...marker, x, y, radius: MARKER_RADIUS } : [],
          )}
        />
        {scaledPoints.map(({ x, y, marker, label }, index) => {
          if (!label) return null;
          const isInLeftHalf = x < (plot.left + plot.right) / 2;
          return (
            <ChartLabel
              key={index}
              text={label}
              x={x + (isInLeftHalf ? LABEL_OFFSET : -LABEL_OFFSET)}
              y={y}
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
