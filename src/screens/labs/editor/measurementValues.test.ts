import { buildLabResult } from '../../../../domain/labs/testing/buildLabResult.ts';
import { changeUnit, createMeasurementValues, toMeasurementValues } from './measurementValues';

describe('createMeasurementValues', () => {
  const history = {
    displayUnit: 'µmol/L',
    results: [
      buildLabResult(),
      buildLabResult({ analyte: 'Phe', unit: 'mg/dl', rangeLow: 2, rangeHigh: 6 }),
    ],
  };

  it("remembers the unit and range of the analyte's last result, but not its value", () => {
    expect(createMeasurementValues('phenylalanine', 'plasma', history)).toMatchObject({
      value: '',
      unit: 'mg/dL',
      rangeLow: '2',
      rangeHigh: '6',
    });
  });

  it('prefills no range for an analyte without results', () => {
    expect(createMeasurementValues('tyrosine', null, history)).toMatchObject({
      unit: 'µmol/L',
      rangeLow: '',
      rangeHigh: '',
    });
  });

  it('does not give a urine sample the unit and range of a blood result', () => {
    expect(createMeasurementValues('phenylalanine', 'urine', history)).toMatchObject({
      unit: '',
      rangeLow: '',
      rangeHigh: '',
    });
  });
});

describe('changeUnit', () => {
  const measurement = toMeasurementValues(buildLabResult());

  it('converts the range', () => {
    expect(changeUnit(measurement, 'mg/dL', null)).toMatchObject({
      unit: 'mg/dL',
      rangeLow: '1.98',
      rangeHigh: '5.95',
    });
  });

  it('leaves the value as typed', () => {
    expect(changeUnit(measurement, 'mg/dL', null).value).toBe('240');
  });

  it.each([
    ['units', null],
    ['mg/dL', 'urine'],
  ] as const)('clears the range for unit %s and specimen %s', (unit, specimen) => {
    expect(changeUnit(measurement, unit, specimen)).toMatchObject({ rangeLow: '', rangeHigh: '' });
  });

  it.each(['mg/dL', 'units'])('restores the exact range on a change to %s and back', (unit) => {
    expect(changeUnit(changeUnit(measurement, unit, null), 'µmol/L', null)).toEqual(measurement);
  });

  it('converts a range that was edited after the last change', () => {
    const editedMeasurement = { ...changeUnit(measurement, 'mg/dL', null), rangeHigh: '6' };

    expect(changeUnit(editedMeasurement, 'µmol/L', null).rangeHigh).toBe('363.2');
  });
});
