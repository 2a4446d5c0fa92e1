import type { Symptom } from '../../domain/wellbeing/moodSymptomEntry.ts';
import { findSymptomCode } from '../../domain/wellbeing/symptoms.ts';
import { translate } from './translate';

export function formatMood(mood: number): string {
  return translate(`mood.levels.${mood}`);
}

export function formatSeverity(severity: number): string {
  return translate(`mood.severities.${severity}`);
}

export function formatSymptomName(symptom: string): string {
  const code = findSymptomCode(symptom);
  return code ? translate(`mood.symptomNames.${code}`) : symptom;
}

/** Returns "Headache (moderate), Tiredness (mild)". */
export function formatSymptoms(symptoms: readonly Symptom[]): string {
  return symptoms
    .map(({ code, severity }) =>
      translate('mood.symptomWithSeverity', {
        symptom: formatSymptomName(code),
        severity: formatSeverity(severity).toLowerCase(),
      }),
    )
    .join(', ');
}
