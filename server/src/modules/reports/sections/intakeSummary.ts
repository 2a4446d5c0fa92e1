import { calculateAverageIntake } from '../../../../../domain/diary/dailyIntake.ts';
import {
  getNutrientUnit,
  isAminoAcid,
  type TrackedNutrientKey,
} from '../../../../../domain/nutrition/nutrients.ts';
import type { NutrientTotal } from '../../../../../domain/nutrition/nutrientTotal.ts';
import { DEFAULT_PROFILE_UNITS } from '../../../../../domain/profiles/profile.ts';
import { calculateTotalPerKg } from '../../../../../domain/reports/reportedNutrients.ts';
import { formatLimits, formatTotal, formatTotalWithUnit } from '../format/formatNutrients.ts';
import { formatDate, formatNumber } from '../format/formatValues.ts';
import { NUTRIENT_NAMES } from '../format/labels.ts';
import { drawHeading, drawParagraph } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Cell, Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const TITLE = 'Limits and average intake';
const GENERAL_NUTRIENTS = ['protein_g', 'protein_equivalent_g', 'total_protein_g', 'kcal'] as const;

function listColumns({ weight, hasUncountedFoods }: ReportData): Column[] {
  const perKgColumn: Column = { title: 'Per kg', width: 76, align: 'right' };
  const uncountedColumn: Column = { title: 'Uncounted foods', width: 80, align: 'right' };
  return [
    { title: 'Nutrient', width: 96 },
    { title: 'Daily limit' },
    { title: 'Daily average', width: 112, align: 'right' },
    ...(weight ? [perKgColumn] : []),
    ...(hasUncountedFoods ? [uncountedColumn] : []),
    { title: 'Days', width: 36, align: 'right' },
  ];
}

/** Shows the limit on the last day and, if it changed in the range, the one that it replaced. */
function createLimitCell(data: ReportData, nutrient: TrackedNutrientKey): Cell {
  const periods = data.limitPeriods.map(({ to, value }) => ({
    to,
    text: formatLimits(value, nutrient, data.profile.units) || 'no limit',
  }));
  const text = periods.at(-1)?.text ?? '';
  const previous = periods.findLast((period) => period.text !== text);
  return { text, details: previous && [`${previous.text} until ${formatDate(previous.to)}`] };
}

function formatPerKg(total: NutrientTotal, nutrient: TrackedNutrientKey, weightKg: number): string {
  const unit = getNutrientUnit(nutrient);
  const totalPerKg = calculateTotalPerKg(total, weightKg);
  const decimalPlaces = unit === 'g' ? 2 : 1;
  return `${formatTotal(totalPerKg, nutrient, DEFAULT_PROFILE_UNITS, decimalPlaces)} ${unit}/kg`;
}

function createRow(data: ReportData, nutrient: TrackedNutrientKey): Row {
  const { profile, weight } = data;
  const style = profile.trackedNutrients.includes(nutrient) ? 'strong' : 'body';
  const cells: Cell[] = [
    { text: NUTRIENT_NAMES[nutrient].full, style },
    createLimitCell(data, nutrient),
  ];
  if (nutrient === 'protein_equivalent_g' && !data.hasFormula) {
    return { cells: [...cells, { text: 'no formula logged', style: 'secondary' }] };
  }
  const average = calculateAverageIntake(data.days, nutrient);
  if (!average) return { cells: [...cells, { text: 'no complete day', style: 'secondary' }] };

  const { counted, uncounted, dayCount } = average;
  const text = formatTotalWithUnit(counted, nutrient, profile.units);
  // A clinic prescribes in mg, whatever exchanges the family counts in.
  const plainText = formatTotalWithUnit(counted, nutrient, DEFAULT_PROFILE_UNITS);
  const uncountedText = uncounted ? formatTotalWithUnit(uncounted, nutrient, profile.units) : '–';
  return {
    cells: [
      ...cells,
      { text, style, details: text === plainText ? [] : [plainText] },
      ...(weight ? [formatPerKg(counted, nutrient, weight.weightKg)] : []),
      ...(data.hasUncountedFoods ? [uncountedText] : []),
      String(dayCount),
    ],
  };
}

export function drawIntakeSummary(pdf: Pdf, data: ReportData): void {
  const { monitoredNutrients, weight } = data;
  const nutrients = [...monitoredNutrients.filter(isAminoAcid), ...GENERAL_NUTRIENTS];
  drawHeading(pdf, { title: TITLE });
  if (data.days.every(({ entries }) => entries.length === 0)) {
    drawParagraph(pdf, 'No food was logged in this period.');
  }
  drawTable(
    pdf,
    TITLE,
    listColumns(data),
    nutrients.map((nutrient) => createRow(data, nutrient)),
  );

  const notes = [
    'Averages leave out today and days that are incomplete, sick or not fully logged.',
    data.hasUncountedFoods && 'Uncounted foods are a daily average in addition to the counted one.',
    'Medications are not included.',
    weight
      ? `Per kg uses ${formatNumber(weight.weightKg, 2)} kg, measured ${formatDate(weight.takenAt)}.`
      : 'Figures per kg need a weight recorded in this period.',
  ];
  drawParagraph(pdf, notes.filter(Boolean).join(' '), 'caption');
}
