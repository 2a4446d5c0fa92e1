import { buildLabResult } from './testing/buildLabResult.ts';
import { findUnitWarning } from './unitCheck.ts';

describe('findUnitWarning with a range', () => {
  it.each([
    ['Ferritin', 121, 'ng/mL', 2, 6, true],
    ['Ferritin', 120, 'ng/mL', 2, 6, false],
    ['Ferritin', 5, 'ng/mL', 120, 360, true],
    ['Ferritin', 6, 'ng/mL', 120, 360, false],
    ['Ferritin', 1, 'ng/mL', 0, 0, false],
    ['phenylalanine', 6, 'µmol/L', 120, 360, true],
    ['phenylalanine', 15, 'µmol/L', 120, 360, true],
    ['phenylalanine', 15, 'µmol/L', null, 360, true],
    ['phenylalanine', 100, 'mg/dL', 2, 6, true],
    ['phenylalanine', 40, 'µmol/L', 120, 360, false],
    ['phenylalanine', 2400, 'µmol/L', 120, 360, false],
    ['phenylalanine', 20, 'mg/dL', null, 6, false],
    ['leucine', 4, 'µmol/L', 75, 300, true],
    ['ammonia', 400, 'µmol/L', null, 50, false],
  ])(
    'for %s %d %s with range %s to %s warns: %s',
    (analyte, value, unit, rangeLow, rangeHigh, expected) => {
      const result = buildLabResult({ analyte, value, unit, rangeLow, rangeHigh });

      expect(findUnitWarning(result) !== null).toBe(expected);
    },
  );

  it('offers the unit that fits the range, with the converted value', () => {
    expect(findUnitWarning(buildLabResult({ value: 6 }))).toEqual({
      reference: 'target',
      alternative: { unit: 'mg/dL', convertedValue: 363.2 },
    });
  });

  it.each([{ comparator: '<' }, { specimen: 'urine' }, { value: 0 }])(
    'offers no other unit for %j',
    (overrides) => {
      const warning = findUnitWarning(buildLabResult({ value: 5, ...overrides }));

      expect(warning).toEqual({ reference: 'target', alternative: null });
    },
  );
});

describe('findUnitWarning without a range', () => {
  function buildResult(value, overrides = {}) {
    return buildLabResult({ value, rangeLow: null, rangeHigh: null, ...overrides });
  }

  it('offers the unit that fits the earlier results', () => {
    expect(findUnitWarning(buildResult(6), [buildResult(280)])).toEqual({
      reference: 'history',
      alternative: { unit: 'mg/dL', convertedValue: 363.2 },
    });
  });

  it('converts earlier results to the typed unit', () => {
    expect(findUnitWarning(buildResult(6, { unit: 'mg/dL' }), [buildResult(280)])).toBeNull();
  });

  it('ignores one earlier result in a wrong unit', () => {
    const history = [280, 310, 5].map((value) => buildResult(value));

    expect(findUnitWarning(buildResult(300), history)).toBeNull();
  });

  it.each([
    ['phenylalanine', 200, 1500],
    ['ammonia', 40, 400],
  ])('accepts a rise of %s from %d to %d', (analyte, earlierValue, value) => {
    const history = [buildResult(earlierValue, { analyte })];

    expect(findUnitWarning(buildResult(value, { analyte }), history)).toBeNull();
  });

  it('offers pounds for a weight that more than doubled', () => {
    const weight = { analyte: 'weight', unit: 'kg' };

    const warning = findUnitWarning(buildResult(61, weight), [buildResult(27, weight)]);

    expect(warning?.alternative).toEqual({ unit: 'lb', convertedValue: 27.7 });
  });

  it.each([{ analyte: 'tyrosine' }, { specimen: 'urine' }, { comparator: '>' }])(
    'does not compare with an earlier result that has %j',
    (overrides) => {
      expect(findUnitWarning(buildResult(6), [buildResult(280, overrides)])).toBeNull();
    },
  );

  it('does not check a "<" result', () => {
    expect(findUnitWarning(buildResult(1, { comparator: '<' }), [buildResult(280)])).toBeNull();
  });
});
