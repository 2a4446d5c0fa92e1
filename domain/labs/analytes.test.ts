import {
  ANALYTES,
  findAnalyteCode,
  getAnalyteKey,
  getAnalyteName,
  listAnalyteCodes,
} from './analytes.ts';

describe('findAnalyteCode', () => {
  it.each([
    ['Phe', 'phenylalanine'],
    [' PHENYLALANINE ', 'phenylalanine'],
    ['L-Phenylalanine', 'phenylalanine'],
    ['blood Phe level', 'phenylalanine'],
    ['Homocysteine (total)', 'totalHomocysteine'],
    ['methylmalonic_acid', 'methylmalonicAcid'],
    ['allo-isoleucine', 'alloisoleucine'],
  ])('resolves "%s" to %s', (text, expectedCode) => {
    expect(findAnalyteCode(text)).toBe(expectedCode);
  });

  it.each(Object.entries(ANALYTES))('resolves the English name of %s', (code, { name }) => {
    expect(findAnalyteCode(name)).toBe(code);
  });

  it.each(['Phe/Tyr ratio', 'Total carnitine', 'constructor', ''])(
    'returns null for "%s"',
    (text) => {
      expect(findAnalyteCode(text)).toBeNull();
    },
  );
});

describe('an unlisted analyte', () => {
  it('has one key for every letter case and spacing', () => {
    expect(getAnalyteKey(' vitamin  d')).toBe(getAnalyteKey('Vitamin D'));
  });

  it('is named as typed', () => {
    expect(getAnalyteName('Vitamin D')).toBe('Vitamin D');
  });
});

describe('listAnalyteCodes', () => {
  it("starts with the condition's analytes", () => {
    expect(listAnalyteCodes('TYR').slice(0, 3)).toEqual([
      'tyrosine',
      'phenylalanine',
      'succinylacetone',
    ]);
  });

  it('lists every analyte once', () => {
    expect(listAnalyteCodes('OA').sort()).toEqual(Object.keys(ANALYTES).sort());
  });
});
