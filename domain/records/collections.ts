import type { DailyActivity } from '../activity/dailyActivity.ts';
import type { DeviceLink } from '../activity/deviceLink.ts';
import type { Instant } from '../dates/dateTypes.ts';
import type { Diagnosis } from '../diagnoses/diagnosis.ts';
import type { DayStatus } from '../diary/dayStatus.ts';
import type { FoodEntry } from '../diary/foodEntry.ts';
import type { CustomFood } from '../foods/customFood.ts';
import type { CustomRecipe } from '../foods/customRecipe.ts';
import type { FoodPreference } from '../foods/foodPreference.ts';
import type { LabResult } from '../labs/labResult.ts';
import type { DoseEntry } from '../medications/doseEntry.ts';
import type { Medication } from '../medications/medication.ts';
import type { EmergencyCard } from '../profiles/emergencyCard.ts';
import type { LimitSet } from '../profiles/limitSet.ts';
import type { MoodSymptomEntry } from '../wellbeing/moodSymptomEntry.ts';

/** Maps each synced collection, by its URL segment, to the fields that a `PUT` writes. */
export type CollectionFields = {
  'limit-sets': LimitSet;
  'food-entries': FoodEntry;
  'custom-foods': CustomFood;
  'custom-recipes': CustomRecipe;
  'food-preferences': FoodPreference;
  'day-statuses': DayStatus;
  'emergency-cards': EmergencyCard;
  'mood-symptom-entries': MoodSymptomEntry;
  medications: Medication;
  'dose-entries': DoseEntry;
  'lab-results': LabResult;
  diagnoses: Diagnosis;
  'device-links': DeviceLink;
  'daily-activities': DailyActivity;
};

export type CollectionName = keyof CollectionFields;

/** The fields that the server adds to every record. */
export type RecordMetadata = {
  id: string;
  profileId: string;
  version: number;
  /** Null after that user's account is deleted, and for records that a server job wrote. */
  authorUserId: string | null;
  updatedByUserId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
};

export type SyncedRecord<Name extends CollectionName> = CollectionFields[Name] & RecordMetadata;
