import { isDateInRange } from '../../../../../domain/dates/localDate.ts';
import { calculateUncountedTotal } from '../../../../../domain/diary/dailyTotals.ts';
import { assessDay } from '../../../../../domain/diary/dayAssessment.ts';
import type { DaySummary } from '../../../../../domain/diary/daySummary.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { getPrimaryNutrient } from '../../../../../domain/profiles/profile.ts';
import { listPeriods } from '../../../../../domain/reports/periods.ts';
import { formatLimitSet, formatTotal, formatUnit } from '../format/formatNutrients.ts';
import { formatDate, formatDateRange, joinDetails } from '../format/formatValues.ts';
import { ASSESSMENT_NAMES, DAY_STATUS_NAMES, NUTRIENT_NAMES } from '../format/labels.ts';
import { drawHeading } from '../pdf/blocks.ts';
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

function formatUncountedTotal({ profile }: ReportData, day: DaySummary): string {
  const nutrient = getPrimaryNutrient(profile);
  const total = calculateUncountedTotal(day.entries, nutrient);
  return total ? formatTotal(total, nutrient, profile.units) : '–';
}

function createDayRow(data: ReportData, day: DaySummary, nutrients: TrackedNutrientKey[]): Row {
  return {
    cells: [
      formatDate(day.date, 'weekday'),
      describeDayStatus(day, data.profile.trackedNutrients),
      ...nutrients.map((nutrient) => createDayTotalCell(day, nutrient, data.profile.units)),
      ...(data.hasUncountedFoods ? [formatUncountedTotal(data, day)] : []),
    ],
  };
}

/** Consecutive days without entries share a row. */
function createDayRows(
  data: ReportData,
  days: DaySummary[],
  nutrients: TrackedNutrientKey[],
): Row[] {
  const periods = listPeriods(
    days.map(({ date }) => date),
    (_, index) => days[index],
    (first, second) => [first, second].every((day) => day?.entries.length === 0 && !day.dayStatus),
  );
  return periods.map(({ value: day, ...period }) => {
    if (day?.entries.length) return createDayRow(data, day, nutrients);
    const text = joinDetails(
      period.from === period.to ? formatDate(period.from, 'weekday') : formatDateRange(period),
      ASSESSMENT_NAMES.notLogged,
      day?.dayStatus && DAY_STATUS_NAMES[day.dayStatus],
    );
    return { cells: [{ text, style: 'secondary' }], firstCellSpan: Infinity };
  });
}

/** Groups the days under the limits that were in force on them. */
function createRows(data: ReportData, nutrients: TrackedNutrientKey[]): Row[] {
  return data.limitPeriods.flatMap((period) => {
    const text = formatLimitSet(period.value, data.profile.units);
    const header: Row = {
      cells: [{ text, style: 'label' }],
      isGroupHeader: true,
      firstCellSpan: Infinity,
    };
    const days = data.days.filter(({ date }) => isDateInRange(date, period));
    return [header, ...createDayRows(data, days, nutrients)];
  });
}

function listColumns(
  { profile, hasUncountedFoods }: ReportData,
  nutrients: TrackedNutrientKey[],
): Column[] {
  const primaryNutrient = getPrimaryNutrient(profile);
  const uncountedColumn: Column = {
    title: 'Uncounted',
    subtitle: `${NUTRIENT_NAMES[primaryNutrient].short}, ${formatUnit(primaryNutrient, profile.units)}`,
    width: 54,
    align: 'right',
  };
  return [
    { title: 'Date', width: 88 },
    { title: 'Status' },
    ...nutrients.map((nutrient) => createNutrientColumn(nutrient, profile.units)),
    ...(hasUncountedFoods ? [uncountedColumn] : []),
  ];
}

export function drawDailyTotalsSection(pdf: Pdf, data: ReportData): void {
  if (data.days.every(({ entries }) => entries.length === 0)) return;

  drawHeading(pdf, {
    title: TITLE,
    keptHeight: 120,
    description:
      'Counted foods, under the daily limits that were in force. ▲ marks a total over its limit.',
  });
  const remainingNutrients = listColumnNutrients(data);
  const tableCount = Math.ceil(remainingNutrients.length / MAX_NUTRIENT_COUNT_PER_TABLE);
  const nutrientCount = Math.ceil(remainingNutrients.length / tableCount);
  while (remainingNutrients.length > 0) {
    const nutrients = remainingNutrients.splice(0, nutrientCount);
    drawTable(pdf, TITLE, listColumns(data, nutrients), createRows(data, nutrients));
  }
}
