import { formatMetricValue } from './trendMetrics';

describe('formatMetricValue', () => {
  it.each([
    [425, '7 h 05 min'],
    [539.7, '9 h 00 min'],
  ])('formats %d minutes of sleep as "%s"', (minutes, expectedText) => {
    expect(formatMetricValue('sleepMinutes', minutes)).toBe(expectedText);
  });
});
