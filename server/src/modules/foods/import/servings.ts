import { isValidPortionGrams, type Serving } from '../../../../../domain/foods/food.ts';
import { parseNumberInput } from '../../../../../domain/numbers/parseNumberInput.ts';
import { roundHalfUp } from '../../../../../domain/numbers/rounding.ts';

const MAX_SERVING_COUNT = 12;
const MAX_LABEL_LENGTH = 40;
/** A larger measure, such as a cup of oil or a whole melon, is listed last. */
const MAX_SINGLE_PORTION = { grams: 450, kcal: 450 };

const MEASURE_TEXT_PATTERN =
  /^(?:about |approx\.? )?(\d+ \d+\/\d+|[\d./]+|[¼-¾⅐-⅞])\s*(\p{L}.*)$/iu;
/** The app offers weight units itself, and a yield is not an amount that anyone serves. */
const UNUSABLE_LABEL_PATTERN =
  /^(oz|onz|ounce|lb|pound|g|gr|grm|gram|ml|mlt|cubic inch|amount|per|of|in)\b|yield|^\P{L}|^$/u;
const SELF_EXPLANATORY_PATTERN = /\b(cup|tbsp|tsp|fl oz|small|medium|large|jumbo|serving|fruit)\b/;

const LABEL_REPLACEMENTS: [RegExp, string][] = [
  [/^(nlea )?serving\b(?! \p{L}).*/u, 'serving'],
  [/\bnlea /, ''],
  [/ ?\|.*/, ''],
  [/, , /, ', '],
  [/,? (without|excluding) refuse/, ''],
  [/^(oza|fl\.? ?oz|fluid ounce)s?\b\.?/, 'fl oz'],
  [/^(tablespoon|tbsp|tbs)s?\b\.?/, 'tbsp'],
  [/^(teaspoon|tsp)s?\b\.?/, 'tsp'],
  [/^pcs?\b\.?/, 'piece'],
  [/^cups?,? (?=\p{L})/u, 'cup, '],
];

/** In the order in which people think of a portion. Other labels name an item, such as "slice". */
const LABEL_RANKS: [RegExp, number][] = [
  [/^(cup)\b/, 2],
  [/^(tbsp|tsp|fl oz|serving)\b/, 3],
  [/^(quart|pint|liter|package|recipe|loaf|stick|bunch|head|leaf|ring|strip)\b/, 4],
  [/\b(medium|regular)\b/, 0],
];
const ITEM_RANK = 1;
const BULK_RANK = 5;

/** `grams` is the weight of `unitCount` units. */
export type SourceMeasure = { unitCount: number; unit: string; grams: number };

/** Splits text such as "1/2 cup, sliced". Returns no measure if it does not start with a number. */
export function parseMeasure(text: string, grams: number | null): SourceMeasure[] {
  const [, countText = '', unit = ''] = MEASURE_TEXT_PATTERN.exec(text.trim()) ?? [];
  const count = parseNumberInput(countText);
  return count.status === 'valid' && grams ? [{ unitCount: count.value, unit, grams }] : [];
}

function singularizeLabel(label: string): string {
  return label.replace(/^[^,]*?\p{L}[^su]s\b/u, (words) =>
    words
      .replace(/(rr|tt|nd|tr|ov)ies$/, '$1y')
      .replace(/(lea|hal|loa)ves$/, '$1f')
      .replace(/(ch|sh|to|x)es$/, '$1')
      .replace(/s$/, ''),
  );
}

function createLabel({ unit, unitCount }: SourceMeasure): string {
  const fullLabel = LABEL_REPLACEMENTS.reduce(
    (label, [pattern, replacement]) => label.replace(pattern, replacement),
    unit.toLowerCase().replace(/\s+/g, ' ').replace(', (', ' (').trim(),
  );
  const shortLabel = fullLabel.replace(/ ?\(.*?(\)|$)/g, '').replace(/[ ,.:&]+$/, '');
  if (unitCount !== 1) {
    // A size such as "(6 oz)" can describe all of the units together.
    const unitLabel = shortLabel.replace(/[ ,]*[\d.].*/, '');
    return unitCount > 1 ? singularizeLabel(unitLabel) : unitLabel;
  }
  const needsNote =
    !SELF_EXPLANATORY_PATTERN.test(shortLabel) &&
    !fullLabel.includes('yield') &&
    fullLabel.length <= MAX_LABEL_LENGTH;
  return needsNote || /from 1 lb/.test(fullLabel) ? fullLabel : shortLabel;
}

function getServingRank({ label, grams }: Serving, kcalPer100g: number | null): number {
  const kcal = ((kcalPer100g ?? 0) * grams) / 100;
  if (grams > MAX_SINGLE_PORTION.grams || kcal > MAX_SINGLE_PORTION.kcal) return BULK_RANK;
  return LABEL_RANKS.find(([pattern]) => pattern.test(label))?.[1] ?? ITEM_RANK;
}

/** Returns short, distinct labels for one unit each, with the most natural portion first. */
export function createServings(
  measures: SourceMeasure[],
  kcalPer100g: number | null = null,
): Serving[] {
  return measures
    .map((measure) => ({
      label: createLabel(measure),
      grams: roundHalfUp(measure.grams / measure.unitCount, 2),
    }))
    .filter(({ label }) => label.length <= MAX_LABEL_LENGTH && !UNUSABLE_LABEL_PATTERN.test(label))
    .filter(({ grams }) => isValidPortionGrams(grams))
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index)
    .sort(
      (first, second) => getServingRank(first, kcalPer100g) - getServingRank(second, kcalPer100g),
    )
    .slice(0, MAX_SERVING_COUNT);
}
