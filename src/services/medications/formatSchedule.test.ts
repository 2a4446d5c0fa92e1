import {
  buildMedication,
  buildRevision,
} from '../../../domain/medications/testing/medicationFactories.ts';
import { formatPeriod } from './formatSchedule';

const TODAY = '2026-01-10';

function buildChangedMedication(effectiveFrom) {
  const change = buildRevision({ effectiveFrom, dose: '200 mg' });
  return buildMedication({ revisions: [buildRevision(), change] });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) }));
afterEach(() => jest.useRealTimers());

describe('formatPeriod', () => {
  it.each([
    ['an unchanged medication', buildMedication(), 'Since Jan 1'],
    ['a changed dose', buildChangedMedication('2026-01-08'), 'Changed Jan 8'],
    [
      'a change that starts tomorrow',
      buildChangedMedication('2026-01-11'),
      'This dose and schedule start tomorrow',
    ],
    ['a stopped medication', buildMedication({ stopDate: '2026-01-09' }), 'Jan 1 – Jan 9'],
  ])('describes %s', (_title, medication, expected) => {
    expect(formatPeriod(medication, TODAY)).toBe(expected);
  });
});
