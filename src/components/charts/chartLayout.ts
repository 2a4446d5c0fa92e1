import { scaleLinear } from 'd3-scale';
import type { Axis } from './chartAxes';

/** The plot area's edges, and the functions from axis values to coordinates. */
export type Plot = {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** Of the whole chart, with its axis labels. */
  height: number;
  textScale: number;
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
};

/** The text that the chart shows when the user touches it near (`x`, `y`), in axis values. */
export type ChartReading = { x: number; y: number; title: string; detail: string };

export const AXIS_LABEL_GAP = 8;

/** With more values than this, bars and connecting lines merge, so charts draw points. */
export const DENSE_VALUE_COUNT = 45;

const PLOT_HEIGHT = 132;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_MARGIN = 3;
const TOP_INSET = 18;
const BOTTOM_INSET = 26;

/** SVG text cannot be measured before it is drawn, so the width is estimated. */
function estimateLabelWidth(label: string, textScale: number): number {
  return (label.length * LABEL_CHARACTER_WIDTH + LABEL_MARGIN) * textScale;
}

export function createPlot(width: number, xAxis: Axis, yAxis: Axis, textScale: number): Plot {
  const labelWidths = yAxis.ticks.map(({ label }) => estimateLabelWidth(label, textScale));
  const left = Math.max(...labelWidths) + AXIS_LABEL_GAP;
  const bottom = TOP_INSET + PLOT_HEIGHT * textScale;
  return {
    left,
    right: width,
    top: TOP_INSET,
    bottom,
    height: bottom + BOTTOM_INSET * textScale,
    textScale,
    scaleX: scaleLinear(xAxis.domain, [left, width]),
    scaleY: scaleLinear(yAxis.domain, [bottom, TOP_INSET]),
  };
}

type AxisLabel = { label: string; center: number; halfWidth: number };

function areOverlapping(left: AxisLabel, right: AxisLabel): boolean {
  return left.center + left.halfWidth > right.center - right.halfWidth;
}

/** Centers each label on its tick, inside the plot. Keeps the last, and omits those that overlap. */
export function positionAxisLabels({ ticks }: Axis, plot: Plot): AxisLabel[] {
  const labels: AxisLabel[] = [];
  for (const { value, label } of [...ticks].reverse()) {
    const halfWidth = estimateLabelWidth(label, plot.textScale) / 2;
    const minimumCenter = plot.left + halfWidth - AXIS_LABEL_GAP;
    const center = Math.min(Math.max(plot.scaleX(value), minimumCenter), plot.right - halfWidth);
    const candidate = { label, center, halfWidth };
    if (!labels[0] || !areOverlapping(candidate, labels[0])) labels.unshift(candidate);
  }
  return labels;
}

/** `verticalWeight` scales the vertical distance: 1 in a scatter plot, near 0 on a date axis. */
export function findNearestReadingIndex(
  readings: readonly ChartReading[],
  plot: Plot,
  touch: { x: number; y: number },
  verticalWeight: number,
): number {
  const distances = readings.map(({ x, y }) =>
    Math.hypot(plot.scaleX(x) - touch.x, (plot.scaleY(y) - touch.y) * verticalWeight),
  );
  return distances.indexOf(Math.min(...distances));
}
