import type { LabPoint, LabSeries } from '../../../../../domain/labs/labSeries.ts';
import { isOutOfRange } from '../../../../../domain/labs/rangeStatus.ts';
import { DAY_STATUS_NAMES } from '../format/labels.ts';
import type { Pdf } from '../pdf/document.ts';
import { COLORS, PAGE } from '../pdf/theme.ts';
import type { ReportData } from '../reportData.ts';
import { drawChartFrame, PLOT_LEFT, type ChartFrame } from './chartFrame.ts';
import { drawLine, drawMarkerRow } from './chartMarks.ts';
import { drawLegend, drawSwatch, type LegendItem } from './legend.ts';

const SYMBOL_LABELS = {
  exact: 'Result',
  inexact: 'Reported as < or >',
  high: 'High',
  low: 'Low',
};
type PointSymbol = keyof typeof SYMBOL_LABELS;

function getPointSymbol({ status, result }: LabPoint): PointSymbol {
  if (isOutOfRange(status)) return status;
  return result.comparator === null ? 'exact' : 'inexact';
}

function drawPointSymbol(pdf: Pdf, symbol: PointSymbol, x: number, y: number): void {
  if (symbol === 'high' || symbol === 'low') {
    const tipOffset = symbol === 'high' ? -4.5 : 4.5;
    const baseY = y - tipOffset / 1.5;
    pdf.polygon([x, y + tipOffset], [x - 4.2, baseY], [x + 4.2, baseY]).fill(COLORS.outOfRange);
  } else {
    const fillColor = symbol === 'exact' ? COLORS.series : 'white';
    pdf.circle(x, y, 2).lineWidth(0.8).fillAndStroke(fillColor, COLORS.series);
  }
}

/** Each result's own target range extends halfway to its neighbors. */
function drawTargetBand(pdf: Pdf, frame: ChartFrame, points: LabPoint[]): void {
  const positions = points.map(({ result }) => frame.getX(result.takenAt));
  const edges = positions.map((x, index) => (x + (positions[index - 1] ?? 2 * PLOT_LEFT - x)) / 2);
  for (const [index, { rangeLow, rangeHigh, status }] of points.entries()) {
    if (status === 'noRange') continue;
    const [left = PLOT_LEFT, right = PAGE.right] = edges.slice(index, index + 2);
    const top = rangeHigh === null ? frame.topY : frame.getY(rangeHigh);
    const bottom = rangeLow === null ? frame.baselineY : frame.getY(rangeLow);
    pdf.rect(left, top, right - left, bottom - top);
  }
  pdf.save().fillOpacity(0.16).fill(COLORS.accent).restore();
}

export function drawLabChart(pdf: Pdf, data: ReportData, { points }: LabSeries): void {
  const values = points.flatMap(({ value, rangeLow, rangeHigh }) => [value, rangeLow, rangeHigh]);
  const frame = drawChartFrame(pdf, data.range, {
    values: [0, ...values.flatMap((value) => value ?? [])],
  });
  const legendItems = [...new Set(points.map(getPointSymbol))].map((symbol): LegendItem => ({
    label: SYMBOL_LABELS[symbol],
    drawSymbol: (x, y) => drawPointSymbol(pdf, symbol, x, y),
  }));

  if (points.some(({ status }) => status !== 'noRange')) {
    drawTargetBand(pdf, frame, points);
    legendItems.push({
      label: 'Target range',
      drawSymbol: (x, y) => drawSwatch(pdf, x, y, COLORS.band),
    });
  }
  const dailyValues = points.map(({ result, value }) => ({ date: result.takenAt, value }));
  drawLine(pdf, frame, dailyValues);
  for (const point of points) {
    const [x, y] = [frame.getX(point.result.takenAt), frame.getY(point.value)];
    drawPointSymbol(pdf, getPointSymbol(point), x, y);
  }
  drawMarkerRow(pdf, frame, DAY_STATUS_NAMES.sick, [...data.sickDates]);
  drawLegend(pdf, legendItems);
}
