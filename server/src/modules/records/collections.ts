import type { z } from 'zod';
import type { CollectionFields, CollectionName } from '../../../../domain/records/collections.ts';
import { customFoodSchema } from './schemas/customFood.ts';
import { customRecipeSchema } from './schemas/customRecipe.ts';
import { dailyActivitySchema } from './schemas/dailyActivity.ts';
import { dayStatusSchema } from './schemas/dayStatus.ts';
import { deviceLinkSchema } from './schemas/deviceLink.ts';
import { diagnosisSchema } from './schemas/diagnosis.ts';
import { doseEntrySchema } from './schemas/doseEntry.ts';
import { emergencyCardSchema } from './schemas/emergencyCard.ts';
import { foodEntrySchema } from './schemas/foodEntry.ts';
import { foodPreferenceSchema } from './schemas/foodPreference.ts';
import { labResultSchema } from './schemas/labResult.ts';
import { limitSetSchema } from './schemas/limitSet.ts';
import { medicationSchema } from './schemas/medication.ts';
import { moodSymptomEntrySchema } from './schemas/moodSymptomEntry.ts';

type Collection<Fields> = {
  /** Names the record's schema in openapi.json. */
  typeName: string;
  schema: z.ZodType<Fields> & { shape: z.ZodRawShape };
  /** The field that holds the record's calendar day, if it has one. */
  dateField?: keyof Fields & string;
  /** The fields whose columns are `timestamptz`. */
  instantFields?: (keyof Fields & string)[];
};

/** A collection's table has its name in snake case, and one column per field of its schema. */
export const COLLECTIONS: { [Name in CollectionName]: Collection<CollectionFields[Name]> } = {
  'limit-sets': { typeName: 'LimitSet', schema: limitSetSchema, dateField: 'effectiveFrom' },
  'food-entries': {
    typeName: 'FoodEntry',
    schema: foodEntrySchema,
    dateField: 'localDate',
    instantFields: ['loggedAt'],
  },
  'custom-foods': { typeName: 'CustomFood', schema: customFoodSchema },
  'custom-recipes': { typeName: 'CustomRecipe', schema: customRecipeSchema },
  'food-preferences': { typeName: 'FoodPreference', schema: foodPreferenceSchema },
  'day-statuses': { typeName: 'DayStatus', schema: dayStatusSchema, dateField: 'localDate' },
  'emergency-cards': { typeName: 'EmergencyCard', schema: emergencyCardSchema },
  'mood-symptom-entries': {
    typeName: 'MoodSymptomEntry',
    schema: moodSymptomEntrySchema,
    dateField: 'localDate',
    instantFields: ['at'],
  },
  medications: { typeName: 'Medication', schema: medicationSchema },
  'dose-entries': {
    typeName: 'DoseEntry',
    schema: doseEntrySchema,
    dateField: 'localDate',
    instantFields: ['at'],
  },
  'lab-results': { typeName: 'LabResult', schema: labResultSchema, dateField: 'takenAt' },
  diagnoses: { typeName: 'Diagnosis', schema: diagnosisSchema },
  'device-links': {
    typeName: 'DeviceLink',
    schema: deviceLinkSchema,
    instantFields: ['lastSyncAt'],
  },
  'daily-activities': { typeName: 'DailyActivity', schema: dailyActivitySchema, dateField: 'date' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Returns a lookup of one value per collection, each created once. */
export function mapCollections<Value>(
  createValue: (collection: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((collection) => [collection, createValue(collection)]);
  return Object.fromEntries(entries);
}
