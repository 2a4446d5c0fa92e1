import type { ProfileUnits } from '../profiles/profile.ts';
import { isAminoAcid, type TrackedNutrientKey } from './nutrients.ts';

/** Returns null when the profile displays `nutrient` in its own unit. */
export function getExchangeSizeMg(
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): number | null {
  return isAminoAcid(nutrient) ? (units.exchangeSizesMg[nutrient] ?? null) : null;
}

/** Converts a stored amount to the unit in which the profile displays `nutrient`, unrounded. */
export function toDisplayAmount(
  storedAmount: number,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): number {
  return storedAmount / (getExchangeSizeMg(nutrient, units) ?? 1);
}

/** Converts an amount typed in the profile's display unit to the stored unit, unrounded. */
export function toStoredAmount(
  displayAmount: number,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): number {
  return displayAmount * (getExchangeSizeMg(nutrient, units) ?? 1);
}
