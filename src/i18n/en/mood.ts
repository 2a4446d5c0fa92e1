import { MOOD_NAMES, SEVERITY_NAMES } from '../../../domain/wellbeing/scales.ts';
import { SYMPTOM_NAMES } from '../../../domain/wellbeing/symptoms.ts';

const levels: Record<`${number}`, string> = MOOD_NAMES;
const severities: Record<`${number}`, string> = SEVERITY_NAMES;

export const mood = {
  levels,
  severities,
  symptomNames: SYMPTOM_NAMES,
  title: 'Mood & symptoms',
  question: 'How is %{name} feeling?',
  ownQuestion: 'How are you feeling?',
  label: 'Mood',
  symptoms: 'Symptoms',
  symptomWithSeverity: '%{symptom} (%{severity})',
  moreSymptoms: 'More…',
  moreSymptomsLabel: 'More symptoms',
  searchSymptoms: 'Search or type your own',
  severityOf: '%{symptom} severity',
  tooManySymptoms: 'Choose up to %{count} symptoms in one entry',
  characterCount: '%{length} / %{maxLength}',
  contentRequired: 'Choose a mood or a symptom, or write a note',
  emergencyOffer: {
    title: 'Open the emergency card?',
    message: 'Your entry is saved. The card is where the clinic’s plan and phone numbers are kept.',
    confirm: 'Open card',
    cancel: 'Not now',
  },
  deletion: { label: 'Delete entry', title: 'Delete this entry?', done: 'Entry deleted' },
};
