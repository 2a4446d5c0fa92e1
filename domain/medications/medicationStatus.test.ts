import { getMedicationStatus, isMedicationActiveInRange } from './medicationStatus.ts';
import { buildMedication, buildRevision } from './testing/medicationFactories.ts';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

describe('isMedicationActiveInRange', () => {
  it.each([
    [{ stopDate: '2026-02-28' }, false],
    [{ stopDate: '2026-03-01' }, true],
    [{ startDate: '2026-03-31' }, true],
    [{ startDate: '2026-04-01' }, false],
  ])('treats the start and stop dates as inclusive: %j', (dates, expected) => {
    expect(isMedicationActiveInRange(buildMedication(dates), MARCH)).toBe(expected);
  });

  it('is false when the range lies between a stop and a restart', () => {
    const revisions = [
      buildRevision(),
      buildRevision({ effectiveFrom: '2026-02-10', active: false }),
      buildRevision({ effectiveFrom: '2026-04-01' }),
    ];

    expect(isMedicationActiveInRange(buildMedication({ revisions }), MARCH)).toBe(false);
  });

  it('is true between the start date and the first revision', () => {
    const revisions = [buildRevision({ effectiveFrom: '2026-06-01' })];

    expect(isMedicationActiveInRange(buildMedication({ revisions }), MARCH)).toBe(true);
  });

  it.each([
    [{ active: true }, true],
    [{ active: false }, false],
    [{ active: false, stopDate: '2026-02-01' }, false],
    [{ active: false, stopDate: '2026-03-15' }, true],
  ])('uses the flag and stop date of a medication without revisions: %j', (fields, expected) => {
    const medication = buildMedication({ revisions: [], startDate: null, ...fields });

    expect(isMedicationActiveInRange(medication, MARCH)).toBe(expected);
  });
});

describe('getMedicationStatus', () => {
  it.each([
    [{}, 'active'],
    [{ stopDate: '2026-03-10' }, 'active'],
    [{ stopDate: '2026-03-09' }, 'stopped'],
    [{ active: false }, 'stopped'],
    [{ startDate: '2026-03-11' }, 'upcoming'],
  ])('classifies %j as %s on 2026-03-10', (fields, expected) => {
    expect(getMedicationStatus(buildMedication(fields), '2026-03-10')).toBe(expected);
  });
});
