import type { NavigationRequest } from '../../state/navigationRequestStore';
import type { UnsentItem } from '../../storage/unsentItems';

/** Returns null for a deletion, and for a collection whose records have no editor. */
export function getEditorRoute(item: UnsentItem): NavigationRequest | null {
  const { collection, id, operation, profileId, fields } = item;
  if (operation === 'delete') return null;
  switch (collection) {
    case 'profiles':
      return { profileId, name: 'ProfileEditor', params: undefined };
    case 'limit-sets':
      return {
        profileId,
        name: 'LimitsAndUnits',
        params: fields ? { effectiveFrom: fields.effectiveFrom } : undefined,
      };
    case 'emergency-cards':
      return { profileId, name: 'EmergencyCardEditor', params: undefined };
    case 'food-entries':
      return { profileId, name: 'EntryEditor', params: { entryId: id } };
    case 'custom-foods':
      return { profileId, name: 'CustomFoodEditor', params: { foodId: id } };
    case 'custom-recipes':
      return { profileId, name: 'RecipeEditor', params: { recipeId: id } };
    case 'mood-symptom-entries':
      return { profileId, name: 'MoodEditor', params: { entryId: id } };
    case 'medications':
      return { profileId, name: 'MedicationEditor', params: { medicationId: id } };
    case 'dose-entries':
      return { profileId, name: 'DoseEditor', params: { doseEntryId: id } };
    case 'lab-results':
      return { profileId, name: 'LabEditor', params: { labResultId: id } };
    case 'diagnoses':
      return { profileId, name: 'DiagnosisEditor', params: { diagnosisId: id } };
    default:
      return null;
  }
}
