import type { LabResult } from '../labResult.ts';

export function buildLabResult(overrides: Partial<LabResult> = {}): LabResult {
  return {
    analyte: 'phenylalanine',
    value: 240,
    comparator: null,
    unit: 'µmol/L',
    takenAt: '2026-03-10',
    rangeLow: 120,
    rangeHigh: 360,
    specimen: 'bloodSpot',
    note: '',
    ...overrides,
  };
}
