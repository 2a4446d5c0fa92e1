import type { Condition } from '../profiles/conditions.ts';
import { toComparisonKey } from '../text/toComparisonKey.ts';

/** Maps each code to its English name. Stored entries hold the codes, so they never change. */
export const SYMPTOM_NAMES = {
  anxiety: 'Anxiety',
  brainFog: 'Brain fog',
  breathlessness: 'Breathlessness',
  chestPain: 'Chest pain',
  confusion: 'Confusion',
  eczema: 'Eczema',
  eyePain: 'Eye pain',
  fastBreathing: 'Fast breathing',
  fever: 'Fever',
  headache: 'Headache',
  irritability: 'Irritability',
  jaundice: 'Jaundice',
  legPainOrSwelling: 'Leg pain or swelling',
  lightSensitivity: 'Light sensitivity',
  lowMood: 'Low mood',
  lowMuscleTone: 'Low muscle tone',
  poorBalance: 'Poor balance',
  poorFeeding: 'Poor feeding',
  seizure: 'Seizure',
  skinChanges: 'Skin changes',
  stomachPain: 'Stomach pain',
  sweetOdor: 'Sweet odor',
  tingling: 'Tingling',
  tiredness: 'Tiredness',
  tremor: 'Tremor',
  unusualSleepiness: 'Unusual sleepiness',
  visionChange: 'Vision change',
  vomiting: 'Vomiting',
};

type SymptomCode = keyof typeof SYMPTOM_NAMES;

export const SYMPTOM_CODES = Object.keys(SYMPTOM_NAMES) as SymptomCode[];

export const CONDITION_SYMPTOMS: Record<Condition, readonly SymptomCode[]> = {
  PKU: [
    'headache',
    'brainFog',
    'irritability',
    'anxiety',
    'lowMood',
    'tiredness',
    'tremor',
    'eczema',
  ],
  MSUD: [
    'vomiting',
    'unusualSleepiness',
    'poorBalance',
    'confusion',
    'poorFeeding',
    'seizure',
    'sweetOdor',
  ],
  HCU: ['visionChange', 'headache', 'legPainOrSwelling', 'chestPain', 'breathlessness'],
  TYR: ['eyePain', 'lightSensitivity', 'skinChanges', 'stomachPain', 'tingling', 'jaundice'],
  OA: [
    'vomiting',
    'poorFeeding',
    'unusualSleepiness',
    'fever',
    'lowMuscleTone',
    'fastBreathing',
    'seizure',
  ],
  UCD: [
    'vomiting',
    'unusualSleepiness',
    'confusion',
    'irritability',
    'poorFeeding',
    'headache',
    'fastBreathing',
    'seizure',
  ],
};

const CODES_BY_KEY = new Map(SYMPTOM_CODES.map((code) => [toComparisonKey(code), code]));

/** Resolves a code or English name in any letter case. Returns null for the family's own text. */
export function findSymptomCode(symptom: string): SymptomCode | null {
  return CODES_BY_KEY.get(toComparisonKey(symptom)) ?? null;
}

/** Returns a key that is equal for all spellings of one symptom, listed or not. */
export function getSymptomKey(symptom: string): string {
  return findSymptomCode(symptom) ?? toComparisonKey(symptom);
}

/** Returns the English name of a listed symptom, and any other symptom as typed. */
export function getSymptomName(symptom: string): string {
  const code = findSymptomCode(symptom);
  return code ? SYMPTOM_NAMES[code] : symptom.trim();
}

/** Returns the condition's symptoms, then each other symptom of `usedSymptoms` once. */
export function listOfferedSymptoms(
  condition: Condition,
  usedSymptoms: readonly { code: string }[],
): string[] {
  const codes = [
    ...CONDITION_SYMPTOMS[condition],
    ...usedSymptoms.map(({ code }) => findSymptomCode(code) ?? code),
  ];
  return [...new Map(codes.map((code) => [getSymptomKey(code), code])).values()];
}
