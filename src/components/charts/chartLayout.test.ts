import { createDateAxis, createValueAxis } from './chartAxes';
import { createPlot, positionAxisLabels } from './chartLayout';

const X_AXIS = createDateAxis({ from: '2026-03-11', to: '2026-04-10' });
const Y_AXIS = createValueAxis([0, 15_000]);

describe('positionAxisLabels', () => {
  it.each([
    [1, 3],
    [1.5, 2],
  ])('at text scale %d keeps %d date labels on a narrow phone', (textScale, expectedCount) => {
    const plot = createPlot(254, X_AXIS, Y_AXIS, textScale);

    expect(positionAxisLabels(X_AXIS, plot)).toHaveLength(expectedCount);
  });
});
