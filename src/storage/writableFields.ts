import type { ProfileFields } from '../../domain/profiles/profile.ts';
import type { RecordMetadata } from '../../domain/records/collections.ts';
import type { LocalProfile } from './recordTypes';

type MetadataKey = keyof RecordMetadata | Exclude<keyof LocalProfile, keyof ProfileFields>;

const METADATA_KEYS: Record<MetadataKey, true> = {
  id: true,
  profileId: true,
  version: true,
  authorUserId: true,
  updatedByUserId: true,
  createdAt: true,
  updatedAt: true,
  syncState: true,
  role: true,
  ownerUserId: true,
  researchOptIn: true,
  researchOptInAt: true,
  researchConsentedByUserId: true,
};

/** Returns the fields of a record or profile that a `PUT` writes. */
export function omitMetadata(record: object): object {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !(key in METADATA_KEYS)));
}
