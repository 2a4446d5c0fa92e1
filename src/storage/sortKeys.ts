import type { CollectionFields, CollectionName } from '../../domain/records/collections.ts';
import type { StoredCollection } from './recordTypes';

type SortFields = { [Name in CollectionName]: { date?: FieldName<Name>; time?: FieldName<Name> } };
type FieldName<Name extends CollectionName> = keyof CollectionFields[Name];

const SORT_FIELDS: Partial<Record<StoredCollection, { date?: string; time?: string }>> = {
  'limit-sets': { date: 'effectiveFrom' },
  'food-entries': { date: 'localDate', time: 'loggedAt' },
  'day-statuses': { date: 'localDate' },
  'mood-symptom-entries': { date: 'localDate', time: 'at' },
  'dose-entries': { date: 'localDate', time: 'at' },
  'lab-results': { date: 'takenAt' },
  diagnoses: { date: 'diagnosedAt' },
  'daily-activities': { date: 'date' },
} satisfies Partial<SortFields>;

/** The values of the indexed columns. A missing date or time is the empty string. */
type SortKey = { date: string; time: string };

function readSortField(fields: object | null, fieldName: string | undefined): string {
  return (fields && fieldName && Reflect.get(fields, fieldName)) ?? '';
}

export function getSortKey(collection: StoredCollection, fields: object | null): SortKey {
  const { date, time } = SORT_FIELDS[collection] ?? {};
  return { date: readSortField(fields, date), time: readSortField(fields, time) };
}
