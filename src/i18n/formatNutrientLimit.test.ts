import { calculateNutrientProgress } from '../../domain/diary/nutrientProgress.ts';
import { buildDay, buildEntry, buildLimitSet } from '../../domain/diary/testing/diaryFactories.ts';
import { DEFAULT_PROFILE_UNITS } from '../../domain/profiles/profile.ts';
import { joinAmountParts } from './formatNutrient';
import { formatLimit, formatProgress, listBalances } from './formatNutrientLimit';

const EXCHANGE_UNITS = { ...DEFAULT_PROFILE_UNITS, exchangeSizesMg: { phe_mg: 50 } };

function buildProgress(amounts, dayOverrides = {}) {
  const day = buildDay({
    entries: amounts.map((amount) => buildEntry({ phe_mg: amount })),
    limitSet: buildLimitSet({ phe_mg: { min: 200, max: 300 } }),
    ...dayOverrides,
  });
  return calculateNutrientProgress(day, 'phe_mg');
}

describe('formatLimit', () => {
  it.each([
    [{ min: null, max: 300 }, 'max 300 mg'],
    [{ min: 200, max: null }, 'min 200 mg'],
    [{ min: 200, max: 300 }, '200–300 mg'],
    [{ min: 300, max: 300 }, '300 mg'],
    [null, 'no limit'],
  ])('formats %j as "%s"', (limit, expectedText) => {
    expect(formatLimit(limit, 'phe_mg', DEFAULT_PROFILE_UNITS)).toBe(expectedText);
  });
});

describe('formatProgress', () => {
  it.each([
    [[187], {}, '187 / 200–300 mg'],
    [[187, null], {}, 'at least 187 / 200–300 mg'],
    [[null], {}, 'unknown / 200–300 mg'],
    [[187], { dayStatus: 'sick' }, '187 mg'],
  ])('formats %j on a day with %j as "%s"', (amounts, dayOverrides, expectedText) => {
    expect(formatProgress(buildProgress(amounts, dayOverrides), DEFAULT_PROFILE_UNITS)).toBe(
      expectedText,
    );
  });

  it('labels a limit that has only a minimum', () => {
    const limitSet = buildLimitSet({ phe_mg: { min: 300, max: null } });

    expect(formatProgress(buildProgress([536], { limitSet }), DEFAULT_PROFILE_UNITS)).toBe(
      '536 / min 300 mg',
    );
  });

  it('names the exchange size', () => {
    expect(formatProgress(buildProgress([125]), EXCHANGE_UNITS)).toBe('2.5 / 4–6 exch. of 50 mg');
  });
});

describe('listBalances', () => {
  it.each([
    [[187], ['113 mg left', '13 mg to reach']],
    [[300], ['0 mg left']],
    [[250, null], ['at most 50 mg left']],
    [[350], ['50 mg over']],
    [[350, null], ['at least 50 mg over']],
  ])('describes %j as %j', (amounts, expectedTexts) => {
    const balances = listBalances(buildProgress(amounts), DEFAULT_PROFILE_UNITS);

    expect(balances.map(joinAmountParts)).toEqual(expectedTexts);
  });

  it('qualifies an excess that includes an upper bound', () => {
    const estimates = { phe_mg: { factor: 50, isUpperBound: true } };
    const progress = buildProgress([], { entries: [buildEntry({ phe_mg: 320 }, { estimates })] });

    const balances = listBalances(progress, DEFAULT_PROFILE_UNITS);

    expect(balances.map(joinAmountParts)).toEqual(['up to 20 mg over']);
  });

  it.each([
    [201, '1.9 exch. left'],
    [299, '<0.1 exch. left'],
    [301, '<0.1 exch. over'],
  ])('rounds the exchanges at %d mg to "%s"', (amount, expectedText) => {
    expect(listBalances(buildProgress([amount]), EXCHANGE_UNITS).map(joinAmountParts)).toEqual([
      expectedText,
    ]);
  });
});
