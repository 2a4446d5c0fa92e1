import { createMetricAxis, formatMetricValue } from './trendMetrics';

describe('formatMetricValue', () => {
  it.each([
    [425, '7 h 05 min'],
    [539.7, '9 h 00 min'],
  ])('formats %d minutes of sleep as "%s"', (minutes, expectedText) => {
    expect(formatMetricValue('sleepMinutes', minutes)).toBe(expectedText);
  });
});

describe('createMetricAxis', () => {
  it('has whole-number ticks around a single heart rate', () => {
    const { ticks } = createMetricAxis('restingHr', [79]);

    expect(ticks.map(({ value }) => value).filter((value) => !Number.isInteger(value))).toEqual([]);
  });
});
