import type { Plot } from './chartLayout';
import type { MarkerStyle, PositionedMarker } from './ChartMarkers';
import { isHollowShape } from './markerShapes';

type MarkedDay = MarkerStyle & { value: number | null; markers: MarkerStyle[] };

const MARKER_RADIUS = 3;
const DENSE_DOT_RADIUS = 1.75;
const MARKER_SPACING = 9;

function getStackedY(baseY: number, stackIndex: number): number {
  return baseY - MARKER_SPACING * (stackIndex + 0.8);
}

export function positionBarMarkers(days: readonly MarkedDay[], plot: Plot): PositionedMarker[] {
  return days.flatMap(({ value, shape, tone, markers }, dayIndex) => {
    const hasCap = value !== null && shape !== 'dot' && !isHollowShape(shape);
    return [...(hasCap ? [{ shape, tone }] : []), ...markers].map((marker, stackIndex) => ({
      ...marker,
      x: plot.scaleX(dayIndex),
      y: getStackedY(plot.scaleY(value ?? 0), stackIndex),
      radius: MARKER_RADIUS,
    }));
  });
}

/**
 * Draws each value as a point, and each kind of marker in a row along the date axis: above the
 * points, markers would read as higher values and hide the limit line.
 */
export function positionDenseMarkers(days: readonly MarkedDay[], plot: Plot): PositionedMarker[] {
  const rowShapes = [...new Set(days.flatMap(({ markers }) => markers.map(({ shape }) => shape)))];
  return days.flatMap(({ value, shape, tone, markers }, dayIndex) => {
    const x = plot.scaleX(dayIndex);
    const axisMarkers = markers.map((marker) => ({
      ...marker,
      x,
      y: getStackedY(plot.bottom, rowShapes.indexOf(marker.shape)),
      radius: MARKER_RADIUS,
    }));
    if (value === null) return axisMarkers;
    const radius = shape === 'dot' ? DENSE_DOT_RADIUS : MARKER_RADIUS;
    return [...axisMarkers, { shape, tone, x, y: plot.scaleY(value), radius }];
  });
}
