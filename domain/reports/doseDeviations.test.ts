import { buildDoseEntry, buildMedication } from '../medications/testing/medicationFactories.ts';
import { listDoseDeviations } from './doseDeviations.ts';

it('groups the doses that were given in another amount', () => {
  const entries = ['2026-01-10', '2026-01-11'].map((localDate) =>
    buildDoseEntry({ localDate, dose: '200 mg' }),
  );

  expect(listDoseDeviations(buildMedication(), entries)).toEqual([
    { dose: '200 mg', note: '', dates: ['2026-01-10', '2026-01-11'] },
  ]);
});

it.each([
  ['in the prescribed amount', {}],
  ['that was skipped', { dose: '200 mg', status: 'skipped' }],
  ['of another medication', { dose: '200 mg', medicationId: 'betaine' }],
])('omits a dose %s', (_, overrides) => {
  expect(listDoseDeviations(buildMedication(), [buildDoseEntry(overrides)])).toEqual([]);
});
