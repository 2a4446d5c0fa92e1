import type { LocalDate } from '../../../../../domain/dates/dateTypes.ts';
import { countDaysBetween, listDates } from '../../../../../domain/dates/localDate.ts';
import { calculateCountedTotal } from '../../../../../domain/diary/dailyTotals.ts';
import type { DaySummary } from '../../../../../domain/diary/daySummary.ts';
import { getAnalyteName } from '../../../../../domain/labs/analytes.ts';
import { getPreSampleRange } from '../../../../../domain/labs/labResult.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { getPrimaryNutrient } from '../../../../../domain/profiles/profile.ts';
import { formatTotalWithUnit } from '../format/formatNutrients.ts';
import { joinDetails } from '../format/formatValues.ts';
import { ASSESSMENT_NAMES, DAY_STATUS_NAMES, NUTRIENT_NAMES } from '../format/labels.ts';
import type { Cell } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';
import { isTotalOverLimit } from './nutrientColumns.ts';

/** Returns the monitored amino acid that `analyte` measures, or else the primary nutrient. */
export function getPreSampleNutrient(data: ReportData, analyte: string): TrackedNutrientKey {
  const measuredNutrient = data.monitoredNutrients.find(
    (nutrient) => NUTRIENT_NAMES[nutrient].full === getAnalyteName(analyte),
  );
  return measuredNutrient ?? getPrimaryNutrient(data.profile);
}

function createDayCell(
  { profile, hasFormula }: ReportData,
  day: DaySummary,
  nutrient: TrackedNutrientKey,
): Cell {
  const dayStatus = day.dayStatus ? DAY_STATUS_NAMES[day.dayStatus] : '';
  if (day.entries.length === 0) {
    return { text: ASSESSMENT_NAMES.notLogged, style: 'secondary', details: [dayStatus] };
  }

  const formatDayTotal = (key: TrackedNutrientKey) =>
    formatTotalWithUnit(calculateCountedTotal(day.entries, key), key, profile.units);
  const energy = formatDayTotal('kcal').replace('unknown', 'kcal unknown');
  const isOver = isTotalOverLimit(day, nutrient);
  return {
    text: `${isOver ? '▲' : ''}${formatDayTotal(nutrient)}`,
    style: isOver ? 'overLimit' : 'body',
    details: [
      joinDetails(hasFormula && `PE ${formatDayTotal('protein_equivalent_g')}`, energy),
      dayStatus,
    ],
  };
}

/** Returns one cell for each of the days before `takenAt`, earliest first. */
export function createPreSampleCells(
  data: ReportData,
  takenAt: LocalDate,
  nutrient: TrackedNutrientKey,
): Cell[] {
  return listDates(getPreSampleRange(takenAt)).map((date) => {
    const day = data.days[countDaysBetween(data.range.from, date)];
    return day
      ? createDayCell(data, day, nutrient)
      : { text: 'Before this period', style: 'secondary' };
  });
}
