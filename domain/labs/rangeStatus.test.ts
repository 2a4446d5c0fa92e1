import { calculateShareInRange, getRangeStatus } from './rangeStatus.ts';
import { buildLabResult } from './testing/buildLabResult.ts';

describe('getRangeStatus', () => {
  it.each([
    [null, 900, 120, 360, 'high'],
    [null, 119.9, 120, 360, 'low'],
    [null, 120, 120, 360, 'inRange'],
    [null, 360, 120, 360, 'inRange'],
    [null, 0, null, 360, 'inRange'],
    [null, 361, null, 360, 'high'],
    [null, 9000, 120, null, 'inRange'],
    [null, 100, 120, null, 'low'],
    [null, 100, null, null, 'noRange'],
    ['<', 0.5, null, 0.5, 'inRange'],
    ['<', 0.5, 0, 1, 'inRange'],
    ['<', 2, null, 1, 'undetermined'],
    ['<', 120, 120, 360, 'low'],
    ['<', 200, 120, 360, 'undetermined'],
    ['>', 360, 120, 360, 'high'],
    ['>', 200, 120, 360, 'undetermined'],
    ['>', 120, 120, null, 'inRange'],
    ['>', 100, 120, null, 'undetermined'],
  ] as const)(
    'with comparator %s, value %d and range %s to %s returns %s',
    (comparator, value, rangeLow, rangeHigh, expectedStatus) => {
      expect(getRangeStatus({ comparator, value, rangeLow, rangeHigh })).toBe(expectedStatus);
    },
  );
});

describe('calculateShareInRange', () => {
  it('counts only results whose status is known', () => {
    const results = [
      buildLabResult({ value: 240 }),
      buildLabResult({ value: 900 }),
      buildLabResult({ value: 200, comparator: '<' }),
      buildLabResult({ rangeLow: null, rangeHigh: null }),
    ];

    expect(calculateShareInRange(results)).toEqual({ inRangeCount: 1, assessedCount: 2 });
  });
});
