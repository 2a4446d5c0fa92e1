import type { DaySummary } from '../../../../../domain/diary/daySummary.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { describeFood, formatEntryNutrient } from '../format/formatFoodEntry.ts';
import { formatDate, joinDetails } from '../format/formatValues.ts';
import { MEAL_NAMES } from '../format/labels.ts';
import { drawEmptySection, drawHeading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';
import { describeDayStatus } from './dailyTotalsSection.ts';
import {
  createDayTotalCell,
  createNutrientColumn,
  listColumnNutrients,
} from './nutrientColumns.ts';

const TITLE = 'Food diary';
const MAX_NUTRIENT_COUNT = 6;

const ENTRY_COLUMNS: Column[] = [
  { title: 'Time and meal', width: 76 },
  { title: 'Food and amount' },
];

function createDayRows(data: ReportData, day: DaySummary, nutrients: TrackedNutrientKey[]): Row[] {
  const { units } = data.profile;
  const title = joinDetails(
    formatDate(day.date, 'weekday'),
    describeDayStatus(day, data.profile.trackedNutrients),
  );
  const header: Row = {
    isGroupHeader: true,
    firstCellSpan: ENTRY_COLUMNS.length,
    cells: [
      { text: title, style: 'strong' },
      ...nutrients.map((nutrient) => createDayTotalCell(day, nutrient, units)),
    ],
  };
  const entryRows = day.entries.map((entry): Row => ({
    cells: [
      `${data.clock.getTime(entry.loggedAt)} ${MEAL_NAMES[entry.meal]}`,
      describeFood(entry),
      ...nutrients.map((nutrient) => formatEntryNutrient(entry, nutrient, units)),
    ],
  }));
  return [header, ...entryRows];
}

export function drawFoodDiarySection(pdf: Pdf, data: ReportData): void {
  const days = data.days.filter(({ entries }) => entries.length > 0);
  if (days.length === 0) return drawEmptySection(pdf, TITLE, 'The diary is empty in this period.');

  const nutrients = listColumnNutrients(data)
    .filter((nutrient) => nutrient !== 'total_protein_g')
    .slice(0, MAX_NUTRIENT_COUNT);
  const columns = nutrients.map((nutrient) => createNutrientColumn(nutrient, data.profile.units));
  drawHeading(pdf, {
    title: TITLE,
    description:
      'Each shaded row holds the day’s counted totals, with ▲ when over the limit. Amounts in parentheses are not counted.',
    keptHeight: 120,
  });
  const rows = days.flatMap((day) => createDayRows(data, day, nutrients));
  drawTable(pdf, TITLE, [...ENTRY_COLUMNS, ...columns], rows);
}
