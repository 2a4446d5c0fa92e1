import {
  buildDoseEntry,
  buildMedication,
  buildRevision,
} from '../medications/testing/medicationFactories.ts';
import type { Medication } from '../medications/medication.ts';
import { listRegimenPeriods } from './regimenPeriods.ts';

function listMarchDoses(overrides: Partial<Medication>, doseEntries = []) {
  return listRegimenPeriods(buildMedication(overrides), doseEntries, {
    from: '2026-03-01',
    to: '2026-03-31',
  }).map(({ from, to, value }) => [from, to, value.dose]);
}

it('divides the range at a dose change', () => {
  const revisions = [buildRevision(), buildRevision({ effectiveFrom: '2026-03-10', dose: '2 g' })];

  expect(listMarchDoses({ revisions })).toEqual([
    ['2026-03-01', '2026-03-09', '100 mg'],
    ['2026-03-10', '2026-03-31', '2 g'],
  ]);
});

it('omits a dose that took effect after the range', () => {
  const revisions = [buildRevision(), buildRevision({ effectiveFrom: '2026-04-01', dose: '2 g' })];

  expect(listMarchDoses({ dose: '2 g', revisions })).toEqual([
    ['2026-03-01', '2026-03-31', '100 mg'],
  ]);
});

it('omits the days of a pause', () => {
  const revisions = [
    buildRevision(),
    buildRevision({ effectiveFrom: '2026-03-10', active: false }),
    buildRevision({ effectiveFrom: '2026-03-20' }),
  ];

  expect(listMarchDoses({ revisions })).toEqual([
    ['2026-03-01', '2026-03-09', '100 mg'],
    ['2026-03-20', '2026-03-31', '100 mg'],
  ]);
});

it('includes the day of a stop if a dose was recorded on it', () => {
  const revisions = [
    buildRevision(),
    buildRevision({ effectiveFrom: '2026-03-10', active: false }),
  ];

  expect(listMarchDoses({ revisions }, [buildDoseEntry({ localDate: '2026-03-10' })])).toEqual([
    ['2026-03-01', '2026-03-10', '100 mg'],
  ]);
});

it('uses the dose text of a medication without revisions', () => {
  expect(listMarchDoses({ dose: '5 ml', revisions: [], stopDate: '2026-03-05' })).toEqual([
    ['2026-03-01', '2026-03-05', '5 ml'],
  ]);
});
