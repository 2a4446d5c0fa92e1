import {
  createPortionContent,
  createQuickAddContent,
  createUnmeasuredContent,
} from '../../../domain/foods/createEntry.ts';
import { buildSnapshot } from '../../../domain/foods/testing/foodFactories.ts';
import { formatEntryAmount } from './formatPortion';

const banana = buildSnapshot({}, { servings: [{ label: 'medium (7" long)', grams: 118 }] });
const formula = buildSnapshot(
  { protein_equivalent_g: 8 },
  { baseUnit: 'ml', servings: [{ label: 'pouch', grams: 240 }] },
);
const partnerRecipe = buildSnapshot(
  {},
  { origin: 'partnerRecipe', servings: [{ label: 'serving', grams: 100 }] },
);

describe('formatEntryAmount', () => {
  it.each([
    ['120 g', banana, 120, 'g'],
    ['1½ × medium · 177 g', banana, 1.5, 'serving'],
    ['180 of 240 ml', formula, 180, 'ml'],
    ['120 of 240 ml', formula, 0.5, 'serving'],
    ['1 pouch · 240 ml', formula, 1, 'serving'],
    ['2 servings', partnerRecipe, 2, 'serving'],
  ])('returns %p', (expected, food, amount, unit) => {
    const servingLabel = unit === 'serving' ? food.foodDetails.servings[0].label : null;

    expect(formatEntryAmount(createPortionContent(food, { amount, unit, servingLabel }))).toBe(
      expected,
    );
  });

  it.each([
    ['Quick add', createQuickAddContent({ foodName: 'Cake', nutrient: 'phe_mg', amount: 5 })],
    ['', createQuickAddContent({ foodName: 'Quick add', nutrient: 'phe_mg', amount: 5 })],
    ['Amount not measured', createUnmeasuredContent('Breastfeed')],
  ])('returns %p for an entry without a portion', (expected, entry) => {
    expect(formatEntryAmount(entry)).toBe(expected);
  });
});
