import { createDateAxis, createValueAxis } from './chartAxes';

describe('createValueAxis', () => {
  it('extends to round bounds that hold every value', () => {
    const axis = createValueAxis([0, 264, 342]);

    expect(axis.ticks.map(({ value }) => value)).toEqual([0, 100, 200, 300, 400]);
  });

  it.each([0, 25])('has a non-empty domain when every value is %d', (value) => {
    const [start, end] = createValueAxis([value, value]).domain;

    expect(start).toBeLessThan(end);
  });

  it('gives distinct labels to ticks below 0.1', () => {
    const labels = createValueAxis([0, 0.03]).ticks.map(({ label }) => label);

    expect(new Set(labels).size).toBe(labels.length);
  });
});

describe('createDateAxis', () => {
  it('has ticks on the first, middle and last day', () => {
    const axis = createDateAxis({ from: '2026-03-01', to: '2026-03-30' });

    expect(axis.ticks.map(({ value }) => value)).toEqual([0, 14, 29]);
  });

  it('has one tick for a one-day range', () => {
    expect(createDateAxis({ from: '2026-03-01', to: '2026-03-01' }).ticks).toHaveLength(1);
  });
});
