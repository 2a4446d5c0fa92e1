import type { NutrientProgress } from '../../domain/diary/nutrientProgress.ts';
import { roundDown } from '../../domain/numbers/rounding.ts';
import { toDisplayAmount } from '../../domain/nutrition/exchanges.ts';
import type { NutrientTotal } from '../../domain/nutrition/nutrientTotal.ts';
import type { TrackedNutrientKey } from '../../domain/nutrition/nutrients.ts';
import type { Limit, LimitSet } from '../../domain/profiles/limitSet.ts';
import type { ProfileUnits } from '../../domain/profiles/profile.ts';
import { formatNumber } from './formatNumber';
import {
  formatDisplayAmount,
  formatNutrientUnit,
  formatShortNutrientUnit,
  formatTotalParts,
  joinAmountParts,
  type AmountParts,
} from './formatNutrient';
import { translate } from './translate';

type BalanceKind = 'excess' | 'remaining' | 'shortfall';

/** The difference between a total and one bound of its limit. */
type Balance = AmountParts & { kind: BalanceKind };

const BALANCE_KINDS: readonly BalanceKind[] = ['excess', 'remaining', 'shortfall'];

function formatBounds(
  { min, max }: Limit,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  const numbers = [...new Set([min, max])]
    .flatMap((bound) => bound ?? [])
    .map((bound) => formatNumber(toDisplayAmount(bound, nutrient, units), 2));
  return `${numbers.join('–')} ${formatNutrientUnit(nutrient, units)}`;
}

/** Returns "max 300 mg", "min 40 g PE", "350–500 mg", or "no limit" when `limit` is absent. */
export function formatLimit(
  limit: Limit | null | undefined,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  if (!limit) return translate('nutrition.noLimit');
  const amount = formatBounds(limit, nutrient, units);
  if (limit.min === null) return translate('nutrition.maximum', { amount });
  return limit.max === null ? translate('nutrition.minimum', { amount }) : amount;
}

/** Returns "187 / 300 mg", "536 / min 300 mg", or the total alone when no limit applies. */
export function formatProgress(
  { nutrient, total, limit, status }: NutrientProgress,
  units: ProfileUnits,
): string {
  const parts = formatTotalParts(total, nutrient, units);
  if (!limit || !status) return joinAmountParts(parts);

  const amount = joinAmountParts({ ...parts, unit: null });
  // A bare bound reads as a maximum, except for formula, which is always an amount to reach.
  const hasMinimumLabel = limit.max === null && nutrient !== 'protein_equivalent_g';
  const formatLimitText = hasMinimumLabel ? formatLimit : formatBounds;
  return `${amount} / ${formatLimitText(limit, nutrient, units)}`;
}

function formatBalanceQualifier(kind: BalanceKind, total: NutrientTotal): string | null {
  if (total.isIncomplete) {
    return translate(kind === 'excess' ? 'nutrition.atLeast' : 'nutrition.atMost');
  }
  return kind === 'excess' && total.hasUpperBound ? translate('nutrition.upTo') : null;
}

/**
 * Returns the balances that apply, with that of the maximum first. `joinAmountParts` turns one into
 * "113 mg left", "at most 113 mg left", "1.4 g over" or "20 g PE to reach".
 */
export function listBalances(
  { nutrient, total, status }: NutrientProgress,
  units: ProfileUnits,
): Balance[] {
  return BALANCE_KINDS.flatMap((kind) => {
    const storedAmount = status?.[`${kind}Amount`] ?? null;
    if (storedAmount === null) return [];

    const displayAmount = toDisplayAmount(storedAmount, nutrient, units);
    // A remaining amount is never overstated, and one that rounds down to 0 reads "<0.1".
    const roundedAmount = kind === 'remaining' ? roundDown(displayAmount, 1) : displayAmount;
    return {
      kind,
      qualifier: formatBalanceQualifier(kind, total),
      number: formatDisplayAmount(roundedAmount || displayAmount),
      unit: `${formatShortNutrientUnit(nutrient, units)} ${translate(`nutrition.balances.${kind}`)}`,
    };
  });
}

/** Returns "food only" or "food plus formula" for a protein limit, and null for any other. */
export function formatProteinBasis(
  nutrient: TrackedNutrientKey,
  limitSet: LimitSet | null,
): string | null {
  if (nutrient !== 'protein_g' || !limitSet?.proteinBasis) return null;
  return translate(`nutrition.proteinBases.${limitSet.proteinBasis}`);
}
