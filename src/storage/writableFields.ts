import type { ProfileFields } from '../../domain/profiles/profile.ts';
import type { RecordMetadata } from '../../domain/records/collections.ts';
import type { components } from '../api/schema';
import type { StoredCollection } from './recordTypes';

type ProfileMetadataKey = Exclude<keyof components['schemas']['Profile'], keyof ProfileFields>;

const RECORD_METADATA_KEYS: Record<keyof RecordMetadata | 'syncState', true> = {
  id: true,
  profileId: true,
  version: true,
  authorUserId: true,
  updatedByUserId: true,
  createdAt: true,
  updatedAt: true,
  syncState: true,
};

const PROFILE_METADATA_KEYS: Record<ProfileMetadataKey, true> = {
  ...RECORD_METADATA_KEYS,
  fieldsVersion: true,
  deletedAt: true,
  role: true,
  ownerUserId: true,
  researchOptIn: true,
  researchOptInAt: true,
  researchConsentedByUserId: true,
  // Derived from the limit sets. Sending a stale copy back would start a limit set.
  limits: true,
};

/** Returns the fields of a record or profile that a `PUT` writes. */
export function omitMetadata(collection: StoredCollection, record: object): object {
  const omittedKeys = collection === 'profiles' ? PROFILE_METADATA_KEYS : RECORD_METADATA_KEYS;
  return Object.fromEntries(Object.entries(record).filter(([key]) => !(key in omittedKeys)));
}
