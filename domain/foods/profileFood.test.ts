import { applyEstimates } from './estimates.ts';
import { createProfileFood } from './profileFood.ts';
import { createCustomFoodSnapshot } from './snapshots.ts';
import {
  buildCustomFood,
  buildLibrary,
  buildPortionEntry,
  buildSnapshot,
} from './testing/foodFactories.ts';

const apple = buildSnapshot({ protein_g: 0.3 }, { name: 'Apple' });
const pear = buildSnapshot({}, { name: 'Pear' });
const bread = { ...buildCustomFood({ phe_mg: 15 }, { name: 'Bread' }), id: 'bread' };
const breadEntry = buildPortionEntry(createCustomFoodSnapshot(bread.id, bread));

describe('createProfileFood', () => {
  it('returns the portion of the newest entry', () => {
    const recentEntries = [buildPortionEntry(pear, 80), buildPortionEntry(pear, 120)];

    expect(createProfileFood(pear, buildLibrary({ recentEntries })).lastPortion.amount).toBe(80);
  });

  it('has no last portion after the food changes from g to ml', () => {
    const drink = createCustomFoodSnapshot(bread.id, { ...bread, baseUnit: 'ml' });
    const library = buildLibrary({ recentEntries: [breadEntry] });

    expect(createProfileFood(drink, library).lastPortion).toBeNull();
  });

  it.each([
    ['always', 15],
    ['perFood', null],
    ['unset', null],
  ])('with estimate policy %s gives phenylalanine %p', (estimatePolicy, expected) => {
    const library = buildLibrary({ profile: { trackedNutrients: ['phe_mg'], estimatePolicy } });

    expect(createProfileFood(apple, library).food.per100g.phe_mg).toBe(expected);
  });

  it('estimates a food whose last entry was estimated', () => {
    const library = buildLibrary({ recentEntries: [buildPortionEntry(applyEstimates(apple))] });

    expect(createProfileFood(apple, library).food.estimates).toHaveProperty('phe_mg');
  });
});
