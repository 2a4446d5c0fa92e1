import { buildLabSeries } from '../labs/labSeries.ts';
import { buildLabResult } from '../labs/testing/buildLabResult.ts';
import { DEFAULT_PROFILE_UNITS } from '../profiles/profile.ts';
import {
  calculateDailyAverage,
  calculateWeeklyAverages,
  calculateMean,
  getDailyLabValues,
  getDailyMoods,
} from './dailyValues.ts';

describe('calculateMean', () => {
  it('returns null for an empty list', () => {
    expect(calculateMean([])).toBeNull();
  });
});

describe('getDailyMoods', () => {
  it('averages the moods of one day', () => {
    const entries = [2, 5, null].map((mood) => ({ localDate: '2026-03-01', mood }));

    expect(getDailyMoods(entries)).toEqual([{ date: '2026-03-01', value: 3.5 }]);
  });

  it('omits a day whose entries have no mood', () => {
    expect(getDailyMoods([{ localDate: '2026-03-01', mood: null }])).toEqual([]);
  });
});

describe('getDailyLabValues', () => {
  it('omits results that have a comparator', () => {
    const results = [
      buildLabResult({ takenAt: '2026-03-01', value: 240 }),
      buildLabResult({ takenAt: '2026-03-02', value: 30, comparator: '<' }),
    ];
    const [series] = buildLabSeries(results, { condition: 'PKU', units: DEFAULT_PROFILE_UNITS });

    expect(getDailyLabValues(series)).toEqual([{ date: '2026-03-01', value: 240 }]);
  });
});

describe('calculateDailyAverage', () => {
  const values = [
    { date: '2026-03-01', value: 8000 },
    { date: '2026-03-02', value: 500 },
    { date: '2026-03-04', value: 6000 },
    { date: '2026-03-05', value: 100 },
  ];

  it('leaves out today, sick days and days without a value', () => {
    expect(calculateDailyAverage(values, '2026-03-05', new Set(['2026-03-02']))).toEqual({
      mean: 7000,
      dayCount: 2,
    });
  });

  it('returns null when only today has a value', () => {
    expect(calculateDailyAverage(values.slice(-1), '2026-03-05', new Set())).toBeNull();
  });
});

describe('calculateWeeklyAverages', () => {
  it('averages each week without sick days or today', () => {
    const values = [
      { date: '2026-03-08', value: 2 },
      { date: '2026-03-10', value: 100 },
      { date: '2026-03-14', value: 4 },
      { date: '2026-03-15', value: 100 },
    ];
    const range = { from: '2026-03-08', to: '2026-03-15' };

    expect(calculateWeeklyAverages(values, range, new Set(['2026-03-10']))).toEqual([
      { date: '2026-03-11', value: 3 },
    ]);
  });

  it('returns null for a week without values', () => {
    expect(
      calculateWeeklyAverages([], { from: '2026-03-08', to: '2026-03-15' }, new Set()),
    ).toEqual([{ date: '2026-03-11', value: null }]);
  });
});
