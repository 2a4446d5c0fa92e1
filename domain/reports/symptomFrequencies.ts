import type { LocalDate } from '../dates/dateTypes.ts';
import type { MoodSymptomEntry } from '../wellbeing/moodSymptomEntry.ts';
import { getSymptomKey } from '../wellbeing/symptoms.ts';

type SymptomFrequency = {
  code: string;
  /** The distinct days on which it was recorded, in the order of the entries. */
  dates: LocalDate[];
  maxSeverity: number;
};

/** Returns one element per symptom, in any spelling, with the most frequent first. */
export function listSymptomFrequencies(entries: readonly MoodSymptomEntry[]): SymptomFrequency[] {
  const frequencies = new Map<string, SymptomFrequency>();
  for (const { localDate, symptoms } of entries) {
    for (const { code, severity } of symptoms) {
      const key = getSymptomKey(code);
      const frequency = frequencies.get(key) ?? { code, dates: [], maxSeverity: severity };
      if (!frequency.dates.includes(localDate)) frequency.dates.push(localDate);
      frequency.maxSeverity = Math.max(frequency.maxSeverity, severity);
      frequencies.set(key, frequency);
    }
  }
  return [...frequencies.values()].sort(
    (first, second) => second.dates.length - first.dates.length,
  );
}
