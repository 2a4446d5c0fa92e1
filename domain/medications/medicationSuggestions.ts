import type { Condition } from '../profiles/conditions.ts';
import { toComparisonKey } from '../text/toComparisonKey.ts';

const MEDICATION_NAMES: Record<Condition, readonly string[]> = {
  PKU: ['Sapropterin', 'Pegvaliase', 'Sepiapterin', 'Tyrosine'],
  MSUD: ['Isoleucine', 'Valine', 'Thiamine', 'Ondansetron'],
  HCU: ['Betaine', 'Pyridoxine', 'Folate', 'Vitamin B12'],
  TYR: ['Nitisinone'],
  OA: ['Levocarnitine', 'Hydroxocobalamin', 'Carglumic acid', 'Glycine'],
  UCD: [
    'Sodium phenylbutyrate',
    'Glycerol phenylbutyrate',
    'Sodium benzoate',
    'Citrulline',
    'Arginine',
  ],
};

/** Returns the condition's names that contain `typedText`, except those typed or already added. */
export function suggestMedicationNames(
  condition: Condition,
  typedText: string,
  addedNames: readonly string[],
): string[] {
  const typedKey = toComparisonKey(typedText);
  const excludedKeys = [typedKey, ...addedNames.map(toComparisonKey)];
  return MEDICATION_NAMES[condition].filter((name) => {
    const key = toComparisonKey(name);
    return key.includes(typedKey) && !excludedKeys.includes(key);
  });
}

/** Returns the listed name that `text` spells, or null for any other text. */
export function findListedMedicationName(text: string): string | null {
  const key = toComparisonKey(text);
  return (
    Object.values(MEDICATION_NAMES)
      .flat()
      .find((name) => toComparisonKey(name) === key) ?? null
  );
}
