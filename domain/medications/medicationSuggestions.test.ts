import { suggestMedicationNames } from './medicationSuggestions.ts';

describe('suggestMedicationNames', () => {
  it("offers the condition's names for empty text", () => {
    expect(suggestMedicationNames('TYR', '')).toEqual(['Nitisinone']);
  });

  it('matches part of a name in any letter case', () => {
    expect(suggestMedicationNames('UCD', ' BENZ')).toEqual(['Sodium benzoate']);
  });

  it('omits a name that is fully typed', () => {
    expect(suggestMedicationNames('PKU', 'sapropterin')).toEqual([]);
  });
});
