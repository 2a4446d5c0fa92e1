import { buildLabResult } from './testing/buildLabResult.ts';
import { findAlternativeUnit, isUnitSuspect } from './unitCheck.ts';

describe('isUnitSuspect', () => {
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
    ['phenylalanine', 6, 'µmol/L', null, null, false],
    ['leucine', 4, 'µmol/L', 75, 300, true],
    ['ammonia', 400, 'µmol/L', null, 50, false],
  ])(
    'for %s %d %s with range %s to %s returns %s',
    (analyte, value, unit, rangeLow, rangeHigh, expected) => {
      const result = buildLabResult({ analyte, value, unit, rangeLow, rangeHigh });

      expect(isUnitSuspect(result)).toBe(expected);
    },
  );
});

describe('findAlternativeUnit', () => {
  it('returns the unit that fits the range, with the converted value', () => {
    expect(findAlternativeUnit(buildLabResult({ value: 6 }))).toMatchObject({
      unit: 'mg/dL',
      convertedValue: 363.2,
    });
  });

  it.each([{ comparator: '<' }, { specimen: 'urine' }, { value: 0 }])(
    'returns null for %j',
    (overrides) => {
      expect(findAlternativeUnit(buildLabResult({ value: 6, ...overrides }))).toBeNull();
    },
  );
});
