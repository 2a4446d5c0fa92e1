import { calculateAverageIntake, getDailyIntake } from './dailyIntake.ts';
import { buildDay, buildEntry, buildLimitSet } from './testing/diaryFactories.ts';

function buildPheDay(amounts, overrides = {}) {
  return buildDay({
    entries: amounts.map((amount) => buildEntry({ phe_mg: amount })),
    ...overrides,
  });
}

describe('getDailyIntake', () => {
  it('gives a day without entries its limit and no total', () => {
    const limit = { min: null, max: 300 };
    const day = buildDay({ limitSet: buildLimitSet({ phe_mg: limit }) });

    expect(getDailyIntake(day, 'phe_mg')).toMatchObject({ total: null, assessment: null, limit });
  });
});

describe('calculateAverageIntake', () => {
  it.each([
    ['a day without entries', buildPheDay([])],
    ['today', buildPheDay([10], { isInProgress: true })],
    ['an incomplete day', buildPheDay([10, null])],
    ['a sick day', buildPheDay([10], { dayStatus: 'sick' })],
    ['a day that is not fully logged', buildPheDay([10], { dayStatus: 'notFullyLogged' })],
  ])('excludes %s', (_description, excludedDay) => {
    const days = [buildPheDay([100, 100]), excludedDay, buildPheDay([301])];

    expect(calculateAverageIntake(days, 'phe_mg')).toMatchObject({
      dayCount: 2,
      counted: { knownAmount: 250.5 },
      uncounted: null,
    });
  });

  it('returns null when no day qualifies', () => {
    expect(calculateAverageIntake([buildPheDay([null])], 'phe_mg')).toBeNull();
  });

  it('averages uncounted foods separately over the same days', () => {
    const entries = [buildEntry({ phe_mg: 200 }), buildEntry({ phe_mg: 30 }, { isCounted: false })];

    expect(
      calculateAverageIntake([buildDay({ entries }), buildPheDay([100])], 'phe_mg'),
    ).toMatchObject({ counted: { knownAmount: 150 }, uncounted: { knownAmount: 15 } });
  });
});
