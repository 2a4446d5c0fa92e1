import { calculateUncountedTotal } from '../../../../../domain/diary/dailyTotals.ts';
import { assessDay } from '../../../../../domain/diary/dayAssessment.ts';
import type { DaySummary } from '../../../../../domain/diary/daySummary.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { getPrimaryNutrient } from '../../../../../domain/profiles/profile.ts';
import { listPeriods } from '../../../../../domain/reports/periods.ts';
import { formatTotal, formatUnit } from '../format/formatNutrients.ts';
import { formatDate, formatDateRange, joinDetails } from '../format/formatValues.ts';
import { ASSESSMENT_NAMES, DAY_STATUS_NAMES, NUTRIENT_NAMES } from '../format/labels.ts';
import { drawEmptySection, drawHeading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import { drawTable, type Column } from '../pdf/table.ts';
import type { Row } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';
import {
  createDayTotalCell,
  createNutrientColumn,
  listColumnNutrients,
} from './nutrientColumns.ts';

const TITLE = 'Daily totals';
const MAX_NUTRIENT_COUNT_PER_TABLE = 6;

export function describeDayStatus(day: DaySummary, nutrients: TrackedNutrientKey[]): string {
  if (day.dayStatus) return DAY_STATUS_NAMES[day.dayStatus];
  const assessment = assessDay(day, nutrients) ?? 'notLogged';
  const isOpen = day.isInProgress && assessment === 'undetermined';
  return isOpen ? 'Today, so far' : ASSESSMENT_NAMES[assessment];
}

function createDayRow(data: ReportData, day: DaySummary, nutrients: TrackedNutrientKey[]): Row {
  const { units } = data.profile;
  const primaryNutrient = getPrimaryNutrient(data.profile);
  const uncounted = calculateUncountedTotal(day.entries, primaryNutrient);
  return {
    cells: [
      formatDate(day.date, 'weekday'),
      describeDayStatus(day, data.profile.trackedNutrients),
      ...nutrients.map((nutrient) => createDayTotalCell(day, nutrient, units)),
      uncounted ? formatTotal(uncounted, primaryNutrient, units) : '',
    ],
  };
}

/** Consecutive days without entries share a row. */
function createRows(data: ReportData, nutrients: TrackedNutrientKey[]): Row[] {
  const { days } = data;
  const periods = listPeriods(
    days.map(({ date }) => date),
    (_, index) => days[index],
    (first, second) => [first, second].every((day) => day?.entries.length === 0 && !day.dayStatus),
  );
  return periods.map(({ value: day, ...period }) => {
    if (day?.entries.length) return createDayRow(data, day, nutrients);
    const text = joinDetails(
      formatDateRange(period),
      ASSESSMENT_NAMES.notLogged,
      day?.dayStatus && DAY_STATUS_NAMES[day.dayStatus],
    );
    return { cells: [{ text, style: 'secondary' }], firstCellSpan: nutrients.length + 2 };
  });
}

function listColumns({ profile }: ReportData, nutrients: TrackedNutrientKey[]): Column[] {
  const primaryNutrient = getPrimaryNutrient(profile);
  const unit = formatUnit(primaryNutrient, profile.units);
  return [
    { title: 'Date', width: 88 },
    { title: 'Status' },
    ...nutrients.map((nutrient) => createNutrientColumn(nutrient, profile.units)),
    {
      title: 'Uncounted',
      subtitle: `${NUTRIENT_NAMES[primaryNutrient].short}, ${unit}`,
      width: 54,
      align: 'right',
    },
  ];
}

export function drawDailyTotalsSection(pdf: Pdf, data: ReportData): void {
  if (data.days.every(({ entries }) => entries.length === 0)) {
    return drawEmptySection(pdf, TITLE, 'No food was logged in this period.');
  }

  drawHeading(pdf, {
    title: TITLE,
    description: 'Counted foods. ▲ marks a total over the limit in force on that day.',
  });
  const remainingNutrients = listColumnNutrients(data);
  const tableCount = Math.ceil(remainingNutrients.length / MAX_NUTRIENT_COUNT_PER_TABLE);
  const nutrientCount = Math.ceil(remainingNutrients.length / tableCount);
  while (remainingNutrients.length > 0) {
    const nutrients = remainingNutrients.splice(0, nutrientCount);
    drawTable(pdf, listColumns(data, nutrients), createRows(data, nutrients));
  }
}
