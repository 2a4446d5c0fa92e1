import { parseFormValues } from '../../../components/forms/testing/parseFormValues';
import { labFormSchema, type LabFormValues, type MeasurementValues } from './labForm';

const MEASUREMENT = {
  analyte: 'phenylalanine',
  value: '240',
  unit: 'µmol/L',
  rangeLow: '',
  rangeHigh: '',
  originalRange: null,
};

function parseForm(
  measurements: Partial<MeasurementValues>[],
  sample: Partial<LabFormValues> = {},
) {
  return parseFormValues(labFormSchema, {
    takenAt: '2020-03-10',
    specimen: 'plasma',
    note: '',
    measurements: measurements.map((overrides) => ({ ...MEASUREMENT, ...overrides })),
    ...sample,
  });
}

describe('labFormSchema', () => {
  it.each([
    ['1,51', null, 1.51],
    ['0', null, 0],
    ['<0.5', '<', 0.5],
    [' > 1200 ', '>', 1200],
  ])('reads the value "%s"', (text, comparator, value) => {
    expect(parseForm([{ value: text }]).data).toMatchObject([{ comparator, value }]);
  });

  it('reads empty bounds as null', () => {
    expect(parseForm([{}]).data).toMatchObject([{ rangeLow: null, rangeHigh: null }]);
  });

  it('gives the specimen to every analyte except a body measurement', () => {
    const { data } = parseForm([{}, { analyte: 'weight', unit: 'kg' }]);

    expect(data?.map(({ specimen }) => specimen)).toEqual(['plasma', null]);
  });

  it.each([
    ['value', { value: '' }, /Enter the result/],
    ['value', { value: '<' }, /Enter the result/],
    ['value', { value: '1,200' }, /could mean/],
    ['value', { value: '-4' }, /Enter a number/],
    ['value', { value: '2000000' }, /up to/],
    ['unit', { unit: '' }, /Choose a unit/],
    ['rangeHigh', { rangeLow: '360', rangeHigh: '120' }, /can’t be below/],
  ])('reports an error on %s for %j', (field, overrides, expectedMessage) => {
    expect(parseForm([overrides]).issues).toMatchObject([
      { path: `measurements.0.${field}`, message: expect.stringMatching(expectedMessage) },
    ]);
  });

  it.each([null, '2999-01-01'])('refuses the sample date %s', (takenAt) => {
    expect(parseForm([{}], { takenAt }).issues).toMatchObject([{ path: 'takenAt' }]);
  });
});
