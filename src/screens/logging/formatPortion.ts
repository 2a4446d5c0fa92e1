import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import {
  DEFAULT_SERVING_LABEL,
  type BaseUnit,
  type FoodSnapshot,
} from '../../../domain/foods/food.ts';
import { getEntryPortion } from '../../../domain/foods/measures.ts';
import { containsMedicalFormula } from '../../../domain/foods/nutrientAmounts.ts';
import {
  calculatePortionGrams,
  type Measure,
  type Portion,
} from '../../../domain/foods/portion.ts';
import { getEntrySnapshot, hasKnownWeight } from '../../../domain/foods/snapshots.ts';
import { formatNumber, formatNumberInput } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';

const FRACTION_SYMBOLS = new Map([
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
]);
const FRACTION_TOLERANCE = 1e-6;

/** Returns "1½" for 1.5 servings, and null for a weight or an amount with no common fraction. */
function formatServingFraction({ amount, unit }: Portion): string | null {
  const [, symbol] =
    [...FRACTION_SYMBOLS].find(([value]) => Math.abs((amount % 1) - value) < FRACTION_TOLERANCE) ??
    [];
  return unit === 'serving' && symbol ? `${Math.floor(amount) || ''}${symbol}` : null;
}

export function formatAmountInput(portion: Portion): string {
  return formatServingFraction(portion) ?? formatNumberInput(portion.amount);
}

/** `amount` selects the plural of an unnamed serving. */
export function formatMeasure({ unit, servingLabel }: Measure, amount = 1): string {
  if (unit !== 'serving') return translate(`logging.units.${unit}`);
  if (servingLabel !== null && servingLabel !== DEFAULT_SERVING_LABEL) return servingLabel;
  return translate('logging.servings', { count: Math.ceil(amount) });
}

/** Drops a catalog serving's parenthesized dimensions: `medium (7" long)` becomes `medium`. */
export function shortenMeasureName(name: string): string {
  return name.replace(/\s+\(.*\)$/, '');
}

export function formatBaseAmount(grams: number, baseUnit: BaseUnit): string {
  return `${formatNumber(grams, 2)} ${translate(`logging.units.${baseUnit}`)}`;
}

/** Returns "120 g" or "½ cup". A named serving has no plural, so several are "2 × packet". */
export function formatPortion(portion: Portion): string {
  const amount = formatServingFraction(portion) ?? formatNumber(portion.amount, 2);
  const measure = shortenMeasureName(formatMeasure(portion, portion.amount));
  const isNamedServing =
    portion.unit === 'serving' && portion.servingLabel !== DEFAULT_SERVING_LABEL;
  const needsSign = /^\d/.test(measure) || (isNamedServing && portion.amount > 1);
  return needsSign ? `${amount} × ${measure}` : `${amount} ${measure}`;
}

/** Adds the weight of servings or ounces. Part of a formula's serving reads "180 of 240 ml". */
export function formatPortionWithWeight(portion: Portion, food: FoodSnapshot): string {
  const { baseUnit, servings } = food.foodDetails;
  if (!hasKnownWeight(food.foodDetails)) return formatPortion(portion);

  const grams = calculatePortionGrams(portion, servings);
  const [serving] = servings;
  if (containsMedicalFormula(food.per100g) && serving && grams < serving.grams) {
    const total = formatBaseAmount(serving.grams, baseUnit);
    return translate('logging.partialAmount', { amount: formatNumber(grams, 2), total });
  }
  const weight = portion.unit !== baseUnit && formatBaseAmount(grams, baseUnit);
  return joinDetails(formatPortion(portion), weight);
}

/** Returns "1 medium · 118 g", "180 of 240 ml", "Quick add" or "Amount not measured". */
export function formatEntryAmount(entry: FoodEntry): string {
  if (entry.kind === 'quickAdd') {
    // An unnamed quick add has this label as its name.
    const label = translate('logging.quickAdd.title');
    return entry.foodName === label ? '' : label;
  }

  const food = getEntrySnapshot(entry);
  const portion = food && getEntryPortion(entry, food.foodDetails);
  if (food && portion) return formatPortionWithWeight(portion, food);
  return entry.grams === null
    ? translate('logging.quickAdd.unmeasuredAmount')
    : formatBaseAmount(entry.grams, entry.foodDetails?.baseUnit ?? 'g');
}
