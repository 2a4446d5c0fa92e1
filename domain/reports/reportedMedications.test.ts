import { buildDoseEntry, buildMedication } from '../medications/testing/medicationFactories.ts';
import { listReportedMedications } from './reportedMedications.ts';

const RANGE = { from: '2026-01-10', to: '2026-01-20' };

it.each([
  ['stopped on the day before', { stopDate: '2026-01-09' }, 0],
  ['stopped on the first day', { stopDate: '2026-01-10' }, 1],
  ['started on the last day', { startDate: '2026-01-20' }, 1],
  ['started on the day after', { startDate: '2026-01-21' }, 0],
])('includes a medication that %s only if it overlaps the range', (_, dates, expectedCount) => {
  expect(listReportedMedications([buildMedication(dates)], [], RANGE)).toHaveLength(expectedCount);
});

it('includes a deleted medication once, from its dose entries', () => {
  const entry = buildDoseEntry({ medicationId: 'deleted', medicationName: 'Betaine' });

  const medications = listReportedMedications(
    [buildMedication()],
    [entry, entry, buildDoseEntry()],
    RANGE,
  );

  expect(medications.map(({ name }) => name)).toEqual(['Sapropterin', 'Betaine']);
});
