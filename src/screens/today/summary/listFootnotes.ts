import {
  calculateCountedTotal,
  calculateUncountedTotal,
} from '../../../../domain/diary/dailyTotals.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { isAminoAcid, type TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { isTotalZero, type NutrientTotal } from '../../../../domain/nutrition/nutrientTotal.ts';
import type { ProfileFields, ProfileUnits } from '../../../../domain/profiles/profile.ts';
import { formatNutrientShortName, formatNutrientTotal } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';

/** Totals that are displayed even when the profile does not track them. */
const GENERAL_NUTRIENTS: readonly TrackedNutrientKey[] = ['protein_g', 'kcal'];

function formatNamedTotal(
  total: NutrientTotal,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  return `${formatNutrientShortName(nutrient)} ${formatNutrientTotal(total, nutrient, units)}`;
}

export function listGeneralTotals(
  { entries }: DaySummary,
  { trackedNutrients, units }: ProfileFields,
): string[] {
  if (entries.length === 0) return [];
  return GENERAL_NUTRIENTS.filter((nutrient) => !trackedNutrients.includes(nutrient)).map(
    (nutrient) => formatNamedTotal(calculateCountedTotal(entries, nutrient), nutrient, units),
  );
}

function describeUncountedTotals(
  { entries }: DaySummary,
  { trackedNutrients, units }: ProfileFields,
): string {
  const totals = trackedNutrients.flatMap((nutrient) => {
    const total = calculateUncountedTotal(entries, nutrient);
    return total && !isTotalZero(total) ? formatNamedTotal(total, nutrient, units) : [];
  });
  return totals.length > 0
    ? translate('today.summary.uncounted', { amounts: joinDetails(...totals) })
    : '';
}

/** Returns the lines of small print under the bars. */
export function listFootnotes(day: DaySummary, profile: ProfileFields): string[] {
  const hasAminoAcid = profile.trackedNutrients.some(isAminoAcid);
  return [
    describeUncountedTotals(day, profile),
    hasAminoAcid ? translate('nutrition.medicationsNotIncluded') : '',
  ].filter(Boolean);
}
