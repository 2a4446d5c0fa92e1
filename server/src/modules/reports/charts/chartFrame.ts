import { scaleLinear } from 'd3-scale';
import type { DateRange, LocalDate } from '../../../../../domain/dates/dateTypes.ts';
import { countDaysBetween, listDates } from '../../../../../domain/dates/localDate.ts';
import { formatDate, formatNumber } from '../format/formatValues.ts';
import { reserveHeight, type Pdf } from '../pdf/document.ts';
import { COLORS, PAGE } from '../pdf/theme.ts';
import { drawText } from '../text/drawText.ts';

/** The plot's left edge. Value labels and marker row labels stand before it. */
export const PLOT_LEFT = PAGE.left + 62;
const PLOT_WIDTH = PAGE.right - PLOT_LEFT;
const PLOT_HEIGHT = 96;
const TOP_PADDING = 10;
const DATE_AXIS_HEIGHT = 16;
const DATE_LABEL_WIDTH = 60;
const MAX_DATE_TICK_COUNT = 8;
const VALUE_TICK_COUNT = 4;
const MAX_BAR_WIDTH = 18;
const MIN_DAY_COUNT_FOR_MONTH_TICKS = 100;

/** A heading, a chart and its legend. */
export const CHART_BLOCK_HEIGHT = 205;

export type ChartFrame = {
  /** The center of the day's slot. */
  getX(date: LocalDate): number;
  getY(value: number): number;
  dayWidth: number;
  barWidth: number;
  topY: number;
  baselineY: number;
};

export type ValueAxis = {
  /** The axis covers these values, and ends on round ticks. */
  values: number[];
  formatTick?: (value: number) => string;
};

function listDateTicks(range: DateRange): { date: LocalDate; label: string }[] {
  const dates = listDates(range);
  const hasMonthTicks = dates.length >= MIN_DAY_COUNT_FOR_MONTH_TICKS;
  const candidates = hasMonthTicks ? dates.filter((date) => date.endsWith('-01')) : dates;
  const step = Math.ceil(candidates.length / MAX_DATE_TICK_COUNT);
  return candidates
    .filter((_, index) => index % step === 0)
    .map((date) => ({ date, label: formatDate(date, hasMonthTicks ? 'monthYear' : 'dayMonth') }));
}

function drawDateAxis(pdf: Pdf, { getX, baselineY }: ChartFrame, range: DateRange): void {
  pdf.moveTo(PLOT_LEFT, baselineY).lineTo(PAGE.right, baselineY).stroke(COLORS.axis);
  for (const { date, label } of listDateTicks(range)) {
    const x = getX(date);
    pdf
      .moveTo(x, baselineY)
      .lineTo(x, baselineY + 3)
      .stroke(COLORS.axis);
    const box = { x: x - DATE_LABEL_WIDTH / 2, y: baselineY + 4, width: DATE_LABEL_WIDTH };
    drawText(pdf, label, 'caption', { ...box, align: 'center' });
  }
}

/** Draws the grid and both axes, and moves `pdf.y` below them. */
export function drawChartFrame(pdf: Pdf, range: DateRange, axis: ValueAxis): ChartFrame {
  reserveHeight(pdf, TOP_PADDING + PLOT_HEIGHT + DATE_AXIS_HEIGHT);
  const baselineY = pdf.y + TOP_PADDING + PLOT_HEIGHT;
  const [min, max] = [Math.min(...axis.values), Math.max(...axis.values)];
  const getY = scaleLinear([min, max > min ? max : min + 1], [baselineY, baselineY - PLOT_HEIGHT]);
  const dayWidth = PLOT_WIDTH / (countDaysBetween(range.from, range.to) + 1);
  const frame: ChartFrame = {
    getX: (date) => PLOT_LEFT + (countDaysBetween(range.from, date) + 0.5) * dayWidth,
    getY: getY.nice(VALUE_TICK_COUNT),
    dayWidth,
    barWidth: Math.min(dayWidth * 0.75, MAX_BAR_WIDTH),
    topY: baselineY - PLOT_HEIGHT,
    baselineY,
  };

  for (const tick of getY.ticks(VALUE_TICK_COUNT)) {
    const y = getY(tick);
    pdf.moveTo(PLOT_LEFT, y).lineTo(PAGE.right, y).lineWidth(0.5).stroke(COLORS.rule);
    const box = { x: PAGE.left, y: y - 4.5, width: PLOT_LEFT - PAGE.left - 5 };
    drawText(pdf, axis.formatTick?.(tick) ?? formatNumber(tick, 4), 'caption', {
      ...box,
      align: 'right',
    });
  }
  drawDateAxis(pdf, frame, range);
  pdf.y = baselineY + DATE_AXIS_HEIGHT;
  return frame;
}
