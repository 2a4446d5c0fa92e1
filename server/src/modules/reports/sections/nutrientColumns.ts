import { calculateCountedTotal } from '../../../../../domain/diary/dailyTotals.ts';
import type { DaySummary } from '../../../../../domain/diary/daySummary.ts';
import {
  calculateNutrientProgress,
  isOverLimit,
} from '../../../../../domain/diary/nutrientProgress.ts';
import { getComparedNutrient } from '../../../../../domain/nutrition/limitStatus.ts';
import { isAminoAcid, type TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import type { ProfileUnits } from '../../../../../domain/profiles/profile.ts';
import { formatTotal, formatUnit, listLimitedNutrients } from '../format/formatNutrients.ts';
import { NUTRIENT_NAMES } from '../format/labels.ts';
import type { Column } from '../pdf/table.ts';
import type { Cell } from '../pdf/tableRow.ts';
import type { ReportData } from '../reportData.ts';

const NUTRIENT_COLUMN_WIDTH = 51;

/**
 * Returns the monitored amino acids, protein and energy. Protein equivalent needs a logged
 * formula, and total protein a limit or tracking.
 */
export function listColumnNutrients(data: ReportData): TrackedNutrientKey[] {
  const { monitoredNutrients, limitPeriods } = data;
  const hasTotalProtein = limitPeriods.some(({ value: limitSet }) =>
    monitoredNutrients.some((key) => getComparedNutrient(key, limitSet) === 'total_protein_g'),
  );
  return [
    ...monitoredNutrients.filter(isAminoAcid),
    'protein_g',
    ...(data.hasFormula ? (['protein_equivalent_g'] as const) : []),
    ...(hasTotalProtein ? (['total_protein_g'] as const) : []),
    'kcal',
  ];
}

export function createNutrientColumn(nutrient: TrackedNutrientKey, units: ProfileUnits): Column {
  const isProtein = nutrient === 'protein_g' || nutrient === 'total_protein_g';
  return {
    title: NUTRIENT_NAMES[nutrient].short,
    subtitle: isProtein ? 'protein, g' : formatUnit(nutrient, units),
    width: NUTRIENT_COLUMN_WIDTH,
    align: 'right',
  };
}

export function isTotalOverLimit(day: DaySummary, comparedNutrient: TrackedNutrientKey): boolean {
  return listLimitedNutrients(day.limitSet, comparedNutrient).some((nutrient) =>
    isOverLimit(calculateNutrientProgress(day, nutrient)),
  );
}

export function createDayTotalCell(
  day: DaySummary,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): Cell {
  const text = formatTotal(calculateCountedTotal(day.entries, nutrient), nutrient, units);
  return isTotalOverLimit(day, nutrient) ? { text: `▲${text}`, style: 'overLimit' } : text;
}
