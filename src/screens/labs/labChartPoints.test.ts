import { buildLabSeries } from '../../../domain/labs/labSeries.ts';
import { buildLabResult } from '../../../domain/labs/testing/buildLabResult.ts';
import { DEFAULT_PROFILE_UNITS } from '../../../domain/profiles/profile.ts';
import { toLinePoints } from './labChartPoints';

function buildPoints(values, sickDates = []) {
  const results = values.map((value, index) =>
    buildLabResult({ value, takenAt: `2026-03-0${index + 1}` }),
  );
  const [series] = buildLabSeries(results, { condition: 'PKU', units: DEFAULT_PROFILE_UNITS });
  return toLinePoints(series, new Set(sickDates));
}

describe('toLinePoints', () => {
  it('labels only the highest of several high results', () => {
    expect(buildPoints([400, 900, 240]).map(({ label }) => label)).toEqual([
      undefined,
      '900 · High',
      undefined,
    ]);
  });

  it('says that a sample was taken on a sick day', () => {
    const points = buildPoints([240, 900], ['2026-03-02']);

    expect(points.map(({ detail }) => detail.includes('sick day'))).toEqual([false, true]);
  });
});
