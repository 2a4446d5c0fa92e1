import { addDays, countDaysBetween, getIsoWeekday, listDates } from './localDate.ts';

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-29')).toBe(16);
});

it('lists both bounds of a range', () => {
  expect(listDates({ from: '2026-12-31', to: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
});

it('numbers Sunday as weekday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});
