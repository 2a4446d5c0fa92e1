import type { CollectionFields, CollectionName } from './collections.ts';

/** The UUIDv5 namespace of record ids that derive from a natural key. Stored ids depend on it. */
export const RECORD_ID_NAMESPACE = '6f1d3c0e-8a57-4b8e-9a0c-52b7d41e7c93';

const NATURAL_KEY_READERS: {
  [Name in CollectionName]?: (fields: CollectionFields[Name]) => string;
} = {
  'limit-sets': (limitSet) => limitSet.effectiveFrom,
  'day-statuses': (dayStatus) => dayStatus.localDate,
  'food-preferences': (preference) => preference.foodId,
  'daily-activities': (activity) => `${activity.date}/${activity.source}`,
  'emergency-cards': () => 'card',
};

/**
 * Returns the name whose UUIDv5 is the record's id, so that two phones write the same record.
 * Returns null for a collection whose ids are random.
 */
export function getNaturalKey<Name extends CollectionName>(
  collection: Name,
  fields: CollectionFields[Name],
): string | null {
  const readNaturalKey = NATURAL_KEY_READERS[collection];
  return readNaturalKey ? `${collection}/${readNaturalKey(fields)}` : null;
}
