import type { Instant, LocalDate } from '../dates/dateTypes.ts';

export const MOOD_SYMPTOM_LIMITS = { noteLength: 500, symptomCount: 40, codeLength: 60 } as const;

export type Symptom = {
  /** A listed symptom's code, or the family's own text. */
  code: string;
  /** An integer from 1 (mild) to 3 (severe). */
  severity: number;
};

export type MoodSymptomEntry = {
  at: Instant;
  localDate: LocalDate;
  /** An integer from 1 (worst) to 5 (best). */
  mood: number | null;
  symptoms: Symptom[];
  note: string;
};

export function hasMoodSymptomContent(
  entry: Pick<MoodSymptomEntry, 'mood' | 'symptoms' | 'note'>,
): boolean {
  return entry.mood !== null || entry.symptoms.length > 0 || entry.note.trim() !== '';
}
