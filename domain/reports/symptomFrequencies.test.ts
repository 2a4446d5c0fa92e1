import { listSymptomFrequencies } from './symptomFrequencies.ts';

function buildEntry(localDate: string, code: string, severity: number) {
  const at = `${localDate}T12:00:00.000Z`;
  return { at, localDate, mood: null, symptoms: [{ code, severity }], note: '' };
}

it('counts each day once per symptom, in any spelling, with the most frequent first', () => {
  const frequencies = listSymptomFrequencies([
    buildEntry('2026-03-01', 'fever', 1),
    buildEntry('2026-03-01', 'brainFog', 3),
    buildEntry('2026-03-01', 'brainFog', 1),
    buildEntry('2026-03-02', 'Brain fog', 2),
  ]);

  expect(frequencies).toEqual([
    { code: 'brainFog', dates: ['2026-03-01', '2026-03-02'], maxSeverity: 3 },
    { code: 'fever', dates: ['2026-03-01'], maxSeverity: 1 },
  ]);
});
