import type { DoseEntry } from '../doseEntry.ts';
import type { IdentifiedMedication, MedicationRevision } from '../medication.ts';

export function buildRevision(overrides: Partial<MedicationRevision> = {}): MedicationRevision {
  return {
    effectiveFrom: '2026-01-01',
    dose: '100 mg',
    timing: { kind: 'daily', times: ['08:30', '12:30'] },
    active: true,
    changedAt: '2026-01-01T07:00:00.000Z',
    changedByUserId: 'owner',
    ...overrides,
  };
}

/** Builds a medication that is due at 08:30 and 12:30 on every day from 2026-01-01. */
export function buildMedication(
  overrides: Partial<IdentifiedMedication> = {},
): IdentifiedMedication {
  return {
    id: 'sapropterin',
    name: 'Sapropterin',
    dose: '100 mg',
    schedule: 'Every day at 8:30 and 12:30',
    active: true,
    startDate: '2026-01-01',
    stopDate: null,
    note: '',
    revisions: [buildRevision()],
    ...overrides,
  };
}

export function buildDoseEntry(overrides: Partial<DoseEntry> = {}): DoseEntry {
  return {
    medicationId: 'sapropterin',
    medicationName: 'Sapropterin',
    dose: '100 mg',
    localDate: '2026-01-10',
    scheduledTime: '08:30',
    status: 'given',
    at: '2026-01-10T08:35:00.000Z',
    note: '',
    ...overrides,
  };
}
