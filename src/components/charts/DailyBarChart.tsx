import type { ReactElement, ReactNode } from 'react';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { Limit } from '../../../domain/profiles/limitSet.ts';
import { createDateAxis, createValueAxis } from './chartAxes';
import { ChartBar } from './ChartBar';
import { ChartFrame } from './ChartFrame';
import { DENSE_VALUE_COUNT, type Plot } from './chartLayout';
import { ChartMarkers, type MarkerStyle } from './ChartMarkers';
import { positionBarMarkers, positionDenseMarkers } from './dailyMarkers';
import { LimitLine } from './LimitLine';
import { isHollowShape } from './markerShapes';

/** A hollow `shape` outlines the bar, and any other but `dot` is drawn above it. */
export type DailyBar = MarkerStyle & {
  /** Null leaves a gap. */
  value: number | null;
  /** Stacked above the bar, or drawn along the date axis in a long range. */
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

const DENSE_PADDING_DAYS = 3;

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
          markers={isDense ? positionDenseMarkers(bars, plot) : positionBarMarkers(bars, plot)}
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
