import { toLocalDate, toLocalTime } from '../../../domain/dates/localDate.ts';
import { parseFormValues } from '../../components/forms/testing/parseFormValues';
import { createMoodFormValues, moodFormSchema, toMoodFormValues } from './moodForm';

const NOW = new Date('2020-03-10T12:30:15Z');

function parseForm(overrides: object) {
  return parseFormValues(moodFormSchema, { ...createMoodFormValues(NOW), ...overrides });
}

describe('createMoodFormValues', () => {
  it('defaults to now', () => {
    expect(createMoodFormValues(NOW).timing).toEqual({
      at: NOW.toISOString(),
      localDate: toLocalDate(NOW),
    });
  });

  it('uses the current time of day on a past date', () => {
    const at = new Date(createMoodFormValues(NOW, '2020-02-01').timing.at);

    expect([toLocalDate(at), toLocalTime(at)]).toEqual(['2020-02-01', toLocalTime(NOW)]);
  });
});

describe('moodFormSchema', () => {
  it.each([{ mood: 3 }, { symptoms: [{ code: 'headache', severity: 1 }] }, { note: 'Pale' }])(
    'accepts %j alone',
    (content) => {
      expect(parseForm(content).data).toMatchObject(content);
    },
  );

  it.each([
    ['mood', { note: '  ' }],
    ['note', { note: 'a'.repeat(501) }],
    ['timing', { mood: 3, timing: { at: '2999-01-01T00:00:00.000Z', localDate: '2999-01-01' } }],
  ])('reports an error on %s', (field, overrides) => {
    expect(parseForm(overrides).issues).toMatchObject([{ path: field }]);
  });

  it('keeps the date of an entry that was logged in another time zone', () => {
    const entry = {
      at: '2020-03-10T12:00:00.000Z',
      localDate: '2020-03-11',
      mood: 4,
      symptoms: [],
      note: '',
    };

    expect(parseForm(toMoodFormValues(entry)).data).toEqual(entry);
  });
});
