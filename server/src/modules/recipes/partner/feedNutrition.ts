import { createNutrientAmounts } from '../../../../../domain/foods/nutrientAmounts.ts';
import { parseNumberInput } from '../../../../../domain/numbers/parseNumberInput.ts';
import { roundHalfUp } from '../../../../../domain/numbers/rounding.ts';
import {
  getNutrientUnit,
  type NutrientAmounts,
  type NutrientUnit,
} from '../../../../../domain/nutrition/nutrients.ts';
import { isNode, listValues, readText } from './jsonLd.ts';

const MAX_AMOUNT_PER_SERVING = 100_000;
const QUANTITY_PATTERN = /^([\d.,]+) ?([a-z]*)$/;

/** For each stored unit: the factor from each unit that a feed may name. */
const UNIT_FACTORS: Record<NutrientUnit, Map<string, number>> = {
  kcal: new Map(Object.entries({ '': 1, kcal: 1, cal: 1, calories: 1, kj: 1 / 4.184 })),
  g: new Map(Object.entries({ '': 1, g: 1, gram: 1, grams: 1, mg: 0.001 })),
  mg: new Map(Object.entries({ mg: 1, g: 1000 })),
};

/** Returns null for a missing, negative or ambiguous number, and for an unknown unit. */
function parseAmount(text: string, unit: NutrientUnit): number | null {
  const [, numberText = '', unitText = ''] = QUANTITY_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const number = parseNumberInput(numberText);
  const factor = UNIT_FACTORS[unit].get(unitText);
  if (number.status !== 'valid' || factor === undefined) return null;
  const amount = number.value * factor;
  return amount <= MAX_AMOUNT_PER_SERVING ? roundHalfUp(amount, 4) : null;
}

/** Reads a `NutritionInformation` node. Amino acids are in its `additionalProperty`. */
export function readServingNutrients(nutrition: unknown): NutrientAmounts {
  const { calories, proteinContent, additionalProperty } = listValues(nutrition).find(isNode) ?? {};
  const properties = listValues(additionalProperty).filter(isNode);
  const amounts = createNutrientAmounts((nutrient) => {
    const unit = getNutrientUnit(nutrient);
    if (nutrient === 'kcal') return parseAmount(readText(calories), unit);
    if (nutrient === 'protein_g') return parseAmount(readText(proteinContent), unit);
    const property = properties.find(({ propertyID }) => propertyID === nutrient);
    return parseAmount(`${readText(property?.value)} ${readText(property?.unitText)}`, unit);
  });
  // Feeds use 0 as a placeholder. Only protein can really be 0, in a recipe that states its energy.
  const hasEnergy = (amounts.kcal ?? 0) > 0;
  return createNutrientAmounts((nutrient) => {
    const canBeZero = nutrient === 'protein_g' && hasEnergy;
    return amounts[nutrient] === 0 && !canBeZero ? null : amounts[nutrient];
  });
}
