import type { DateRange } from '../../../../../domain/dates/dateTypes.ts';
import type { DailyIntake } from '../../../../../domain/diary/dailyIntake.ts';
import { isTotalUnknown } from '../../../../../domain/nutrition/nutrientTotal.ts';
import { ASSESSMENT_NAMES, DAY_STATUS_NAMES } from '../format/labels.ts';
import type { Pdf } from '../pdf/document.ts';
import { ASSESSMENT_COLORS, COLORS } from '../pdf/theme.ts';
import { drawChartFrame, type ChartFrame } from './chartFrame.ts';
import { drawBar, drawMarkerRow } from './chartMarks.ts';
import { drawLegend, drawSwatch, type LegendItem } from './legend.ts';

const BOUNDS = ['max', 'min'] as const;
type Bound = (typeof BOUNDS)[number];

const BOUND_STYLES: Record<Bound, { label: string; dashLength: number; space: number }> = {
  max: { label: 'Maximum', dashLength: 4, space: 2 },
  min: { label: 'Minimum', dashLength: 1, space: 1.5 },
};

const MARKER_ROWS: [string, (intake: DailyIntake) => boolean | undefined][] = [
  [DAY_STATUS_NAMES.sick, ({ dayStatus }) => dayStatus === 'sick'],
  [DAY_STATUS_NAMES.notFullyLogged, ({ dayStatus }) => dayStatus === 'notFullyLogged'],
  ['Incomplete ≥', ({ total }) => total?.isIncomplete],
  ['Estimated *', ({ total }) => total?.hasEstimates],
];

type IntakeChart = {
  range: DateRange;
  intakes: DailyIntake[];
  toDisplayAmount: (storedAmount: number) => number;
};

function strokeBound(pdf: Pdf, bound: Bound): void {
  const { dashLength, space } = BOUND_STYLES[bound];
  pdf.lineWidth(0.9).dash(dashLength, { space }).stroke(COLORS.text).undash();
}

/** Draws a step line, which is absent on the days without this bound. */
function drawBoundLine(pdf: Pdf, frame: ChartFrame, chart: IntakeChart, bound: Bound): void {
  let isConnected = false;
  for (const { date, limit } of chart.intakes) {
    const amount = limit?.[bound] ?? null;
    if (amount !== null) {
      const x = frame.getX(date) - frame.dayWidth / 2;
      const y = frame.getY(chart.toDisplayAmount(amount));
      (isConnected ? pdf.lineTo(x, y) : pdf.moveTo(x, y)).lineTo(x + frame.dayWidth, y);
    }
    isConnected = amount !== null;
  }
  strokeBound(pdf, bound);
}

function listLegendItems(pdf: Pdf, intakes: DailyIntake[], bounds: Bound[]): LegendItem[] {
  const assessments = (['within', 'over', 'belowMinimum', 'undetermined'] as const).filter(
    (assessment) => intakes.some((intake) => intake.assessment === assessment),
  );
  return [
    ...assessments.map((assessment): LegendItem => ({
      label: ASSESSMENT_NAMES[assessment],
      drawSymbol: (x, y) => drawSwatch(pdf, x, y, ASSESSMENT_COLORS[assessment]),
    })),
    ...bounds.map((bound): LegendItem => ({
      label: BOUND_STYLES[bound].label,
      drawSymbol: (x, y) => strokeBound(pdf.moveTo(x - 5, y).lineTo(x + 5, y), bound),
    })),
  ];
}

export function drawIntakeChart(pdf: Pdf, chart: IntakeChart): void {
  const { range, intakes, toDisplayAmount } = chart;
  const bounds = BOUNDS.filter((bound) => intakes.some(({ limit }) => limit?.[bound]));
  const values = intakes
    .flatMap(({ total, limit }) => [0, total?.knownAmount, limit?.min, limit?.max])
    .flatMap((amount) => amount ?? []);
  const frame = drawChartFrame(pdf, range, { values: values.map(toDisplayAmount) });

  for (const { date, total, assessment } of intakes) {
    if (!total || !assessment || isTotalUnknown(total)) continue;
    const color = bounds.length > 0 ? ASSESSMENT_COLORS[assessment] : COLORS.bar;
    drawBar(pdf, frame, { date, value: toDisplayAmount(total.knownAmount) }, color);
  }
  for (const bound of bounds) drawBoundLine(pdf, frame, chart, bound);
  for (const [label, isMarked] of MARKER_ROWS) {
    const dates = intakes.filter(isMarked).map(({ date }) => date);
    drawMarkerRow(pdf, frame, label, dates);
  }
  if (bounds.length > 0) drawLegend(pdf, listLegendItems(pdf, intakes, bounds));
}
