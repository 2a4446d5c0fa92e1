import { buildDoseEntry } from '../../../../domain/medications/testing/medicationFactories.ts';
import { parseFormValues } from '../../../components/forms/testing/parseFormValues';
import { doseFormSchema, getDoseEntryValues, toDoseEntry } from './doseFormSchema';

const VALUES = getDoseEntryValues(buildDoseEntry());

describe('doseFormSchema', () => {
  it('refuses a time in the future', () => {
    const recordedAt = { date: '2999-01-01', time: '08:00' };

    expect(parseFormValues(doseFormSchema, { ...VALUES, recordedAt }).issues).toMatchObject([
      { path: 'recordedAt', message: 'This can’t be in the future' },
    ]);
  });
});

describe('toDoseEntry', () => {
  it.each([
    ['a scheduled dose on its due date', '22:00', '2026-01-10'],
    ['an unscheduled dose on the date that it was given', null, '2026-01-11'],
  ])('after midnight, records %s', (_title, scheduledTime, expectedDate) => {
    const values = { ...VALUES, scheduledTime, recordedAt: { date: '2026-01-11', time: '00:30' } };

    const entry = toDoseEntry(values, { medicationName: 'Valine', dueDate: '2026-01-10' });

    expect(entry.localDate).toBe(expectedDate);
  });
});
