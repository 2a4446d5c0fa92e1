import { findListedMedicationName, suggestMedicationNames } from './medicationSuggestions.ts';

describe('suggestMedicationNames', () => {
  it("offers the condition's names for empty text", () => {
    expect(suggestMedicationNames('TYR', '', [])).toEqual(['Nitisinone']);
  });

  it('matches part of a name in any letter case', () => {
    expect(suggestMedicationNames('UCD', ' BENZ', [])).toEqual(['Sodium benzoate']);
  });

  it('omits a name that is fully typed', () => {
    expect(suggestMedicationNames('PKU', 'sapropterin', [])).toEqual([]);
  });

  it('omits a name that the profile already has', () => {
    expect(suggestMedicationNames('MSUD', 'ine', ['valine'])).toEqual(['Isoleucine', 'Thiamine']);
  });
});

describe('findListedMedicationName', () => {
  it.each([
    ['vitamin b-12', 'Vitamin B12'],
    ["Maya's vitamins", null],
  ])('resolves %s to %s', (text, expected) => {
    expect(findListedMedicationName(text)).toBe(expected);
  });
});
