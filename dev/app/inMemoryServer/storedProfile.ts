import { DEFAULT_TRACKED_NUTRIENTS } from '../../../domain/profiles/conditions.ts';
import {
  DEFAULT_PROFILE_UNITS,
  type MemberRole,
  type ProfileFields,
} from '../../../domain/profiles/profile.ts';
import type { RecordMetadata } from '../../../domain/records/collections.ts';
import type { User } from '../../../src/api/apiTypes';
import type { components } from '../../../src/api/schema';

type Profile = components['schemas']['Profile'];

type StoredRecord = {
  collection: string;
  id: string;
  version: number;
  record: RecordMetadata | null;
  /** Outlives a deletion, so that a restored record keeps its author. */
  creation: Pick<RecordMetadata, 'authorUserId' | 'createdAt'>;
};

export type StoredProfile = {
  /** `fields.version` is the counter that orders all changes of the profile. */
  fields: Omit<Profile, 'role'>;
  members: components['schemas']['Member'][];
  /** Keyed by collection and id. */
  records: Map<string, StoredRecord>;
  idempotencyKeys: Set<string>;
};

export function applyProfileDefaults(
  fields: Pick<ProfileFields, 'name' | 'birthDate' | 'condition'>,
): ProfileFields {
  const trackedNutrients = [...DEFAULT_TRACKED_NUTRIENTS[fields.condition]];
  return { trackedNutrients, units: DEFAULT_PROFILE_UNITS, estimatePolicy: 'unset', ...fields };
}

export function addMember(profile: StoredProfile, user: User, role: MemberRole): void {
  const addedAt = new Date().toISOString();
  profile.members.push({ userId: user.id, name: user.name ?? user.email, role, addedAt });
}

export function createStoredProfile(id: string, fields: ProfileFields, owner: User): StoredProfile {
  const createdAt = new Date().toISOString();
  const profile: StoredProfile = {
    fields: {
      ...fields,
      id,
      version: 0,
      fieldsVersion: 0,
      limits: {},
      deletedAt: null,
      createdAt,
      updatedAt: createdAt,
      ownerUserId: owner.id,
      researchOptIn: false,
      researchOptInAt: null,
      researchConsentedByUserId: null,
    },
    members: [],
    records: new Map(),
    idempotencyKeys: new Set(),
  };
  addMember(profile, owner, 'owner');
  return profile;
}

/** Returns the profile as `user` sees it, or null for a non-member. */
export function toMemberProfile(profile: StoredProfile, user: User): Profile | null {
  const member = profile.members.find(({ userId }) => userId === user.id);
  return member ? { ...profile.fields, role: member.role } : null;
}

/** Writes a record, or with null `fields` its tombstone, at the profile's next version. */
export function writeRecord(
  profile: StoredProfile,
  user: User,
  { collection, id, fields }: { collection: string; id: string; fields: object | null },
): void {
  const key = `${collection}/${id}`;
  const now = new Date().toISOString();
  const version = ++profile.fields.version;
  const creation = profile.records.get(key)?.creation ?? { authorUserId: user.id, createdAt: now };
  const update = { version, updatedByUserId: user.id, updatedAt: now };
  const record = fields && { ...fields, id, profileId: profile.fields.id, ...creation, ...update };
  profile.records.set(key, { collection, id, version, record, creation });
}
