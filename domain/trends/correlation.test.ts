import { assessCorrelation, pairByDate } from './correlation.ts';

function buildPairs(pairCount: number, getY: (x: number) => number) {
  return Array.from({ length: pairCount }, (_, x) => ({ x, y: getY(x) }));
}

describe('pairByDate', () => {
  it('keeps only the dates present in both series, including a value of 0', () => {
    const steps = [
      { date: '2026-03-01', value: 0 },
      { date: '2026-03-02', value: 8000 },
    ];
    const moods = [
      { date: '2026-03-01', value: 2 },
      { date: '2026-03-03', value: 4 },
    ];

    expect(pairByDate(steps, moods)).toEqual([{ date: '2026-03-01', x: 0, y: 2 }]);
  });
});

describe('assessCorrelation', () => {
  it('reports the number of missing pairs below 14', () => {
    expect(assessCorrelation(buildPairs(13, (x) => x))).toEqual({
      status: 'notEnoughData',
      missingPairCount: 1,
    });
  });

  it('reports an association from 14 pairs', () => {
    expect(assessCorrelation(buildPairs(14, (x) => -x))).toEqual({ status: 'associated', r: -1 });
  });

  it('reports no clear association for a constant series', () => {
    expect(assessCorrelation(buildPairs(14, () => 3))).toEqual({
      status: 'noClearAssociation',
      r: null,
    });
  });

  it('reports no clear association when p is 0.05 or more', () => {
    expect(assessCorrelation(buildPairs(14, (x) => x % 5)).status).toBe('noClearAssociation');
  });
});
