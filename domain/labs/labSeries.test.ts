import { DEFAULT_PROFILE_UNITS } from '../profiles/profile.ts';
import type { LabResult } from './labResult.ts';
import { buildLabSeries } from './labSeries.ts';
import { buildLabResult } from './testing/buildLabResult.ts';

function buildSeries(results: Partial<LabResult>[], lab = DEFAULT_PROFILE_UNITS.lab) {
  const units = { ...DEFAULT_PROFILE_UNITS, lab };
  return buildLabSeries(results.map(buildLabResult), { condition: 'PKU', units });
}

describe('buildLabSeries', () => {
  it('puts results typed in different units and spellings on one axis, oldest first', () => {
    const series = buildSeries([
      { analyte: 'Phe', takenAt: '2026-03-02', value: 6, unit: 'mg/dl', rangeLow: 2, rangeHigh: 6 },
      { takenAt: '2026-03-01', value: 900, unit: 'umol/l' },
    ]);

    expect(series).toMatchObject([
      {
        unit: 'µmol/L',
        points: [
          { value: 900, status: 'high' },
          { value: 363.2, rangeLow: 121.1, rangeHigh: 363.2, status: 'inRange' },
        ],
      },
    ]);
  });

  it('keeps urine apart from blood even in the same unit', () => {
    const series = buildSeries([{ specimen: 'urine', takenAt: '2026-04-01' }, {}]);

    expect(series.map(({ isUrine }) => isUrine)).toEqual([false, true]);
  });

  it('keeps a unit that does not convert apart', () => {
    const series = buildSeries([{ unit: 'units', takenAt: '2026-01-01' }, {}]);

    expect(series.map(({ unit }) => unit)).toEqual(['µmol/L', 'units']);
  });

  it.each([
    ['phenylalanine', 'µmol/L', 'mg/dL', 'mg/dL'],
    ['ammonia', 'µmol/L', 'mg/dL', 'µg/dL'],
    ['methylmalonicAcid', 'nmol/L', 'µmol/L', 'nmol/L'],
    ['freeCarnitine', 'µmol/L', 'mg/dL', 'µmol/L'],
    ['weight', 'lbs', 'µmol/L', 'lb'],
  ] as const)(
    'shows %s typed in %s, on a profile set to %s, in %s',
    (analyte, unit, displayUnit, expectedUnit) => {
      expect(buildSeries([{ analyte, unit }], displayUnit)).toMatchObject([{ unit: expectedUnit }]);
    },
  );

  it("orders the condition's analytes first and unlisted analytes last", () => {
    const analytes = ['Ferritin', 'leucine', 'tyrosine', 'phenylalanine'];

    const series = buildSeries(analytes.map((analyte) => ({ analyte })));

    expect(series.map(({ analyte }) => analyte)).toEqual([...analytes].reverse());
  });
});
