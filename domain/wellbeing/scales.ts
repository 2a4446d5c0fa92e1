export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export const SEVERITY_LEVELS = [1, 2, 3] as const;

export const MOOD_NAMES: Record<number, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const SEVERITY_NAMES: Record<number, string> = { 1: 'Mild', 2: 'Moderate', 3: 'Severe' };

const SEVERE_LEVEL = 3;

export function hasSevereSymptom(symptoms: readonly { severity: number }[]): boolean {
  return symptoms.some(({ severity }) => severity === SEVERE_LEVEL);
}
