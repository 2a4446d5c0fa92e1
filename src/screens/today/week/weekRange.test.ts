import { getWeekRange } from './weekRange';

describe('getWeekRange', () => {
  it.each([
    ['2026-03-10', { from: '2026-03-04', to: '2026-03-10' }],
    ['2026-03-04', { from: '2026-03-04', to: '2026-03-10' }],
    ['2026-03-03', { from: '2026-02-25', to: '2026-03-03' }],
  ])('puts %s in %j when today is 2026-03-10', (date, expectedRange) => {
    expect(getWeekRange(date, '2026-03-10')).toEqual(expectedRange);
  });
});
