import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import type { Limit } from '../../../domain/profiles/limitSet.ts';
import { getFillColor, type Tone } from '../../design/colors';
import { useColors } from '../../design/theme';
import { createDateAxis, createValueAxis } from './chartAxes';
import { ChartFrame } from './ChartFrame';
import type { Plot } from './chartLayout';
import { ChartMarker, type MarkerStyle } from './ChartMarker';
import { LimitLine } from './LimitLine';

export type DailyBar = {
  /** Null leaves a gap. */
  value: number | null;
  tone: Tone;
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

const MAXIMUM_BAR_WIDTH = 22;
const BAR_WIDTH_FRACTION = 0.68;
// Distinguishes a measured 0 from a gap.
const MINIMUM_BAR_HEIGHT = 2;

export function DailyBarChart({ summary, range, bars }: DailyBarChartProps): ReactElement {
  const colors = useColors();
  const values = bars.flatMap(({ value, limit }) => [value ?? 0, limit?.max ?? limit?.min ?? 0]);

  function renderBar({ value, tone, markers }: DailyBar, dayIndex: number, plot: Plot): ReactNode {
    const dayWidth = plot.scaleX(1) - plot.scaleX(0);
    const width = Math.min(dayWidth * BAR_WIDTH_FRACTION, MAXIMUM_BAR_WIDTH);
    const height =
      value === null ? 0 : Math.max(plot.bottom - plot.scaleY(value), MINIMUM_BAR_HEIGHT);
    const x = plot.scaleX(dayIndex);
    const top = plot.bottom - height;
    const markerSize = Math.min(Math.max(width, 4), 6);

    return (
      <Fragment key={dayIndex}>
        {value !== null && (
          <Rect
            x={x - width / 2}
            y={top}
            width={width}
            height={height}
            rx={Math.min(width / 2, 6)}
            fill={getFillColor(colors, tone)}
          />
        )}
        {markers.map((marker, index) => (
          <ChartMarker
            key={marker.shape}
            {...marker}
            x={x}
            y={top - (markerSize + 4) * (index + 0.75)}
            size={markerSize}
          />
        ))}
      </Fragment>
    );
  }

  return (
    <ChartFrame
      summary={summary}
      xAxis={createDateAxis(range)}
      yAxis={createValueAxis([0, ...values])}
      readings={bars.map(({ value, title, detail }, x) => ({ x, y: value ?? 0, title, detail }))}
      renderMarks={(plot) => (
        <>
          {bars.map((bar, dayIndex) => renderBar(bar, dayIndex, plot))}
          <LimitLine plot={plot} values={bars.map(({ limit }) => limit?.max ?? null)} />
          <LimitLine plot={plot} values={bars.map(({ limit }) => limit?.min ?? null)} />
        </>
      )}
    />
  );
}
