import { convertLabValue } from './convertLabValue.ts';
import { buildLabResult } from './testing/buildLabResult.ts';

describe('convertLabValue', () => {
  it.each([
    ['phenylalanine', 6, 'mg/dL', 363.2, 'µmol/L'],
    ['tyrosine', 6, 'mg/dL', 331.1, 'µmol/L'],
    ['leucine', 6, 'mg/dL', 457.4, 'µmol/L'],
    ['isoleucine', 6, 'mg/dL', 457.4, 'µmol/L'],
    ['alloisoleucine', 6, 'mg/dL', 457.4, 'µmol/L'],
    ['valine', 6, 'mg/dL', 512.2, 'µmol/L'],
    ['methionine', 6, 'mg/dL', 402.1, 'µmol/L'],
    ['totalHomocysteine', 6, 'mg/dL', 443.9, 'µmol/L'],
    ['totalHomocysteine', 20, 'mg/L', 148, 'µmol/L'],
    ['succinylacetone', 6, 'mg/dL', 379.4, 'µmol/L'],
    ['ammonia', 100, 'µg/dL', 58.7, 'µmol/L'],
    ['glutamine', 6, 'mg/dL', 410.5, 'µmol/L'],
    ['arginine', 6, 'mg/dL', 344.4, 'µmol/L'],
    ['citrulline', 6, 'mg/dL', 342.5, 'µmol/L'],
    ['glycine', 6, 'mg/dL', 799.3, 'µmol/L'],
    ['lysine', 6, 'mg/dL', 410.4, 'µmol/L'],
    ['methylmalonicAcid', 6, 'mg/dL', 508.1, 'µmol/L'],
    ['methylmalonicAcid', 375, 'nmol/L', 0.375, 'µmol/L'],
    ['glutamine', 0.6, 'mmol/L', 600, 'µmol/L'],
    ['leucine', 15, 'µmol/dL', 150, 'µmol/L'],
    ['weight', 55.1, 'lb', 25, 'kg'],
    ['weight', 3500, 'g', 3.5, 'kg'],
    ['height', 50, 'in', 127, 'cm'],
    ['height', 1.27, 'm', 127, 'cm'],
  ])('converts %s between %d %s and %d %s', (analyte, value, unit, expectedValue, targetUnit) => {
    const forward = buildLabResult({ analyte, unit });
    const backward = buildLabResult({ analyte, unit: targetUnit });

    expect(convertLabValue(value, forward, targetUnit)).toBe(expectedValue);
    expect(convertLabValue(expectedValue, backward, unit)).toBe(value);
  });

  it.each(['umol/l', 'UMOL/L', '\u03bcmol/L', 'mcmol/L', 'micromol / litre', 'uM', 'nmol/mL'])(
    'reads "%s" as µmol/L and leaves the value unrounded',
    (unit) => {
      expect(convertLabValue(240.25, buildLabResult({ unit }), 'µmol/L')).toBe(240.25);
    },
  );

  it('converts 0 to 0', () => {
    expect(convertLabValue(0, buildLabResult(), 'mg/dL')).toBe(0);
  });

  it.each([
    ['a urine result', { specimen: 'urine' }],
    ['an unlisted unit', { unit: 'mmol/mol creatinine' }],
    ['an analyte without a molar mass', { analyte: 'Vitamin D' }],
    ['a unit of another dimension', { unit: 'kg' }],
  ] as const)('returns null for %s', (_description, overrides) => {
    expect(convertLabValue(5, buildLabResult(overrides), 'mg/dL')).toBeNull();
  });
});
