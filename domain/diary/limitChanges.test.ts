import { listCurrentLimitChanges } from './limitChanges.ts';
import { buildLimitSet } from './testing/diaryFactories.ts';

const TODAY = '2026-03-10';

function buildPheLimitSet(effectiveFrom, max, overrides = {}) {
  const limits = { phe_mg: { min: null, max }, protein_g: { min: null, max: 8 } };
  return buildLimitSet(limits, { effectiveFrom, proteinBasis: 'foodOnly', ...overrides });
}

describe('listCurrentLimitChanges', () => {
  it('lists current and upcoming changes, but no superseded one', () => {
    const limitSets = [
      buildPheLimitSet('2026-02-01', 280),
      buildPheLimitSet('2026-03-01', 300),
      buildPheLimitSet('2026-03-15', 320),
    ];

    expect(listCurrentLimitChanges(limitSets, TODAY)).toMatchObject([
      { limitSet: limitSets[1], previousLimitSet: limitSets[0], changedNutrients: ['phe_mg'] },
      { limitSet: limitSets[2], previousLimitSet: limitSets[1], changedNutrients: ['phe_mg'] },
    ]);
  });

  it('treats a new protein basis as a change of the protein limit', () => {
    const limitSets = [
      buildPheLimitSet('2026-02-01', 300),
      buildPheLimitSet('2026-03-01', 300, { proteinBasis: 'foodPlusFormula' }),
    ];

    expect(listCurrentLimitChanges(limitSets, TODAY)).toMatchObject([
      { changedNutrients: ['protein_g'] },
    ]);
  });
});
