import type { LocalDate } from '../../../../../domain/dates/dateTypes.ts';
import { countDaysBetween } from '../../../../../domain/dates/localDate.ts';
import type { DailyValue } from '../../../../../domain/trends/dailyValues.ts';
import type { Pdf } from '../pdf/document.ts';
import { COLORS, PAGE } from '../pdf/theme.ts';
import { drawText } from '../text/drawText.ts';
import { PLOT_LEFT, type ChartFrame } from './chartFrame.ts';

const MARKER_ROW_HEIGHT = 10;
const MIN_MARKER_WIDTH = 1.5;
const MIN_BAR_HEIGHT = 0.75;

/** A logged 0 keeps a thin bar, so that it differs from a day without data. */
export function drawBar(pdf: Pdf, frame: ChartFrame, point: DailyValue, color: string): void {
  const { getX, getY, barWidth, baselineY } = frame;
  const height = Math.max(baselineY - getY(point.value), MIN_BAR_HEIGHT);
  pdf.rect(getX(point.date) - barWidth / 2, baselineY - height, barWidth, height).fill(color);
}

/** Joins `points`, except where two are more than `maxGapDays` apart. */
export function drawLine(
  pdf: Pdf,
  { getX, getY }: ChartFrame,
  points: DailyValue[],
  maxGapDays = Infinity,
): void {
  for (const [index, { date, value }] of points.entries()) {
    const previous = points[index - 1];
    if (previous && countDaysBetween(previous.date, date) <= maxGapDays) {
      pdf.lineTo(getX(date), getY(value));
    } else {
      pdf.moveTo(getX(date), getY(value));
    }
  }
  pdf.lineWidth(0.9).lineJoin('round').stroke(COLORS.series);
}

/** Draws a dot for each day, and leaves a gap in the line at each day without a value. */
export function drawDailyLine(pdf: Pdf, frame: ChartFrame, points: DailyValue[]): void {
  drawLine(pdf, frame, points, 1);
  const radius = Math.min(Math.max(frame.dayWidth / 2, 0.9), 2.2);
  for (const { date, value } of points) {
    pdf.circle(frame.getX(date), frame.getY(value), radius).fill(COLORS.series);
  }
}

/** Draws a labeled row below the chart with a mark at each of `dates`, unless there is none. */
export function drawMarkerRow(
  pdf: Pdf,
  { getX, barWidth }: ChartFrame,
  label: string,
  dates: LocalDate[],
): void {
  if (dates.length === 0) return;
  const { y } = pdf;
  const labelBox = { x: PAGE.left - 5, y, width: PLOT_LEFT - PAGE.left };
  drawText(pdf, label, 'caption', { ...labelBox, align: 'right' });
  pdf.rect(PLOT_LEFT, y + 1.5, PAGE.right - PLOT_LEFT, 6).fill(COLORS.panel);

  const width = Math.max(barWidth, MIN_MARKER_WIDTH);
  for (const date of dates) {
    pdf.rect(getX(date) - width / 2, y + 1.5, width, 6).fill(COLORS.secondaryText);
  }
  pdf.y += MARKER_ROW_HEIGHT;
}
