import { getLatestCurrentDate, isFutureInstant } from './futureDates.ts';

const now = new Date('2027-01-10T10:00:00Z');

it('takes the date in UTC+14 as the latest current date', () => {
  expect(getLatestCurrentDate(now)).toBe('2027-01-11');
});

it('tolerates a clock that is 10 minutes ahead', () => {
  expect(isFutureInstant('2027-01-10T10:10:00Z', now)).toBe(false);
});

it('treats an instant past the tolerance as future', () => {
  expect(isFutureInstant('2027-01-10T10:10:01Z', now)).toBe(true);
});
