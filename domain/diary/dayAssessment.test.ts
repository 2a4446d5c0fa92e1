import { assessDay, countDaysByAssessment } from './dayAssessment.ts';
import { buildDay, buildEntry, buildLimitSet } from './testing/diaryFactories.ts';

const limitSet = buildLimitSet({ leu_mg: { min: 400, max: 600 }, val_mg: { min: 300, max: null } });

function buildLeucineDay(amounts, overrides = {}) {
  const entries = amounts.map((amount) => buildEntry({ leu_mg: amount }));
  return buildDay({ entries, limitSet, ...overrides });
}

describe('assessDay', () => {
  it.each([
    ['a total at the maximum', [600], {}, 'within'],
    ['a total at the minimum', [400], {}, 'within'],
    ['a total past the maximum', [600.1], {}, 'over'],
    ['a total under the minimum', [399.9], {}, 'belowMinimum'],
    ['an incomplete total inside the limit', [500, null], {}, 'undetermined'],
    ['an incomplete total under the minimum', [100, null], {}, 'undetermined'],
    ['an incomplete total past the maximum', [700, null], {}, 'over'],
    ['a sick day', [700], { dayStatus: 'sick' }, 'undetermined'],
    ['a day that is not fully logged', [100], { dayStatus: 'notFullyLogged' }, 'undetermined'],
    ['a day without limits', [500], { limitSet: null }, 'undetermined'],
    ['today under the minimum', [100], { isInProgress: true }, 'undetermined'],
    ['today past the maximum', [700], { isInProgress: true }, 'over'],
    ['a day without entries', [], {}, null],
  ])('assesses %s', (_description, amounts, overrides, expectedAssessment) => {
    expect(assessDay(buildLeucineDay(amounts, overrides), ['leu_mg'])).toBe(expectedAssessment);
  });

  it.each([
    [{ leu_mg: 700, val_mg: 100 }, 'over'],
    [{ leu_mg: null, val_mg: 100 }, 'belowMinimum'],
    [{ leu_mg: 500, val_mg: null }, 'undetermined'],
    [{ leu_mg: 500, val_mg: 350 }, 'within'],
  ])('combines the nutrients of %j into %s', (amounts, expectedAssessment) => {
    const day = buildDay({ entries: [buildEntry(amounts)], limitSet });

    expect(assessDay(day, ['leu_mg', 'val_mg'])).toBe(expectedAssessment);
  });
});

describe('countDaysByAssessment', () => {
  it('counts days without entries separately', () => {
    const days = [[700], [500], [450], []].map((amounts) => buildLeucineDay(amounts));

    expect(countDaysByAssessment(days, ['leu_mg'])).toEqual({
      over: 1,
      within: 2,
      belowMinimum: 0,
      undetermined: 0,
      notLogged: 1,
    });
  });
});
