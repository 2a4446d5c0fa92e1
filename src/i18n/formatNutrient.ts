import type { Meal } from '../../domain/diary/foodEntry.ts';
import { getExchangeSizeMg, toDisplayAmount } from '../../domain/nutrition/exchanges.ts';
import { getNutrientUnit, type TrackedNutrientKey } from '../../domain/nutrition/nutrients.ts';
import { isTotalUnknown, type NutrientTotal } from '../../domain/nutrition/nutrientTotal.ts';
import type { ProfileUnits } from '../../domain/profiles/profile.ts';
import { formatNumber } from './formatNumber';
import { translate } from './translate';

const SMALLEST_DISPLAY_AMOUNT = 0.1;
const TRACE_AMOUNT_TEXT = `<${formatNumber(SMALLEST_DISPLAY_AMOUNT)}`;

export function formatNutrientName(nutrient: TrackedNutrientKey): string {
  return translate(`nutrition.names.${nutrient}`);
}

export function formatNutrientShortName(nutrient: TrackedNutrientKey): string {
  return translate(`nutrition.shortNames.${nutrient}`);
}

export function formatMealName(meal: Meal): string {
  return translate(`nutrition.meals.${meal}`);
}

/** Returns "mg", "g", "g PE", "kcal" or, for exchanges, their size: "exch. of 50 mg". */
export function formatNutrientUnit(nutrient: TrackedNutrientKey, units: ProfileUnits): string {
  const sizeMg = getExchangeSizeMg(nutrient, units);
  if (sizeMg !== null) {
    return translate('nutrition.units.exchanges', { sizeMg: formatNumber(sizeMg, 2) });
  }
  if (nutrient === 'protein_equivalent_g') return translate('nutrition.units.proteinEquivalent');
  return translate(`nutrition.units.${getNutrientUnit(nutrient)}`);
}

/** Omits the exchange size, for an amount that is displayed beside one that states it. */
export function formatShortNutrientUnit(nutrient: TrackedNutrientKey, units: ProfileUnits): string {
  return getExchangeSizeMg(nutrient, units) === null
    ? formatNutrientUnit(nutrient, units)
    : translate('nutrition.units.shortExchanges');
}

/** Formats an amount that is already in display units. A positive amount never reads "0". */
export function formatDisplayAmount(displayAmount: number): string {
  const isTrace = displayAmount > 0 && displayAmount < SMALLEST_DISPLAY_AMOUNT;
  return isTrace ? TRACE_AMOUNT_TEXT : formatNumber(displayAmount);
}

/** Returns "187.5 mg", "3.8 exch. of 50 mg", or "unknown" when `storedAmount` is null. */
export function formatNutrientAmount(
  storedAmount: number | null,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  if (storedAmount === null) return translate('nutrition.unknown');
  const number = formatDisplayAmount(toDisplayAmount(storedAmount, nutrient, units));
  return `${number} ${formatNutrientUnit(nutrient, units)}`;
}

/** The parts of a formatted amount, for a layout that styles them separately. */
export type AmountParts = { qualifier: string | null; number: string; unit: string | null };

export function joinAmountParts({ qualifier, number, unit }: AmountParts): string {
  return [qualifier, number, unit].filter(Boolean).join(' ');
}

function formatTotalQualifier(total: NutrientTotal, number: string): string | null {
  if (total.isIncomplete) return translate('nutrition.atLeast');
  return total.hasUpperBound && number !== TRACE_AMOUNT_TEXT ? translate('nutrition.upTo') : null;
}

/** The parts hold no estimate label, so the caller must display `total.hasEstimates`. */
export function formatTotalParts(
  total: NutrientTotal,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): AmountParts {
  if (isTotalUnknown(total)) {
    return { qualifier: null, number: translate('nutrition.unknown'), unit: null };
  }

  const isTrace = total.knownAmount === 0 && total.hasTraceAmount;
  const displayAmount = toDisplayAmount(total.knownAmount, nutrient, units);
  const number = isTrace ? TRACE_AMOUNT_TEXT : formatDisplayAmount(displayAmount);
  return {
    qualifier: formatTotalQualifier(total, number),
    number,
    unit: formatNutrientUnit(nutrient, units),
  };
}

/** Returns "187 mg", "at least 187 mg", "up to 25 mg (est.)", "<0.1 g" or "unknown". */
export function formatNutrientTotal(
  total: NutrientTotal,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  const amount = joinAmountParts(formatTotalParts(total, nutrient, units));
  return total.hasEstimates ? translate('nutrition.estimatedAmount', { amount }) : amount;
}
