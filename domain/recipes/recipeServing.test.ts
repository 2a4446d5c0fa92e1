import { buildDay, buildEntry, buildLimitSet } from '../diary/testing/diaryFactories.ts';
import { buildSnapshot } from '../foods/testing/foodFactories.ts';
import { assessServingFit } from './recipeServing.ts';

function assessServing(phePer100g: number | null, loggedPheMg: number) {
  const food = buildSnapshot(
    { phe_mg: phePer100g },
    { servings: [{ label: 'serving', grams: 200 }] },
  );
  const limitSet = buildLimitSet({ phe_mg: { min: null, max: 300 } });
  const day = buildDay({ limitSet, entries: [buildEntry({ phe_mg: loggedPheMg })] });
  return assessServingFit(food, day, ['phe_mg']);
}

describe('assessServingFit', () => {
  it('fits a serving that reaches the maximum exactly', () => {
    expect(assessServing(25, 250)).toEqual({ status: 'fits' });
  });

  it('names the nutrient that a serving would exceed', () => {
    expect(assessServing(25, 251)).toEqual({ status: 'exceeds', nutrient: 'phe_mg' });
  });

  it('does not fit a serving whose amount is unknown', () => {
    expect(assessServing(null, 0).status).toBe('unknownForFood');
  });
});
