import type { FoodEntry } from '../../../../../domain/diary/foodEntry.ts';
import { containsMedicalFormula } from '../../../../../domain/foods/nutrientAmounts.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { sumNutrient } from '../../../../../domain/nutrition/nutrientTotal.ts';
import type { ProfileUnits } from '../../../../../domain/profiles/profile.ts';
import { isolateDirection } from '../text/direction.ts';
import { formatTotal } from './formatNutrients.ts';
import { formatNumber, joinDetails } from './formatValues.ts';

function formatPortion(amount: number, unit: string, servingLabel: string | null): string {
  const number = formatNumber(amount, 2);
  if (unit !== 'serving') return `${number}\u00a0${unit}`;
  if (servingLabel && servingLabel !== unit)
    return `${number}\u00a0× ${isolateDirection(servingLabel)}`;
  return `${number}\u00a0${amount === 1 ? 'serving' : 'servings'}`;
}

/** Returns the amount as typed, followed by its weight if that differs. */
function formatEntryAmount(entry: FoodEntry): string {
  const { kind, amount, unit, servingLabel, grams, foodDetails } = entry;
  // The app names an unnamed quick add "Quick add".
  if (kind === 'quickAdd') return /^quick add$/i.test(entry.foodName) ? '' : 'quick add';

  const baseUnit = foodDetails?.baseUnit ?? 'g';
  const weight = grams === null ? null : `${formatNumber(grams, 2)}\u00a0${baseUnit}`;
  if (amount === null || unit === null) return weight ?? 'amount not measured';

  const portion = formatPortion(amount, unit, servingLabel);
  return weight && unit !== baseUnit ? `${portion} (${weight})` : portion;
}

export function describeFood(entry: FoodEntry): string {
  const { foodName, foodDetails, isCounted } = entry;
  return joinDetails(
    foodName,
    foodDetails?.brand,
    formatEntryAmount(entry),
    !isCounted && 'not counted',
  );
}

/** Protein equivalent is empty for a food that holds no formula. */
export function formatEntryNutrient(
  entry: FoodEntry,
  nutrient: TrackedNutrientKey,
  units: ProfileUnits,
): string {
  if (nutrient === 'protein_equivalent_g' && !containsMedicalFormula(entry.nutrients)) return '';
  const amount = formatTotal(sumNutrient([entry], nutrient), nutrient, units);
  return entry.isCounted ? amount : `(${amount})`;
}
