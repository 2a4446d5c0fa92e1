import { getDailyIntake } from '../../../../../domain/diary/dailyIntake.ts';
import { countDaysByAssessment } from '../../../../../domain/diary/dayAssessment.ts';
import { toDisplayAmount } from '../../../../../domain/nutrition/exchanges.ts';
import { getComparedNutrient } from '../../../../../domain/nutrition/limitStatus.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { CHART_BLOCK_HEIGHT } from '../charts/chartFrame.ts';
import { drawIntakeChart } from '../charts/intakeChart.ts';
import { formatLimitSet, formatUnit } from '../format/formatNutrients.ts';
import { formatCount, formatDateRange, joinDetails } from '../format/formatValues.ts';
import { ASSESSMENT_NAMES, NUTRIENT_NAMES } from '../format/labels.ts';
import { drawHeading, drawSubheading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable } from '../pdf/table.ts';
import type { ReportData } from '../reportData.ts';

/** A protein limit can count formula on some days, and the bars follow it. */
function formatChartTitle(data: ReportData, nutrient: TrackedNutrientKey): string {
  const names = data.limitPeriods.map(
    ({ value }) => NUTRIENT_NAMES[getComparedNutrient(nutrient, value)].full,
  );
  const name =
    new Set(names).size > 1 ? 'Protein, intact or total as each day’s limit counts it' : names[0];
  return `${name} (${formatUnit(nutrient, data.profile.units)} a day)`;
}

function describeDayCounts({ days }: ReportData, nutrient: TrackedNutrientKey): string {
  if (!days.some(({ limitSet }) => limitSet?.limits[nutrient])) return 'No limit';
  const dayCounts = countDaysByAssessment(days, [nutrient]);
  const statuses = Object.keys(ASSESSMENT_NAMES) as (keyof typeof ASSESSMENT_NAMES)[];
  return joinDetails(
    ...statuses
      .filter((status) => dayCounts[status] > 0)
      .map((status) => `${ASSESSMENT_NAMES[status]}: ${formatCount(dayCounts[status], 'day')}`),
  );
}

function drawLimitHistory(pdf: Pdf, { limitPeriods, profile }: ReportData): void {
  const title = 'Limit changes';
  const rows = limitPeriods.map(({ value: limitSet, ...period }) => ({
    cells: [formatDateRange(period), formatLimitSet(limitSet, profile.units)],
  }));
  drawSubheading(pdf, { title, keptHeight: 70 });
  drawTable(pdf, title, [{ title: 'In force', width: 138 }, { title: 'Daily limits' }], rows);
}

export function drawIntakeSection(pdf: Pdf, data: ReportData): void {
  const { days, range, profile, monitoredNutrients, limitPeriods } = data;
  if (days.length === 1 || days.every(({ entries }) => entries.length === 0)) return;

  drawHeading(pdf, {
    title: 'Daily intake',
    description:
      'Counted foods against the limit in force on each day. A gap is a day with nothing logged or nothing known.',
    keptHeight: CHART_BLOCK_HEIGHT + 40,
  });
  for (const nutrient of new Set([...monitoredNutrients, 'kcal'] as const)) {
    drawSubheading(pdf, {
      title: formatChartTitle(data, nutrient),
      description: describeDayCounts(data, nutrient),
      keptHeight: CHART_BLOCK_HEIGHT,
    });
    drawIntakeChart(pdf, {
      range,
      intakes: days.map((day) => getDailyIntake(day, nutrient)),
      toDisplayAmount: (amount) => toDisplayAmount(amount, nutrient, profile.units),
    });
  }
  if (limitPeriods.length > 1) drawLimitHistory(pdf, data);
}
