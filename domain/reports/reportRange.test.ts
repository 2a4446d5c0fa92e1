import { listDates } from '../dates/localDate.ts';
import { findReportRangeIssue, getPresetRange } from './reportRange.ts';

it('counts today as one of the 30 days', () => {
  const range = getPresetRange('month', '2026-03-10');

  expect([range.to, listDates(range).length]).toEqual(['2026-03-10', 30]);
});

it.each([
  ['2026-03-10', '2026-03-10', null],
  ['2026-03-11', '2026-03-10', 'reversed'],
  ['2024-01-10', '2026-01-10', null],
  ['2024-01-09', '2026-01-10', 'tooLong'],
])('finds in the range from %s to %s the issue %s', (from, to, expectedIssue) => {
  expect(findReportRangeIssue({ from, to })).toBe(expectedIssue);
});
