import { scaleLinear } from 'd3-scale';
import type { Axis } from './chartAxes';

/** The plot area's edges, and the functions from axis values to coordinates. */
export type Plot = {
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleX: (value: number) => number;
  scaleY: (value: number) => number;
};

/** The text that the chart shows when the user touches it near (`x`, `y`), in axis values. */
export type ChartReading = { x: number; y: number; title: string; detail: string };

export const CHART_HEIGHT = 176;
export const AXIS_LABEL_GAP = 8;

const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_MARGIN = 5;
const TOP_INSET = 18;
const BOTTOM_INSET = 26;

/** SVG text cannot be measured before it is drawn, so the width is estimated. */
export function estimateLabelWidth(label: string): number {
  return label.length * LABEL_CHARACTER_WIDTH + LABEL_MARGIN;
}

export function createPlot(width: number, xAxis: Axis, yAxis: Axis): Plot {
  const labelWidths = yAxis.ticks.map(({ label }) => estimateLabelWidth(label));
  const left = Math.max(...labelWidths) + AXIS_LABEL_GAP;
  const bottom = CHART_HEIGHT - BOTTOM_INSET;
  return {
    left,
    right: width,
    top: TOP_INSET,
    bottom,
    scaleX: scaleLinear(xAxis.domain, [left, width]),
    scaleY: scaleLinear(yAxis.domain, [bottom, TOP_INSET]),
  };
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
