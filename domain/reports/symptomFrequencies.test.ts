import { listSymptomFrequencies } from './symptomFrequencies.ts';

function buildEntry(localDate: string, code: string, severity: number) {
  const at = `${localDate}T12:00:00.000Z`;
  return { at, localDate, mood: null, symptoms: [{ code, severity }], note: '' };
}

it('counts a day once, with its worst severity', () => {
  const entries = [buildEntry('2026-03-01', 'fever', 3), buildEntry('2026-03-01', 'fever', 1)];

  expect(listSymptomFrequencies(entries)).toEqual([
    { code: 'fever', dates: ['2026-03-01'], maxSeverity: 3 },
  ]);
});

it('merges the spellings of one symptom', () => {
  const entries = [
    buildEntry('2026-03-01', 'brainFog', 1),
    buildEntry('2026-03-02', 'Brain fog', 1),
  ];

  expect(listSymptomFrequencies(entries)).toMatchObject([{ dates: ['2026-03-01', '2026-03-02'] }]);
});

it('lists the most frequent symptom first', () => {
  const frequencies = listSymptomFrequencies([
    buildEntry('2026-03-01', 'fever', 1),
    buildEntry('2026-03-01', 'headache', 1),
    buildEntry('2026-03-02', 'headache', 1),
  ]);

  expect(frequencies.map(({ code }) => code)).toEqual(['headache', 'fever']);
});
