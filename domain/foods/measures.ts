import type { FoodEntry } from '../diary/foodEntry.ts';
import { roundDown, roundHalfUp } from '../numbers/rounding.ts';
import type { ProfileUnits } from '../profiles/profile.ts';
import type { FoodDetails, FoodOrigin } from './food.ts';
import { calculatePortionGrams, getMeasureGrams, type Measure, type Portion } from './portion.ts';
import { hasKnownWeight } from './snapshots.ts';

const OUNCE_MEASURE: Measure = { unit: 'oz', servingLabel: null };
const DEFAULT_BASE_AMOUNT = 100;
const AMOUNT_STEPS = { g: 5, ml: 10, oz: 0.5, serving: 0.5 };

const SERVING_FIRST_ORIGINS: readonly FoodOrigin[] = [
  'customFood',
  'customRecipe',
  'plumtallyRecipe',
  'partnerRecipe',
];

export function isSameMeasure(first: Measure, second: Measure): boolean {
  return first.unit === second.unit && first.servingLabel === second.servingLabel;
}

/** A food labelled by volume has no ounces, because its density is unknown. */
export function listMeasures(details: FoodDetails): Measure[] {
  const servingLabels = new Set(details.servings.map(({ label }) => label));
  const servingMeasures = [...servingLabels].map((servingLabel): Measure => ({
    unit: 'serving',
    servingLabel,
  }));
  if (!hasKnownWeight(details)) return servingMeasures;

  const baseMeasure: Measure = { unit: details.baseUnit, servingLabel: null };
  return [baseMeasure, ...(details.baseUnit === 'g' ? [OUNCE_MEASURE] : []), ...servingMeasures];
}

/** Returns null when the entry has no amount, or one in a measure that `details` lacks. */
export function getEntryPortion(entry: FoodEntry, details: FoodDetails): Portion | null {
  const { servingLabel } = entry;
  const amount = entry.amount ?? entry.grams;
  const unit = entry.unit ?? details.baseUnit;
  if (amount === null) return null;
  const portion = { amount, unit, servingLabel };
  return listMeasures(details).some((measure) => isSameMeasure(measure, portion)) ? portion : null;
}

/** Returns the portion to propose for a food that has not been logged before. */
export function getDefaultPortion(
  details: FoodDetails,
  weightUnit: ProfileUnits['weight'],
): Portion {
  const [serving] = details.servings;
  if (serving && SERVING_FIRST_ORIGINS.includes(details.origin)) {
    return { amount: 1, unit: 'serving', servingLabel: serving.label };
  }
  if (details.baseUnit === 'g' && weightUnit === 'oz') return { ...OUNCE_MEASURE, amount: 1 };
  return { amount: DEFAULT_BASE_AMOUNT, unit: details.baseUnit, servingLabel: null };
}

/** Restates a proposed portion in `measure`: the same weight in g or ml, and otherwise 1. */
export function proposeAmount(portion: Portion, measure: Measure, details: FoodDetails): number {
  if (isSameMeasure(portion, measure)) return portion.amount;
  if (measure.unit !== details.baseUnit) return 1;
  return roundHalfUp(calculatePortionGrams(portion, details.servings), 2);
}

/** Returns the next multiple of the unit's step, or `amount` itself where that would be 0. */
export function stepAmount({ amount, unit }: Portion, direction: 1 | -1): number {
  const step = AMOUNT_STEPS[unit];
  const stepCount = direction === 1 ? Math.floor(amount / step) + 1 : Math.ceil(amount / step) - 1;
  return stepCount > 0 ? stepCount * step : amount;
}

/** Rounds down, so that the result never exceeds `grams`. */
export function convertGramsToAmount(
  grams: number,
  measure: Measure,
  details: FoodDetails,
): number {
  const decimalPlaces = measure.unit === details.baseUnit ? 1 : 2;
  return roundDown(grams / getMeasureGrams(measure, details.servings), decimalPlaces);
}
