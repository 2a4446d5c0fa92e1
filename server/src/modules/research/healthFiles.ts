import {
  ACTIVITY_PROVIDERS,
  type ActivityProvider,
} from '../../../../domain/activity/deviceLink.ts';
import { findAnalyteCode } from '../../../../domain/labs/analytes.ts';
import { findLabUnit } from '../../../../domain/labs/labUnits.ts';
import { findListedMedicationName } from '../../../../domain/medications/medicationSuggestions.ts';
import { findSymptomCode } from '../../../../domain/wellbeing/symptoms.ts';
import { defineRecordFile, type ResearchFile } from './researchFile.ts';

/** Replaces any text that is not in one of the fixed lists. */
const OTHER = 'other';
/** Google's terms allow research use only after a separate approval. */
const EXCLUDED_PROVIDER: ActivityProvider = 'googleHealth';

export const HEALTH_FILES: ResearchFile[] = [
  defineRecordFile({
    name: 'moods.csv',
    collection: 'mood-symptom-entries',
    getDate: (entry) => entry.localDate,
    listItems: ({ mood }) => (mood === null ? [] : [mood]),
    columns: { mood: ['1 (worst) to 5 (best)', (mood) => mood] },
  }),
  defineRecordFile({
    name: 'symptoms.csv',
    collection: 'mood-symptom-entries',
    getDate: (entry) => entry.localDate,
    listItems: (entry) => entry.symptoms,
    columns: {
      symptom: ['A listed symptom, or other', ({ code }) => findSymptomCode(code) ?? OTHER],
      severity: ['1 (mild) to 3 (severe)', ({ severity }) => severity],
    },
  }),
  defineRecordFile({
    name: 'doses.csv',
    collection: 'dose-entries',
    getDate: (dose) => dose.localDate,
    listItems: (dose) => [dose],
    columns: {
      medication: [
        'A listed medication, or other',
        (dose) => findListedMedicationName(dose.medicationName) ?? OTHER,
      ],
      status: ['given or skipped', (dose) => dose.status],
    },
  }),
  defineRecordFile({
    name: 'lab_results.csv',
    collection: 'lab-results',
    getDate: (result) => result.takenAt,
    listItems: (result) => [result],
    columns: {
      analyte: ['A listed analyte, or other', (result) => findAnalyteCode(result.analyte) ?? OTHER],
      comparator: ['< or > when value is a bound', (result) => result.comparator],
      value: ['The result, in unit', (result) => result.value],
      unit: ['A listed unit, or other', (result) => findLabUnit(result.unit)?.symbol ?? OTHER],
      range_low: ['The lower bound of the target range, if set', (result) => result.rangeLow],
      range_high: ['The upper bound of the target range, if set', (result) => result.rangeHigh],
      specimen: ['bloodSpot, plasma, urine or other, if set', (result) => result.specimen],
    },
  }),
  defineRecordFile({
    name: 'daily_activities.csv',
    collection: 'daily-activities',
    getDate: (day) => day.date,
    listItems: (day) => (day.source === EXCLUDED_PROVIDER ? [] : [day]),
    columns: {
      source: [
        'appleHealth, healthConnect or other. Sources overlap, so do not add them',
        (day) => ACTIVITY_PROVIDERS.find((provider) => provider === day.source) ?? OTHER,
      ],
      steps: ['Steps. Empty means unknown', (day) => day.steps],
      resting_hr: ['Resting heart rate per minute. Empty means unknown', (day) => day.restingHr],
      sleep_minutes: ['Sleep that ended this day. Empty means unknown', (day) => day.sleepMinutes],
    },
  }),
];
