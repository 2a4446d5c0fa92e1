import { describeCorrelation } from './describeCorrelation';

const MOOD_AND_SLEEP = { labSeries: undefined, factor: 'sleepMinutes' } as const;
const LAB_SERIES = {
  key: 'phe',
  analyte: 'phenylalanine',
  unit: 'µmol/L',
  isUrine: false,
  points: [],
};

describe('describeCorrelation', () => {
  it('words a positive association with mood', () => {
    expect(describeCorrelation({ status: 'associated', r: 0.581 }, 24, MOOD_AND_SLEEP)).toEqual({
      headline: 'Longer sleep is associated with better mood',
      detail: expect.stringMatching(/^r = 0[.,]58 across 24 days$/),
    });
  });

  it('words a negative association with a lab value', () => {
    const { headline } = describeCorrelation({ status: 'associated', r: -0.7 }, 14, {
      labSeries: LAB_SERIES,
      factor: 'steps',
    });

    expect(headline).toBe('More steps are associated with lower Phenylalanine results');
  });

  it('gives no coefficient for a constant series', () => {
    expect(
      describeCorrelation({ status: 'noClearAssociation', r: null }, 20, MOOD_AND_SLEEP),
    ).toEqual({
      headline: 'There is no clear association',
      detail: 'One of them never changed across 20 days',
    });
  });
});
