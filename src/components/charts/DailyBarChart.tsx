import type { ReactElement, ReactNode } from 'react';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { Limit } from '../../../domain/profiles/limitSet.ts';
import { createDateAxis, createValueAxis } from './chartAxes';
import { ChartBar } from './ChartBar';
import { ChartFrame } from './ChartFrame';
import { DENSE_VALUE_COUNT, type Plot } from './chartLayout';
import { ChartMarkers, type MarkerStyle, type PositionedMarker } from './ChartMarkers';
import { LimitLine } from './LimitLine';
import { isHollowShape } from './markerShapes';

/** A hollow `shape` outlines the bar, and any other but `dot` is drawn above it. */
export type DailyBar = MarkerStyle & {
  /** Null leaves a gap. */
  value: number | null;
  /** Stacked above the bar. */
  markers: MarkerStyle[];
  limit?: Limit | null;
  title: string;
  detail: string;
};

type DailyBarChartProps = {
  summary: string;
  range: DateRange;
  /** One element for each date of `range`. */
  bars: readonly DailyBar[];
};

const MARKER_RADIUS = 3;
const DENSE_DOT_RADIUS = 1.75;
const DENSE_PADDING_DAYS = 3;
const MARKER_SPACING = 9;

function positionMarkers(
  bar: DailyBar,
  dayIndex: number,
  plot: Plot,
  isDense: boolean,
): PositionedMarker[] {
  const { value, shape, tone, markers } = bar;
  const x = plot.scaleX(dayIndex);
  const y = plot.scaleY(value ?? 0);
  const hasCap = !isDense && value !== null && shape !== 'dot' && !isHollowShape(shape);
  const stackedMarkers = [...(hasCap ? [{ shape, tone }] : []), ...markers].map(
    (marker, index) => ({
      ...marker,
      x,
      y: y - MARKER_SPACING * (index + 0.8),
      radius: MARKER_RADIUS,
    }),
  );
  if (!isDense || value === null) return stackedMarkers;
  return [
    { shape, tone, x, y, radius: shape === 'dot' ? DENSE_DOT_RADIUS : MARKER_RADIUS },
    ...stackedMarkers,
  ];
}

/** A long range draws each day as its `shape` in place of a bar. */
export function DailyBarChart({ summary, range, bars }: DailyBarChartProps): ReactElement {
  const values = bars.flatMap(({ value, limit }) => [value ?? 0, limit?.max ?? limit?.min ?? 0]);
  const isDense = bars.length > DENSE_VALUE_COUNT;

  function renderMarks(plot: Plot): ReactNode {
    return (
      <>
        {!isDense &&
          bars.map(
            ({ value, shape, tone }, dayIndex) =>
              value !== null && (
                <ChartBar
                  key={dayIndex}
                  plot={plot}
                  dayIndex={dayIndex}
                  value={value}
                  tone={tone}
                  isHollow={isHollowShape(shape)}
                />
              ),
          )}
        <LimitLine plot={plot} values={bars.map(({ limit }) => limit?.max ?? null)} />
        <LimitLine plot={plot} values={bars.map(({ limit }) => limit?.min ?? null)} />
        <ChartMarkers
          markers={bars.flatMap((bar, dayIndex) => positionMarkers(bar, dayIndex, plot, isDense))}
        />
      </>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      xAxis={createDateAxis(range, isDense ? DENSE_PADDING_DAYS : undefined)}
      yAxis={createValueAxis([0, ...values])}
      readings={bars.map(({ value, title, detail }, x) => ({ x, y: value ?? 0, title, detail }))}
      renderMarks={renderMarks}
    />
  );
}
