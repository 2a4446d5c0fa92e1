import {
  buildDay,
  buildEntry,
  buildLimitSet,
} from '../../../../domain/diary/testing/diaryFactories.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { DEFAULT_PROFILE_UNITS } from '../../../../domain/profiles/profile.ts';
import { toIntakeBar } from './intakeBars';

const LIMIT_SET = buildLimitSet({ phe_mg: { min: 150, max: 300 } });

function buildBar(
  amounts: (number | null)[],
  overrides: Partial<DaySummary> = {},
  units = DEFAULT_PROFILE_UNITS,
) {
  const entries = amounts.map((amount) => buildEntry({ phe_mg: amount }));
  return toIntakeBar(buildDay({ entries, limitSet: LIMIT_SET, ...overrides }), 'phe_mg', units);
}

describe('toIntakeBar', () => {
  it('leaves a gap for a day without entries', () => {
    expect(buildBar([])).toMatchObject({ value: null, title: 'Nothing logged', markers: [] });
  });

  it('leaves a marked gap for a day whose total is unknown', () => {
    expect(buildBar([null])).toMatchObject({
      value: null,
      title: 'unknown',
      markers: [{ label: 'Incomplete' }],
    });
  });

  it.each([
    [[350], 'overLimit', 'over limit'],
    [[300], 'accent', 'within limit'],
    [[100], 'violet', 'below minimum'],
    [[200, null], 'neutral', 'undetermined'],
  ])('gives the amounts %j the tone %s and the text "%s"', (amounts, tone, text) => {
    expect(buildBar(amounts)).toMatchObject({ tone, detail: expect.stringContaining(text) });
  });

  it('gives each assessment a shape of its own', () => {
    const shapes = [[350], [300], [100], [200, null]].map((amounts) => buildBar(amounts).shape);

    expect(new Set(shapes).size).toBe(4);
  });

  it('marks a sick day', () => {
    expect(buildBar([100], { dayStatus: 'sick' }).markers).toMatchObject([{ label: 'Sick day' }]);
  });

  it('marks a day that has an estimate', () => {
    const entry = buildEntry(
      { phe_mg: 200 },
      { estimates: { phe_mg: { factor: 50, isUpperBound: false } } },
    );

    expect(buildBar([], { entries: [entry] }).markers).toMatchObject([{ label: 'Has estimates' }]);
  });

  it('converts the total and the limit to exchanges', () => {
    const units = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };

    expect(buildBar([200], {}, units)).toMatchObject({ value: 4, limit: { min: 3, max: 6 } });
  });
});
