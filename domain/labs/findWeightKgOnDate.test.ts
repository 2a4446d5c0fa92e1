import { findWeightKgOnDate } from './findWeightKgOnDate.ts';
import { buildLabResult } from './testing/buildLabResult.ts';

const RESULTS = [
  buildLabResult({ analyte: 'weight', value: 26, unit: 'kg', takenAt: '2026-06-01' }),
  buildLabResult({ analyte: 'Weight', value: 55.1, unit: 'lbs', takenAt: '2026-03-01' }),
  buildLabResult({ analyte: 'weight', value: 4, unit: 'stone', takenAt: '2026-04-01' }),
  buildLabResult({ analyte: 'weight', value: 0, unit: 'kg', takenAt: '2026-04-02' }),
  buildLabResult({ takenAt: '2026-04-03' }),
];

describe('findWeightKgOnDate', () => {
  it('returns a weight measured on that date', () => {
    expect(findWeightKgOnDate(RESULTS, '2026-06-01')?.weightKg).toBe(26);
  });

  it('returns the latest earlier weight that is positive and converts to kg', () => {
    expect(findWeightKgOnDate(RESULTS, '2026-05-31')).toEqual({
      weightKg: 25,
      takenAt: '2026-03-01',
    });
  });

  it('returns null before the first weight', () => {
    expect(findWeightKgOnDate(RESULTS, '2026-02-28')).toBeNull();
  });
});
