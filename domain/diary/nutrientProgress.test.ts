import {
  calculateNutrientProgress,
  isOverLimit,
  listDisplayedNutrients,
} from './nutrientProgress.ts';
import { buildDay, buildEntry, buildLimitSet } from './testing/diaryFactories.ts';

const foodEntry = buildEntry({ protein_g: 4 });
const formulaEntry = buildEntry({ protein_g: 0, protein_equivalent_g: 20 });

function buildProteinDay(proteinBasis, overrides = {}) {
  const limitSet = buildLimitSet({ protein_g: { min: null, max: 6 } }, { proteinBasis });
  return buildDay({ entries: [foodEntry, formulaEntry], limitSet, ...overrides });
}

describe('calculateNutrientProgress', () => {
  it('does not count formula against a food-only protein limit', () => {
    const progress = calculateNutrientProgress(buildProteinDay('foodOnly'), 'protein_g');

    expect(progress.total.knownAmount).toBe(4);
    expect(progress.status.remainingAmount).toBe(2);
  });

  it('counts formula against a food-plus-formula protein limit', () => {
    const progress = calculateNutrientProgress(buildProteinDay('foodPlusFormula'), 'protein_g');

    expect(progress.total.knownAmount).toBe(24);
    expect(isOverLimit(progress)).toBe(true);
  });

  it.each(['sick', 'notFullyLogged'])('gives a total but no status on a %s day', (dayStatus) => {
    const day = buildProteinDay('foodPlusFormula', { dayStatus });

    expect(calculateNutrientProgress(day, 'protein_g')).toMatchObject({
      total: { knownAmount: 24 },
      status: null,
    });
  });
});

describe('listDisplayedNutrients', () => {
  it.each([
    ['without formula', foodEntry, ['phe_mg']],
    ['with formula', formulaEntry, ['phe_mg', 'protein_equivalent_g']],
  ])('lists the nutrients of a day %s', (_description, entry, expectedNutrients) => {
    const day = buildDay({ entries: [entry] });

    expect(listDisplayedNutrients(day, ['phe_mg'])).toEqual(expectedNutrients);
  });

  it('does not repeat a tracked protein equivalent', () => {
    const trackedNutrients = ['protein_equivalent_g', 'phe_mg'];

    expect(listDisplayedNutrients(buildDay({ entries: [formulaEntry] }), trackedNutrients)).toEqual(
      trackedNutrients,
    );
  });
});
