import { listLimitChangesByOthers } from './limitChanges.ts';
import { buildLimitSet } from './testing/diaryFactories.ts';

const TODAY = '2026-03-10';
const viewer = { userId: 'viewer', addedAt: '2026-01-15T09:00:00.000Z' };

function buildRecord(effectiveFrom, max, overrides = {}) {
  const limits = { phe_mg: { min: null, max }, protein_g: { min: null, max: 8 } };
  return {
    ...buildLimitSet(limits, { effectiveFrom, proteinBasis: 'foodOnly' }),
    id: effectiveFrom,
    updatedByUserId: 'caregiver',
    updatedAt: `${effectiveFrom}T09:00:00.000Z`,
    ...overrides,
  };
}

describe('listLimitChangesByOthers', () => {
  it('lists current and upcoming changes, but no superseded one', () => {
    const limitSets = [
      buildRecord('2026-02-01', 280),
      buildRecord('2026-03-01', 300),
      buildRecord('2026-03-15', 320),
    ];

    expect(listLimitChangesByOthers(limitSets, viewer, TODAY)).toMatchObject([
      { limitSet: limitSets[1], previousLimitSet: limitSets[0], changedNutrients: ['phe_mg'] },
      { limitSet: limitSets[2], previousLimitSet: limitSets[1], changedNutrients: ['phe_mg'] },
    ]);
  });

  it('treats a new protein basis as a change of the protein limit', () => {
    const limitSets = [
      buildRecord('2026-02-01', 300),
      buildRecord('2026-03-01', 300, { proteinBasis: 'foodPlusFormula' }),
    ];

    expect(listLimitChangesByOthers(limitSets, viewer, TODAY)).toMatchObject([
      { changedNutrients: ['protein_g'] },
    ]);
  });

  it.each([
    ['that the viewer wrote', buildRecord('2026-03-01', 300, { updatedByUserId: 'viewer' })],
    ['from before the viewer joined', buildRecord('2026-01-01', 300)],
  ])('omits a limit set %s', (_description, limitSet) => {
    expect(listLimitChangesByOthers([limitSet], viewer, TODAY)).toEqual([]);
  });
});
