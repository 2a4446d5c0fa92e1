import {
  calculateDailyAverage,
  type DailyValue,
} from '../../../../../domain/trends/dailyValues.ts';
import { CHART_BLOCK_HEIGHT, drawChartFrame, type ValueAxis } from '../charts/chartFrame.ts';
import { drawBar, drawDailyLine, drawMarkerRow } from '../charts/chartMarks.ts';
import { formatCount, formatDate } from '../format/formatValues.ts';
import { DAY_STATUS_NAMES } from '../format/labels.ts';
import { drawParagraph, drawSubheading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { COLORS } from '../pdf/theme.ts';
import type { ReportData } from '../reportData.ts';

/** These charts have at most one marker row and no legend. */
export const DAILY_CHART_HEIGHT = CHART_BLOCK_HEIGHT - 40;

export type DailyValueChart = {
  title: string;
  points: DailyValue[];
  mark: 'bar' | 'line';
  /** Holds the values that the axis must cover besides those of `points`. */
  axis: ValueAxis;
  formatValue: (value: number) => string;
};

function describeValues(data: ReportData, { points, formatValue }: DailyValueChart): string {
  const [firstPoint] = points;
  if (!firstPoint) return 'no data in this period.';
  if (points.length === 1)
    return `${formatValue(firstPoint.value)} on ${formatDate(firstPoint.date)}.`;

  const average = calculateDailyAverage(points, data.today, data.sickDates);
  if (!average) return 'No average, since today and sick days are left out.';
  return `Average ${formatValue(average.mean)} over ${formatCount(average.dayCount, 'day')}, leaving out today and sick days.`;
}

/** A single value is stated without a chart. */
export function drawDailyValueChart(pdf: Pdf, data: ReportData, chart: DailyValueChart): void {
  const { title, points, mark, axis } = chart;
  const description = describeValues(data, chart);
  if (points.length < 2) return drawParagraph(pdf, `${title}: ${description}`, 'body');

  drawSubheading(pdf, { title, description, keptHeight: DAILY_CHART_HEIGHT });
  const values = [...axis.values, ...points.map(({ value }) => value)];
  const frame = drawChartFrame(pdf, data.range, { ...axis, values });
  if (mark === 'line') drawDailyLine(pdf, frame, points);
  else for (const point of points) drawBar(pdf, frame, point, COLORS.bar);
  drawMarkerRow(pdf, frame, DAY_STATUS_NAMES.sick, [...data.sickDates]);
}
