import { buildMedication } from '../../../../domain/medications/testing/medicationFactories.ts';
import { parseFormValues } from '../../../components/forms/testing/parseFormValues';
import { getMedicationFormValues, medicationFormSchema } from './medicationFormSchema';

const OPTIONS = { today: '2026-01-10', hasReminder: false };

function parseForm({ timing = {}, period = {} }, medication = buildMedication()) {
  const values = getMedicationFormValues(medication, OPTIONS);
  return parseFormValues(medicationFormSchema, {
    ...values,
    timing: { ...values.timing, ...timing },
    period: { ...values.period, ...period },
  });
}

describe('medicationFormSchema', () => {
  it.each([
    ['sorts the times', { times: ['20:00', '08:00'] }],
    ['drops an empty time row', { times: ['08:00', null, '20:00'] }],
    ["drops another kind's fields", { times: ['08:00', '20:00'], intervalDays: 'x' }],
  ])('%s', (_title, timing) => {
    expect(parseForm({ timing }).data.timing).toEqual({ kind: 'daily', times: ['08:00', '20:00'] });
  });

  it.each([
    ['timing.times', { timing: { times: [null] } }],
    ['timing.times', { timing: { times: ['08:00', '08:00'] } }],
    ['timing.weekdays', { timing: { kind: 'weekdays' } }],
    ['timing.intervalDays', { timing: { kind: 'interval', intervalDays: '' } }],
    ['timing.intervalDays', { timing: { kind: 'interval', intervalDays: '1,5' } }],
    ['timing.intervalDays', { timing: { kind: 'interval', intervalDays: '366' } }],
    ['period.stopDate', { period: { active: false, stopDate: '2025-12-31' } }],
    ['period.stopDate', { period: { active: false, stopDate: '2999-01-01' } }],
    ['period.stopDate', { period: { startDate: null, stopDate: '2020-01-01' } }],
    ['period.startDate', { period: { active: false, startDate: '2999-01-01' } }],
  ])('reports an error on %s for %j', (expectedPath, overrides) => {
    const { issues } = parseForm(overrides);

    expect(issues.map(({ path }) => path)).toEqual([expectedPath]);
  });

  it('asks for a schedule when the medication has only schedule text', () => {
    const { issues } = parseForm({}, buildMedication({ revisions: [] }));

    expect(issues).toMatchObject([{ path: 'timing.kind', message: 'Choose a schedule' }]);
  });
});
