import { createDateAxis, createValueAxis } from './chartAxes';
import { createPlot } from './chartLayout';
import { positionDenseMarkers } from './dailyMarkers';

const X_AXIS = createDateAxis({ from: '2026-01-01', to: '2026-06-30' });
const PLOT = createPlot(320, X_AXIS, createValueAxis([0, 400]), 1);
const ESTIMATE = { shape: 'diamond', tone: 'blue' };
const INCOMPLETE = { shape: 'ring', tone: 'neutral' };

function listMarkerYs(days) {
  const dots = days.map((day) => ({ shape: 'dot', tone: 'accent', ...day }));
  return positionDenseMarkers(dots, PLOT)
    .filter(({ shape }) => shape !== 'dot')
    .map(({ y }) => y);
}

describe('positionDenseMarkers', () => {
  it('positions a marker at the date axis, whatever the value of its day', () => {
    const [y] = listMarkerYs([{ value: 290, markers: [ESTIMATE] }]);

    expect(y).toBeGreaterThan(PLOT.scaleY(50));
  });

  it('gives each kind of marker its own row', () => {
    const markerYs = listMarkerYs([
      { value: 290, markers: [ESTIMATE] },
      { value: 290, markers: [INCOMPLETE] },
    ]);

    expect(new Set(markerYs).size).toBe(2);
  });
});
