import { getExchangeSizeMg, toDisplayAmount } from '../../../../../domain/nutrition/exchanges.ts';
import { getComparedNutrient } from '../../../../../domain/nutrition/limitStatus.ts';
import {
  getNutrientUnit,
  TRACKED_NUTRIENT_KEYS,
  type TrackedNutrientKey,
} from '../../../../../domain/nutrition/nutrients.ts';
import {
  isTotalUnknown,
  type NutrientTotal,
} from '../../../../../domain/nutrition/nutrientTotal.ts';
import type { Limit, LimitSet } from '../../../../../domain/profiles/limitSet.ts';
import type { ProfileUnits } from '../../../../../domain/profiles/profile.ts';
import { formatNumber, joinDetails } from './formatValues.ts';
import { NUTRIENT_NAMES } from './labels.ts';

export const TOTAL_LEGEND =
  '≥ at least: some foods have no value   ·   * includes an estimate   ·   ≤ up to: protein is listed as 0 g   ·   PE protein equivalent, from medical formula';

/** Returns "mg", "g", "kcal" or, for exchanges, their size: "exch. of 50 mg". */
export function formatUnit(nutrient: TrackedNutrientKey, units: ProfileUnits): string {
  const sizeMg = getExchangeSizeMg(nutrient, units);
  if (sizeMg === null) return getNutrientUnit(nutrient);
  // The no-break space prevents a line of only "mg", which would read as the column's unit.
  return `exch. of ${formatNumber(sizeMg, 2)}\u00a0mg`;
}

function formatKnownAmount(total: NutrientTotal, amount: number, decimalPlaces: number): string {
  const smallestAmount = 1 / 10 ** decimalPlaces;
  const isTrace = amount < smallestAmount && (amount > 0 || total.hasTraceAmount);
  if (isTrace) return total.isIncomplete ? '>0' : `<${smallestAmount}`;

  const number = formatNumber(amount, decimalPlaces, decimalPlaces);
  if (total.isIncomplete) return `≥${number}`;
  return total.hasUpperBound ? `≤${number}` : number;
}

/** Returns "187.0", "≥187.0", "≤25.0*", "<0.1" or "unknown", as `TOTAL_LEGEND` explains. */
export function formatTotal(
  total: NutrientTotal,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
  decimalPlaces = 1,
): string {
  if (isTotalUnknown(total)) return 'unknown';

  const amount = toDisplayAmount(total.knownAmount, nutrient, units);
  const number = formatKnownAmount(total, amount, decimalPlaces);
  return total.hasEstimates ? `${number}*` : number;
}

export function formatTotalWithUnit(
  total: NutrientTotal,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  const number = formatTotal(total, nutrient, units);
  return isTotalUnknown(total) ? number : `${number} ${formatUnit(nutrient, units)}`;
}

function formatLimit(
  { min, max }: Limit,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  const bounds = [...new Set([min, max])]
    .flatMap((bound) => bound ?? [])
    .map((bound) => formatNumber(toDisplayAmount(bound, nutrient, units), 2));
  const amount = `${bounds.join('–')} ${formatUnit(nutrient, units)}`;
  if (min === null) return `max ${amount}`;
  return max === null ? `min ${amount}` : amount;
}

/** Returns the limited nutrients of `limitSet` whose limit is compared with `comparedNutrient`. */
export function listLimitedNutrients(
  limitSet: LimitSet | null,
  comparedNutrient: TrackedNutrientKey,
): TrackedNutrientKey[] {
  return TRACKED_NUTRIENT_KEYS.filter(
    (nutrient) =>
      limitSet?.limits[nutrient] && getComparedNutrient(nutrient, limitSet) === comparedNutrient,
  );
}

/** A protein limit on food plus formula is listed under total protein. Empty without a limit. */
export function formatLimits(
  limitSet: LimitSet | null,
  comparedNutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  return listLimitedNutrients(limitSet, comparedNutrient)
    .flatMap((nutrient) => limitSet?.limits[nutrient] ?? [])
    .map((limit) => formatLimit(limit, comparedNutrient, units))
    .join(', ');
}

export function formatLimitSet(limitSet: LimitSet | null, units: ProfileUnits): string {
  const limits = (Object.keys(NUTRIENT_NAMES) as TrackedNutrientKey[]).map((nutrient) => {
    const text = formatLimits(limitSet, nutrient, units);
    return text && `${NUTRIENT_NAMES[nutrient].full} ${text}`;
  });
  return joinDetails(...limits) || 'No limits';
}
