import type { Instant, LocalDate } from '../../domain/dates/dateTypes.ts';
import type { MemberRole, ProfileFields } from '../../domain/profiles/profile.ts';
import type {
  CollectionFields,
  CollectionName,
  SyncedRecord,
} from '../../domain/records/collections.ts';

export type SyncState = 'synced' | 'pending' | 'failed';

/** The server's copy overlaid by the outbox. `version` is 0 until the server has the record. */
export type LocalRecord<Name extends CollectionName> = SyncedRecord<Name> & {
  syncState: SyncState;
};

/** A record of one of several collections, discriminated by `collection`. */
export type AnyLocalRecord<Name extends CollectionName = CollectionName> = {
  [Each in Name]: { collection: Each; date: LocalDate; record: LocalRecord<Each> };
}[Name];

/** Filters and sorts on the collection's date, then its time. Both bounds are inclusive. */
export type RecordQuery = {
  from?: LocalDate;
  to?: LocalDate;
  order?: 'asc' | 'desc';
  limit?: number;
};

export type RecordWrite = {
  [Name in CollectionName]: { collection: Name; fields: CollectionFields[Name]; id?: string };
}[CollectionName];

export type ServerProfile = ProfileFields & {
  id: string;
  version: number;
  /** The version of the last edit of the profile's fields. */
  fieldsVersion: number;
  role: MemberRole;
  ownerUserId: string;
  researchOptIn: boolean;
  researchOptInAt: Instant | null;
  researchConsentedByUserId: string | null;
};

export type LocalProfile = ServerProfile & { syncState: SyncState };

/** A current or former member. */
export type Author = { userId: string; name: string };

export type Member = Author & { role: MemberRole; addedAt: Instant };

/** A profile and its research consent are stored as records whose id is the profile's. */
export type StoredCollection = CollectionName | 'profiles' | 'research-consent';

export type RecordKey = { profileId: string; collection: StoredCollection; id: string };

/** A record as the server holds it. `record` is null for a tombstone. */
export type ServerCopy = {
  collection: StoredCollection;
  id: string;
  version: number;
  record: object | null;
};
